import { FREE_SCANS_PER_NIGHT } from '@/rules/scanLimit';

const en = {
  scansLeft: (count: number) => `Scans left tonight: ${count}/${FREE_SCANS_PER_NIGHT}`,
  hint: { title: 'Hold the ID in the frame', detail: 'Back of a card, or a passport’s photo page' },
  reading: { title: 'Reading…', detail: 'Hold still, and tilt away from glare' },
  sameId: 'Same ID. Tap to scan again',
  wontScan: 'Won’t scan?',
  torch: 'Torch',
  zoom: 'Zoom',
  undo: 'Undo',
  decided: { admitted: 'admitted', denied: 'denied', pending: 'no decision' },
  listed: { ban: 'banned', vip: 'added to VIP' },
  permission: {
    title: 'Camera access is off',
    message: 'Doorlamp needs the camera to read IDs. Pictures of documents are never saved.',
  },
  allowCamera: 'Allow camera',
  openSettings: 'Open settings',
  cameraError: {
    title: 'The camera stopped',
    message: 'Close any other app that uses the camera, then try again.',
  },
  paused: { title: 'Camera paused', message: 'It rests after 2 quiet minutes to save battery.' },
  resume: 'Tap to resume',
  limitTitle: 'No free scans left tonight',
  limitMessage: (resetTime: string) =>
    `You’ve used tonight’s ${FREE_SCANS_PER_NIGHT} free scans. They come back at ${resetTime}.`,
  seePlans: 'See plans',
};

const fr: typeof en = {
  scansLeft: (count) => `Scans restants : ${count}/${FREE_SCANS_PER_NIGHT}`,
  hint: {
    title: 'Placez la pièce dans le cadre',
    detail: 'Dos de la carte ou page photo du passeport',
  },
  reading: { title: 'Lecture…', detail: 'Ne bougez pas et évitez les reflets' },
  sameId: 'Même pièce. Rescanner',
  wontScan: 'Pièce illisible ?',
  torch: 'Lampe',
  zoom: 'Zoom',
  undo: 'Annuler',
  decided: { admitted: 'entrée acceptée', denied: 'entrée refusée', pending: 'sans décision' },
  listed: { ban: 'interdiction ajoutée', vip: 'ajout aux VIP' },
  permission: {
    title: 'L’accès à la caméra est désactivé',
    message:
      'Doorlamp a besoin de la caméra pour lire les pièces. Leurs images ne sont jamais enregistrées.',
  },
  allowCamera: 'Autoriser la caméra',
  openSettings: 'Ouvrir les réglages',
  cameraError: {
    title: 'La caméra s’est arrêtée',
    message: 'Fermez toute autre app qui utilise la caméra, puis réessayez.',
  },
  paused: {
    title: 'Caméra en pause',
    message: 'Elle s’arrête après 2 minutes sans scan pour économiser la batterie.',
  },
  resume: 'Toucher pour reprendre',
  limitTitle: 'Plus de scans gratuits ce soir',
  limitMessage: (resetTime) =>
    `Vous avez utilisé les ${FREE_SCANS_PER_NIGHT} scans gratuits du soir. Ils reviennent à ${resetTime}.`,
  seePlans: 'Voir les offres',
};

export const scanMessages = { en, fr };
