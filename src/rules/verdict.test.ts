import { computeVerdict, findRefusalCause } from './verdict';

function buildChecks(statuses) {
  const allStatuses = { age: 'pass', expiry: 'pass', issuer: 'pass', ...statuses };
  return Object.entries(allStatuses).map(([id, status]) => ({ id, status }));
}

test.each([
  [{}, 'green'],
  [{ age: 'fail' }, 'red'],
  [{ expiry: 'fail' }, 'red'],
  [{ chipSignature: 'fail' }, 'red'],
  [{ age: 'unknown' }, 'amber'],
  [{ issuer: 'unknown' }, 'amber'],
  [{ numberFormat: 'fail' }, 'amber'],
  [{ checkDigits: 'fail' }, 'amber'],
  [{ chipSignature: 'unknown' }, 'amber'],
])('the checks %j give %s', (statuses, expected) => {
  expect(computeVerdict(buildChecks(statuses), [])).toBe(expected);
});

test.each([
  ['banned', 'red'],
  ['possibleBan', 'amber'],
  ['passback', 'amber'],
  ['possiblePassback', 'amber'],
  ['listsUnchecked', 'amber'],
  ['writeFailed', 'amber'],
  ['vip', 'green'],
])('the flag %s gives %s', (flag, expected) => {
  expect(computeVerdict(buildChecks({}), [flag])).toBe(expected);
});

test.each([
  [{ checkDigits: 'fail' }, [], 'green'],
  [{ issuer: 'unknown' }, [], 'green'],
  [{ age: 'unknown' }, [], 'amber'],
  [{ expiry: 'unknown' }, [], 'amber'],
  [{}, ['passback'], 'amber'],
  [{ age: 'fail' }, [], 'red'],
  [{}, ['banned'], 'red'],
])('a valid chip signature with %j and flags %j gives %s', (statuses, flags, expected) => {
  expect(computeVerdict(buildChecks({ ...statuses, chipSignature: 'pass' }), flags)).toBe(expected);
});

test('a VIP under the limit is red', () => {
  expect(computeVerdict(buildChecks({ age: 'fail' }), ['vip'])).toBe('red');
});

test('age precedes expiry as the cause of a refusal', () => {
  expect(findRefusalCause(buildChecks({ age: 'fail', expiry: 'fail' }), [])).toBe('underage');
});
