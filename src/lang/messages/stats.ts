import { formatEnglishCount, formatFrenchCount } from '../plurals';

const en = {
  repeatGuests: (dayCount: number) => `Repeat guests in ${formatEnglishCount(dayCount, 'day')}`,
  arrivals: 'Arrivals by hour',
  busiestAt: (hour: string) => `Busiest at ${hour}`,
  ageMix: 'Age mix',
  median: (age: number) => `Median ${age}`,
  underLimit: 'Under limit',
  denyReasons: 'Why guests were denied',
  guests: (count: number) => formatEnglishCount(count, 'guest'),
  noArrivals: {
    title: 'No arrivals',
    message: 'Charts appear after the night’s first admission.',
  },
};

const fr: typeof en = {
  repeatGuests: (dayCount) => `Habitués sur ${formatFrenchCount(dayCount, 'jour')}`,
  arrivals: 'Arrivées par heure',
  busiestAt: (hour) => `Pic à ${hour}`,
  ageMix: 'Tranches d’âge',
  median: (age) => `Médiane ${age}`,
  underLimit: 'Trop jeunes',
  denyReasons: 'Motifs de refus',
  guests: (count) => formatFrenchCount(count, 'personne'),
  noArrivals: {
    title: 'Aucune arrivée',
    message: 'Les graphiques s’affichent dès la première entrée de la soirée.',
  },
};

export const statsMessages = { en, fr };
