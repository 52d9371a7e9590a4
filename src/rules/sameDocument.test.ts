import { buildDocument, buildExactDate } from '@tests/support/documents';

import { isRescanOf, isSameDocument } from './sameDocument';

test.each([
  ['itself', {}, true],
  ['its own TD1 MRZ', { kind: 'td1', docNumber: '900112233' }, true],
  ['the licence of a twin', { docNumber: 'D4827194' }, false],
  ['the passport of its holder', { kind: 'td3', docNumber: '563019274' }, false],
])('a licence is the same document as %s: %j gives %s', (_, overrides, expected) => {
  expect(isSameDocument(buildDocument(), buildDocument(overrides))).toBe(expected);
});

test.each([
  [{ docNumber: 'X1' }, true],
  [{ docNumber: 'X1', dob: buildExactDate('1980-01-01') }, false],
])('a rescan that differs in %j is accepted: %s', (overrides, expected) => {
  expect(isRescanOf(buildDocument(), buildDocument(overrides))).toBe(expected);
});
