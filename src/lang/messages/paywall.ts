import { FREE_SCANS_PER_NIGHT } from '@/rules/scanLimit';

import { formatEnglishCount, formatFrenchCount } from '../plurals';

const en = {
  title: 'Keep the line moving',
  introduction: `The free plan includes ${FREE_SCANS_PER_NIGHT} scans a night.`,
  benefits: ['Unlimited scans, every night', 'Keeps working without a signal', 'Cancel any time'],
  plans: {
    year: { name: 'Yearly', unit: 'a year', detail: 'For a regular door' },
    week: { name: 'Weekly', unit: 'a week', detail: 'For one-off events' },
  },
  trial: (dayCount: number) => `${formatEnglishCount(dayCount, 'day')} free`,
  startTrial: (dayCount: number) => `Start ${dayCount}-day free trial`,
  subscribe: 'Subscribe',
  trialTerms: (dayCount: number, price: string) =>
    `Free for ${formatEnglishCount(dayCount, 'day')}, then ${price}.`,
  renewal: 'Renews automatically until you cancel in your store account.',
  restore: 'Restore',
  waiting: 'Waiting for the store',
  notices: {
    timeout: {
      title: 'The store is taking too long',
      message: 'If a purchase goes through later, it still counts.',
    },
    unreachable: {
      title: 'Can’t reach the store',
      message: 'Check your connection and try again.',
    },
    cancelled: { title: 'Cancelled', message: 'Nothing has changed.' },
    refused: { title: 'The purchase didn’t go through', message: 'Nothing has changed.' },
    pending: {
      title: 'Purchase pending',
      message: 'Unlimited scans start when the store approves the payment.',
    },
    nothingToRestore: {
      title: 'No purchases found',
      message: 'This store account has no active subscription.',
    },
    subscribed: { title: 'You’re subscribed', message: 'Scan as many guests as you like.' },
  },
};

const fr: typeof en = {
  title: 'Faites avancer la file',
  introduction: `L’offre gratuite comprend ${FREE_SCANS_PER_NIGHT} scans par soir.`,
  benefits: [
    'Scans illimités, tous les soirs',
    'Fonctionne sans réseau',
    'Résiliable à tout moment',
  ],
  plans: {
    year: { name: 'Annuel', unit: 'par an', detail: 'Pour un usage régulier' },
    week: { name: 'Hebdo', unit: 'par semaine', detail: 'Pour un événement' },
  },
  trial: (dayCount) => formatFrenchCount(dayCount, 'jour gratuit', 'jours gratuits'),
  startTrial: (dayCount) => `Essai gratuit de ${formatFrenchCount(dayCount, 'jour')}`,
  subscribe: 'S’abonner',
  trialTerms: (dayCount, price) =>
    `Gratuit pendant ${formatFrenchCount(dayCount, 'jour')}, puis ${price}.`,
  renewal: 'Renouvellement automatique jusqu’à résiliation depuis votre compte de la boutique.',
  restore: 'Restaurer',
  waiting: 'En attente de la boutique',
  notices: {
    timeout: {
      title: 'La boutique tarde à répondre',
      message: 'Si un achat aboutit plus tard, il sera pris en compte.',
    },
    unreachable: {
      title: 'Boutique injoignable',
      message: 'Vérifiez votre connexion et réessayez.',
    },
    cancelled: { title: 'Annulé', message: 'Rien n’a changé.' },
    refused: { title: 'L’achat n’a pas abouti', message: 'Rien n’a changé.' },
    pending: {
      title: 'Achat en attente',
      message: 'Les scans illimités commenceront dès la validation du paiement.',
    },
    nothingToRestore: {
      title: 'Aucun achat trouvé',
      message: 'Ce compte n’a pas d’abonnement actif.',
    },
    subscribed: { title: 'Abonnement actif', message: 'Scannez autant que vous voulez.' },
  },
};

export const paywallMessages = { en, fr };
