import { containsDigitRun } from './portraitText';

test.each([
  ['DL D4827193', true],
  ['582 736 491', true],
  ['W520-118-92', true],
  ['LAKERS 23', false],
])('the text "%s" has a digit run: %s', (line, expected) => {
  expect(containsDigitRun([line])).toBe(expected);
});
