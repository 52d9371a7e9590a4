const en = {
  title: 'Check IDs\nat a glance',
  introduction: 'Doorlamp reads licences, passports and ID cards, and shows the age in one look.',
  features: {
    detection: {
      title: 'No document type to pick',
      detail: 'US and Canadian licences, any passport',
    },
    lists: { title: 'Flags who to watch', detail: 'Ban list, VIPs and IDs passed back' },
    privacy: { title: 'Stays on this phone', detail: 'Encrypted. No account, no cloud.' },
  },
  start: 'Set up your door',
  step: (step: number, stepCount: number) => `Step ${step} of ${stepCount}`,
  rulesTitle: 'Your door’s rules',
  rulesCorrupt:
    'Your saved rules could not be read. Choose them again. No scan has been deleted meanwhile.',
  legalNotice: 'Several US states and other places limit what a venue may scan or keep.',
  continue: 'Continue',
  cameraTitle: 'Allow the camera',
  cameraMessage:
    'Doorlamp reads each ID through the camera, on this phone. Pictures of documents are never saved.',
};

const fr: typeof en = {
  title: 'L’âge en un\ncoup d’œil',
  introduction:
    'Doorlamp lit les permis, passeports et cartes d’identité, et affiche l’âge aussitôt.',
  features: {
    detection: {
      title: 'Aucun type de pièce à choisir',
      detail: 'Permis américains et canadiens, tout passeport',
    },
    lists: { title: 'Signale qui surveiller', detail: 'Interdits, VIP et pièces repassées' },
    privacy: { title: 'Tout reste sur ce téléphone', detail: 'Chiffré. Sans compte ni cloud.' },
  },
  start: 'Configurer votre entrée',
  step: (step, stepCount) => `Étape ${step} sur ${stepCount}`,
  rulesTitle: 'Vos règles d’entrée',
  rulesCorrupt:
    'Vos règles enregistrées sont illisibles. Choisissez-les à nouveau. Aucun scan n’a été supprimé entre-temps.',
  legalNotice:
    'Plusieurs États américains et d’autres territoires limitent ce qu’un établissement peut scanner ou conserver.',
  continue: 'Continuer',
  cameraTitle: 'Autorisez la caméra',
  cameraMessage:
    'Doorlamp lit chaque pièce avec la caméra, sur ce téléphone. Les images des documents ne sont jamais enregistrées.',
};

export const onboardingMessages = { en, fr };
