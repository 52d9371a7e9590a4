import { findMedian, groupIntoAgeBands, orderArrivalHours } from './statistics';

function buildFrequencies(countsByValue) {
  return Object.entries(countsByValue).map(([value, count]) => ({ value: Number(value), count }));
}

test.each([
  [18, [18, 21, 25, 30, 40]],
  [21, [21, 25, 30, 40]],
  [25, [25, 30, 40]],
])('with limit %i the age bands start at %j', (ageLimit, expected) => {
  expect(groupIntoAgeBands([], ageLimit).map(({ value }) => value.minAge)).toEqual(expected);
});

test('boundary ages fall into their bands', () => {
  const ages = buildFrequencies({ 21: 1, 24: 2, 25: 4, 29: 8, 30: 16, 39: 32, 40: 64, 101: 128 });
  expect(groupIntoAgeBands(ages, 21).map(({ count }) => count)).toEqual([3, 12, 48, 192]);
});

test('a guest under the limit adds a band', () => {
  expect(groupIntoAgeBands(buildFrequencies({ 20: 2 }), 21)[0]).toEqual({
    value: { minAge: null, maxAge: 20 },
    count: 2,
  });
});

test.each([
  [{}, null],
  [{ 30: 1 }, 30],
  [{ 21: 1, 25: 1, 60: 1 }, 25],
  [{ 21: 2, 40: 2 }, 21],
])('the median of %j is %s', (counts, expected) => {
  expect(findMedian(buildFrequencies(counts))).toBe(expected);
});

test('arrival hours run from the cutoff across midnight and include empty hours', () => {
  expect(orderArrivalHours(buildFrequencies({ 1: 3, 23: 5 }), 6)).toEqual([
    { value: 23, count: 5 },
    { value: 0, count: 0 },
    { value: 1, count: 3 },
  ]);
});
