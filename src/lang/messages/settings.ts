import { MAX_RETENTION_DAYS, MIN_RETENTION_DAYS } from '@/rules/doorRules';
import { FREE_SCANS_PER_NIGHT } from '@/rules/scanLimit';

import { formatEnglishCount, formatFrenchCount } from '../plurals';

const en = {
  title: 'Settings',
  groups: {
    door: 'Door',
    subscription: 'Subscription',
    appearance: 'Appearance',
    privacy: 'Your data',
  },
  ageLimit: 'Age limit',
  ageLimitDetail: 'Anyone younger turns the screen red.',
  cutoff: 'Night ends at',
  cutoffDetail: 'The log, passback warnings and free scans start again at this hour.',
  retention: 'Keep scans for',
  retentionDetail: `Older scans are deleted. From ${MIN_RETENTION_DAYS} to ${MAX_RETENTION_DAYS} days.`,
  fewerDays: 'Fewer days',
  moreDays: 'More days',
  retentionTitle: (scanCount: number) => `Delete ${formatEnglishCount(scanCount, 'scan')}?`,
  retentionMessage: (dayCount: number) =>
    `Scans older than ${formatEnglishCount(dayCount, 'day')} are deleted now. Your lists stay.`,
  on: 'On',
  off: 'Off',
  freePlan: 'Free plan',
  freeAllowance: `${FREE_SCANS_PER_NIGHT} scans a night`,
  proPlan: 'Subscribed',
  proAllowance: 'Unlimited scans',
  manageSubscription: 'Manage subscription',
  restorePurchases: 'Restore purchases',
  theme: 'Theme',
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'Automatic', en: 'English', fr: 'Français' },
  automaticDetail: 'Automatic follows the phone’s setting.',
  deleteAll: 'Delete all data',
  deleteAllConfirmation: {
    title: 'Delete all data?',
    message:
      'Every scan, ban, VIP and photo is erased, and so is the manager PIN. This cannot be undone.',
    destructiveLabel: 'Delete all',
  },
  deleteAllDone: { title: 'All data deleted', message: 'The log and both lists are empty.' },
};

const fr: typeof en = {
  title: 'Réglages',
  groups: {
    door: 'Entrée',
    subscription: 'Abonnement',
    appearance: 'Apparence',
    privacy: 'Vos données',
  },
  ageLimit: 'Âge minimum',
  ageLimitDetail: 'En dessous, l’écran devient rouge.',
  cutoff: 'Fin de soirée',
  cutoffDetail: 'Le journal, les pièces repassées et les scans gratuits repartent à cette heure.',
  retention: 'Garder les scans',
  retentionDetail: `Les plus anciens sont supprimés. De ${MIN_RETENTION_DAYS} à ${MAX_RETENTION_DAYS} jours.`,
  fewerDays: 'Moins de jours',
  moreDays: 'Plus de jours',
  retentionTitle: (scanCount) => `Supprimer ${formatFrenchCount(scanCount, 'scan')} ?`,
  retentionMessage: (dayCount) =>
    `Les scans de plus de ${formatFrenchCount(dayCount, 'jour')} seront supprimés maintenant. Vos listes restent.`,
  on: 'Activé',
  off: 'Désactivé',
  freePlan: 'Offre gratuite',
  freeAllowance: `${FREE_SCANS_PER_NIGHT} scans par soir`,
  proPlan: 'Abonnement actif',
  proAllowance: 'Illimité',
  manageSubscription: 'Gérer l’abonnement',
  restorePurchases: 'Restaurer les achats',
  theme: 'Thème',
  themes: { system: 'Automatique', light: 'Clair', dark: 'Sombre' },
  language: 'Langue',
  languages: { system: 'Automatique', en: 'English', fr: 'Français' },
  automaticDetail: '« Automatique » suit le réglage du téléphone.',
  deleteAll: 'Supprimer toutes les données',
  deleteAllConfirmation: {
    title: 'Supprimer toutes les données ?',
    message:
      'Tous les scans, interdictions, VIP et photos seront effacés définitivement, ainsi que le code responsable.',
    destructiveLabel: 'Tout supprimer',
  },
  deleteAllDone: {
    title: 'Données supprimées',
    message: 'Le journal et les deux listes sont vides.',
  },
};

export const settingsMessages = { en, fr };
