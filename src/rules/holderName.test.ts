import { formatHolderName, getInitials } from './holderName';

test.each([
  ['MARY-ANN', "O'NEIL", "Mary-Ann O'Neil"],
  ['', 'SUHARTO', 'Suharto'],
  ['ÉLODIE', 'CÔTÉ', 'Élodie Côté'],
])('formats "%s" "%s" as %s', (givenName, surname, expected) => {
  expect(formatHolderName({ givenName, surname })).toBe(expected);
});

test.each([
  ['Oliver James Penhallick', 'OP'],
  ['Suharto', 'S'],
  [' 🙃 guy ', '🙃G'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
