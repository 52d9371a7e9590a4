const en = {
  segments: { ban: 'Banned', vip: 'VIP' },
  search: 'Search names and notes',
  clearSearch: 'Clear search',
  added: (date: string) => `Added ${date}`,
  photoOf: (name: string) => `Photo of ${name}`,
  empty: {
    ban: {
      title: 'Nobody is banned',
      message: 'Scan a guest’s ID, then tap “Add to ban list” on the result.',
    },
    vip: {
      title: 'No VIPs yet',
      message: 'Scan a guest’s ID, then tap “Add to VIP” on the result.',
    },
  },
  noMatches: { title: 'No matches', message: 'Try part of a name or a word from the note.' },
  consequence: {
    ban: 'Saving denies this guest now, and turns their future scans red.',
    vip: 'Saving admits this guest now, and marks their future scans VIP.',
  },
  confirm: { ban: 'Ban and deny', vip: 'Save and admit' },
  saved: { ban: 'Saved to the ban list', vip: 'Saved to the VIP list' },
  name: 'Name',
  nameRequired: 'Enter a name.',
  tooLong: (maxLength: number) => `Use at most ${maxLength} characters.`,
  note: 'Note (optional)',
  notePlaceholder: { ban: 'What happened?', vip: 'Table, host or usual order' },
  entryTitle: { ban: 'Banned guest', vip: 'VIP guest' },
  takePhoto: 'Take photo',
  retakePhoto: 'Retake photo',
  skipPhoto: 'Skip',
  photoHint: { title: 'Photograph the guest’s face', detail: 'Never the card or passport' },
  photoRefused: {
    title: 'That looks like a document',
    detail: 'It wasn’t saved. Take the face alone, with no numbers in view.',
  },
  photoFailed: { title: 'The photo didn’t work', detail: 'Hold still and try again.' },
  remove: { ban: 'Remove from ban list', vip: 'Remove from VIP' },
  removeConfirmation: {
    title: 'Remove this guest?',
    message: 'Their note and photo are deleted. Adding them again takes a new scan.',
    destructiveLabel: 'Remove',
  },
  missing: { title: 'This entry is gone', message: 'The guest is no longer on this list.' },
};

const fr: typeof en = {
  segments: { ban: 'Interdits', vip: 'VIP' },
  search: 'Rechercher un nom, une note',
  clearSearch: 'Effacer la recherche',
  added: (date) => `Ajout le ${date}`,
  photoOf: (name) => `Photo de ${name}`,
  empty: {
    ban: {
      title: 'Aucune interdiction',
      message: 'Scannez une pièce, puis touchez « Interdire l’entrée » sur le résultat.',
    },
    vip: {
      title: 'Pas encore de VIP',
      message: 'Scannez une pièce, puis touchez « Ajouter aux VIP » sur le résultat.',
    },
  },
  noMatches: {
    title: 'Aucun résultat',
    message: 'Essayez une partie du nom ou un mot de la note.',
  },
  consequence: {
    ban: 'Cette personne est refusée dès maintenant et ses prochains scans seront rouges.',
    vip: 'Cette personne est admise dès maintenant et ses prochains scans seront marqués VIP.',
  },
  confirm: { ban: 'Interdire et refuser', vip: 'Enregistrer et admettre' },
  saved: { ban: 'Interdiction enregistrée', vip: 'Fiche VIP enregistrée' },
  name: 'Nom',
  nameRequired: 'Saisissez un nom.',
  tooLong: (maxLength) => `${maxLength} caractères au maximum.`,
  note: 'Note (facultative)',
  notePlaceholder: { ban: 'Que s’est-il passé ?', vip: 'Table, hôte ou commande habituelle' },
  entryTitle: { ban: 'Personne interdite', vip: 'VIP' },
  takePhoto: 'Prendre une photo',
  retakePhoto: 'Reprendre la photo',
  skipPhoto: 'Passer',
  photoHint: { title: 'Photographiez le visage', detail: 'Jamais la carte ni le passeport' },
  photoRefused: {
    title: 'Cela ressemble à un document',
    detail: 'Photo non enregistrée. Cadrez le visage seul, sans chiffres.',
  },
  photoFailed: { title: 'La photo a échoué', detail: 'Ne bougez pas et réessayez.' },
  remove: { ban: 'Lever l’interdiction', vip: 'Retirer des VIP' },
  removeConfirmation: {
    title: 'Retirer cette personne ?',
    message: 'Sa note et sa photo seront supprimées. Il faudra un nouveau scan pour la rajouter.',
    destructiveLabel: 'Retirer',
  },
  missing: {
    title: 'Cette fiche n’existe plus',
    message: 'Cette personne n’est plus sur la liste.',
  },
};

export const listsMessages = { en, fr };
