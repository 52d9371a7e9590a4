import { createEntrySearch, validateName, validateNote } from './entryText';

const searchEntries = createEntrySearch([
  { displayName: 'Zoë O’Neil', note: 'Owes 100% of the tab 🙃' },
  { displayName: 'Sam Hill', note: 'Said "never"' },
]);

test.each([
  ['', ['Zoë O’Neil', 'Sam Hill']],
  ['ZOE', ['Zoë O’Neil']],
  ["o'neil", ['Zoë O’Neil']],
  ['%', ['Zoë O’Neil']],
  ['🙃', ['Zoë O’Neil']],
  [' hill  sam ', ['Sam Hill']],
  ['“never”', ['Sam Hill']],
  ['_', []],
  ['.*', []],
])('the query %j finds %j', (query, expected) => {
  expect(searchEntries(query).map(({ displayName }) => displayName)).toEqual(expected);
});

test.each([
  [500, null],
  [501, 'tooLong'],
])('a note of %i emoji gives the error %s', (length, expected) => {
  expect(validateNote('🙃'.repeat(length))).toBe(expected);
});

test('a blank name is refused', () => {
  expect(validateName('  ')).toBe('required');
});
