import { formatEnglishCount, formatFrenchCount } from '../plurals';

const en = {
  appName: 'Doorlamp',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  ok: 'OK',
  retry: 'Retry',
  save: 'Save',
  scanAnId: 'Scan an ID',
  tonight: 'Tonight',
  chooseNight: 'Choose a night',
  days: (count: number) => formatEnglishCount(count, 'day'),
  scans: (count: number) => formatEnglishCount(count, 'scan'),
  ageLimitLabel: (ageLimit: number) => `Age limit ${ageLimit}`,
  ageLabel: (age: number | null) => (age === null ? 'Age unknown' : `Age ${age}`),
  disclaimer: 'Doorlamp supports your judgement. It does not replace it, or local law.',
  tabs: { scan: 'Scan', log: 'Log', lists: 'Lists', stats: 'Stats' },
  loadFailed: { title: 'Couldn’t load this', message: 'Nothing has been lost. Try again.' },
  writeFailed: {
    title: 'Couldn’t save',
    message: 'The change was not stored. Check that the phone has free space, then try again.',
  },
  discardChanges: {
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    destructiveLabel: 'Discard',
    dismissLabel: 'Keep editing',
  },
};

const fr: typeof en = {
  appName: 'Doorlamp',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  done: 'Terminé',
  loading: 'Chargement',
  ok: 'OK',
  retry: 'Réessayer',
  save: 'Enregistrer',
  scanAnId: 'Scanner une pièce',
  tonight: 'Ce soir',
  chooseNight: 'Choisir une soirée',
  days: (count) => formatFrenchCount(count, 'jour'),
  scans: (count) => formatFrenchCount(count, 'scan'),
  ageLimitLabel: (ageLimit) => `Âge minimum : ${ageLimit} ans`,
  ageLabel: (age) => (age === null ? 'Âge inconnu' : formatFrenchCount(age, 'an')),
  disclaimer: 'Doorlamp vous aide à décider. Il ne remplace ni votre jugement ni la loi locale.',
  tabs: { scan: 'Scanner', log: 'Journal', lists: 'Listes', stats: 'Stats' },
  loadFailed: { title: 'Chargement impossible', message: 'Rien n’a été perdu. Réessayez.' },
  writeFailed: {
    title: 'Enregistrement impossible',
    message: 'La modification n’a pas été enregistrée. Vérifiez l’espace libre, puis réessayez.',
  },
  discardChanges: {
    title: 'Abandonner les modifications ?',
    message: 'Elles n’ont pas été enregistrées.',
    destructiveLabel: 'Abandonner',
    dismissLabel: 'Continuer',
  },
};

export const commonMessages = { en, fr };
