import { formatEnglishCount, formatFrenchCount } from '../plurals';

const en = {
  title: 'Manager PIN',
  purpose:
    'The PIN is needed to change settings, delete scans, edit or remove a ban and delete all data. Staff can still scan and add bans.',
  warning:
    'A forgotten PIN cannot be recovered. You would have to reinstall Doorlamp, which erases the log and lists.',
  isOn: 'The PIN is on',
  isOff: 'The PIN is off',
  set: 'Set a PIN',
  change: 'Change PIN',
  turnOff: 'Turn off PIN',
  enter: 'Enter the manager PIN',
  choose: 'Choose a PIN',
  repeat: 'Enter it again',
  mismatch: 'The PINs were different. Start again.',
  wrong: 'Wrong PIN. Try again.',
  delayed: (minuteCount: number) =>
    `Too many wrong attempts. Try again in ${formatEnglishCount(minuteCount, 'minute')}.`,
  progress: (count: number, length: number) => `${count} of ${length} digits entered`,
};

const fr: typeof en = {
  title: 'Code responsable',
  purpose:
    'Le code est demandé pour modifier les réglages, supprimer des scans, modifier ou lever une interdiction et tout supprimer. L’équipe peut toujours scanner et interdire.',
  warning:
    'Un code oublié est irrécupérable. Il faudrait réinstaller Doorlamp, ce qui efface le journal et les listes.',
  isOn: 'Le code est activé',
  isOff: 'Le code est désactivé',
  set: 'Définir un code',
  change: 'Changer le code',
  turnOff: 'Désactiver le code',
  enter: 'Saisissez le code responsable',
  choose: 'Choisissez un code',
  repeat: 'Saisissez-le à nouveau',
  mismatch: 'Les codes sont différents. Recommencez.',
  wrong: 'Code incorrect. Réessayez.',
  delayed: (minuteCount) =>
    `Trop d’essais incorrects. Réessayez dans ${formatFrenchCount(minuteCount, 'minute')}.`,
  progress: (count, length) => `${formatFrenchCount(count, 'chiffre')} sur ${length}`,
};

export const pinMessages = { en, fr };
