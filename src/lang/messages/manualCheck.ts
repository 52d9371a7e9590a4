import { MAX_PLAUSIBLE_AGE } from '@/rules/age';

const en = {
  title: 'Can’t read.\nCheck by hand.',
  instruction: 'Type the birth date to work out the age.',
  notLogged: 'Nothing is logged and no list is checked.',
  fields: { day: 'Day', month: 'Month', year: 'Year' },
  deleteDigit: 'Delete digit',
  errors: {
    monthOutOfRange: 'The month must be from 1 to 12.',
    future: 'That date is in the future.',
    tooOld: `That date is over ${MAX_PLAUSIBLE_AGE} years ago.`,
  },
  dayOutOfRange: (dayCount: number) => `The day must be from 1 to ${dayCount}.`,
  typedDate: 'Typed birth date',
  bornOn: (date: string) => `Born ${date}`,
  checkTheRest: 'Check the photo and the expiry date yourself.',
  changeDate: 'New date',
};

const fr: typeof en = {
  title: 'Pièce illisible.\nÀ vérifier à la main.',
  instruction: 'Saisissez la date de naissance pour obtenir l’âge.',
  notLogged: 'Rien n’est enregistré et aucune liste n’est consultée.',
  fields: { day: 'Jour', month: 'Mois', year: 'Année' },
  deleteDigit: 'Effacer un chiffre',
  errors: {
    monthOutOfRange: 'Le mois doit aller de 1 à 12.',
    future: 'Cette date est dans le futur.',
    tooOld: `Cette date remonte à plus de ${MAX_PLAUSIBLE_AGE} ans.`,
  },
  dayOutOfRange: (dayCount) => `Le jour doit aller de 1 à ${dayCount}.`,
  typedDate: 'Date saisie',
  bornOn: (date) => `Naissance le ${date}`,
  checkTheRest: 'Vérifiez vous-même la photo et la date d’expiration.',
  changeDate: 'Autre date',
};

export const manualCheckMessages = { en, fr };
