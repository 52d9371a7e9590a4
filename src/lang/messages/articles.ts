import { FREE_SCANS_PER_NIGHT } from '@/rules/scanLimit';

const en = {
  version: 'Version',
  certificateDate: 'Chip certificates',
  certificateCountries: 'Countries covered',
  about: {
    title: 'About',
    sections: {
      purpose: {
        heading: 'What the colours mean',
        body: 'Green means that the encoded details passed every check. It does not prove that a card is real or that it belongs to the guest. Amber asks you to look for yourself. Red names a reason to refuse.',
      },
      chip: {
        heading: 'Chip check',
        body: 'A chip’s signature is checked on this phone against the certificates above. A document signed under a newer certificate shows “Unknown issuer” until Doorlamp is updated.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    sections: {
      location: {
        heading: 'Scans stay on this phone',
        body: 'Doorlamp has no account and no server. The log and lists are encrypted and left out of the phone’s backups.',
      },
      log: {
        heading: 'What a scan keeps',
        body: 'The time, initials, age, issuer, document type, check results and your decision, with keyed codes that recognise the same ID or guest again. Document numbers, birth dates, addresses and pictures of documents are never stored.',
      },
      lists: {
        heading: 'What the lists keep',
        body: 'The guest’s name, your note, an optional face photo and keyed codes that recognise the guest. An entry stays until you remove it.',
      },
      deletion: {
        heading: 'Deleting',
        body: 'Scans are deleted after the number of days you choose. “Delete all data” in Settings erases everything at once.',
      },
      thirdParties: {
        heading: 'Apple and Google',
        body: 'Your app store handles subscriptions. On Android, Google’s ML Kit reads barcodes and text on the phone. It may send Google usage and performance figures, which hold no images or guest details.',
      },
    },
  },
  terms: {
    title: 'Terms',
    sections: {
      judgement: {
        heading: 'You make the decision',
        body: 'Doorlamp reads what a document encodes. It can misread, and a copied barcode passes the same checks as the original. It is provided as is, and who you admit remains your decision.',
      },
      law: {
        heading: 'Local law',
        body: 'Several US states and other places limit what a venue may scan, keep or share, or require a notice to guests. Following those rules is your responsibility.',
      },
      subscription: {
        heading: 'Subscription',
        body: `The free plan includes every feature and ${FREE_SCANS_PER_NIGHT} scans a night. A weekly or yearly subscription removes that limit. It is charged to your store account and renews automatically unless you cancel there at least 24 hours before the period ends. A free trial becomes a paid subscription unless you cancel first. Your store handles refunds.`,
      },
      data: {
        heading: 'Your data',
        body: 'We hold no copy of your log or lists. If the phone is lost or Doorlamp is removed, they cannot be recovered.',
      },
    },
  },
};

const fr: typeof en = {
  version: 'Version',
  certificateDate: 'Certificats de puce',
  certificateCountries: 'Pays couverts',
  about: {
    title: 'À propos',
    sections: {
      purpose: {
        heading: 'Le sens des couleurs',
        body: 'Le vert signifie que les données codées ont réussi tous les contrôles. Il ne prouve pas qu’une carte est vraie ni qu’elle appartient à la personne. L’orange vous demande de vérifier. Le rouge indique un motif de refus.',
      },
      chip: {
        heading: 'Contrôle de la puce',
        body: 'La signature d’une puce est contrôlée sur ce téléphone avec les certificats ci-dessus. Une pièce signée sous un certificat plus récent affiche « Émetteur inconnu » jusqu’à la mise à jour de Doorlamp.',
      },
    },
  },
  privacy: {
    title: 'Confidentialité',
    sections: {
      location: {
        heading: 'Les scans restent sur ce téléphone',
        body: 'Doorlamp n’a ni compte ni serveur. Le journal et les listes sont chiffrés et exclus des sauvegardes du téléphone.',
      },
      log: {
        heading: 'Ce qu’un scan conserve',
        body: 'L’heure, les initiales, l’âge, l’émetteur, le type de pièce, les contrôles et votre décision, avec des codes à clé qui reconnaissent la même pièce ou personne. Les numéros, dates de naissance, adresses et images des documents ne sont jamais conservés.',
      },
      lists: {
        heading: 'Ce que les listes conservent',
        body: 'Le nom, votre note, une photo facultative du visage et des codes à clé qui reconnaissent la personne. Une fiche reste jusqu’à ce que vous la retiriez.',
      },
      deletion: {
        heading: 'Suppression',
        body: 'Les scans sont supprimés après le nombre de jours choisi. « Supprimer toutes les données » dans les réglages efface tout d’un coup.',
      },
      thirdParties: {
        heading: 'Apple et Google',
        body: 'Votre boutique d’applications gère les abonnements. Sur Android, ML Kit de Google lit les codes-barres et le texte sur le téléphone. Il peut envoyer à Google des mesures d’usage et de performance, sans images ni données de clients.',
      },
    },
  },
  terms: {
    title: 'Conditions',
    sections: {
      judgement: {
        heading: 'La décision vous revient',
        body: 'Doorlamp lit ce qu’une pièce contient. Il peut se tromper, et un code-barres copié réussit les mêmes contrôles que l’original. Il est fourni tel quel, et c’est vous qui décidez qui entre.',
      },
      law: {
        heading: 'Loi locale',
        body: 'Plusieurs États américains et d’autres territoires limitent ce qu’un établissement peut scanner, conserver ou partager, ou imposent d’informer les clients. Le respect de ces règles vous incombe.',
      },
      subscription: {
        heading: 'Abonnement',
        body: `L’offre gratuite comprend toutes les fonctions et ${FREE_SCANS_PER_NIGHT} scans par soir. Un abonnement hebdomadaire ou annuel lève cette limite. Il est facturé sur votre compte de la boutique et se renouvelle automatiquement, sauf résiliation au moins 24 heures avant la fin de la période. Un essai gratuit devient payant sauf résiliation préalable. La boutique gère les remboursements.`,
      },
      data: {
        heading: 'Vos données',
        body: 'Nous n’avons aucune copie de votre journal ni de vos listes. Si le téléphone est perdu ou Doorlamp supprimé, ils sont irrécupérables.',
      },
    },
  },
};

export const articlesMessages = { en, fr };
