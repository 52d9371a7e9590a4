import { listNightHours } from './night';

const AGE_BAND_STARTS = [21, 25, 30, 40];

/** The number of guests that share one value, such as an age or an hour. */
export interface Frequency<Value = number> {
  value: Value;
  count: number;
}

export interface AgeBand {
  /** Null for the band under the limit. */
  minAge: number | null;
  /** Null for the oldest band. */
  maxAge: number | null;
}

/** Bands start at `ageLimit`. The band under the limit is present only when it has guests. */
export function groupIntoAgeBands(ages: Frequency[], ageLimit: number): Frequency<AgeBand>[] {
  const starts = [null, ageLimit, ...AGE_BAND_STARTS.filter((start) => start > ageLimit)];
  return starts
    .map((minAge, index) => {
      const nextStart = starts[index + 1];
      const maxAge = nextStart ? nextStart - 1 : null;
      const agesInBand = ages.filter(
        ({ value }) => value >= (minAge ?? 0) && value <= (maxAge ?? Infinity),
      );
      return { value: { minAge, maxAge }, count: sumCounts(agesInBand) };
    })
    .filter(({ value, count }) => value.minAge !== null || count > 0);
}

/** Returns the lower median of `frequencies`, which are in ascending order of value. */
export function findMedian(frequencies: Frequency[]): number | null {
  let remainingCount = sumCounts(frequencies) / 2;
  for (const { value, count } of frequencies) {
    remainingCount -= count;
    if (remainingCount <= 0) return value;
  }
  return null;
}

/** Returns the first of the highest counts. `frequencies` must not be empty. */
export function findPeak<Value>(frequencies: Frequency<Value>[]): Frequency<Value> {
  return frequencies.reduce((peak, next) => (next.count > peak.count ? next : peak));
}

/** Returns every hour from the night's first arrival to its last, empty hours included. */
export function orderArrivalHours(arrivals: Frequency[], cutoffHour: number): Frequency[] {
  const hours = listNightHours(cutoffHour).map(
    (hour) => arrivals.find(({ value }) => value === hour) ?? { value: hour, count: 0 },
  );
  const hasArrivals = hours.map(({ count }) => count > 0);
  return hours.slice(hasArrivals.indexOf(true), hasArrivals.lastIndexOf(true) + 1);
}

function sumCounts(frequencies: Frequency[]): number {
  return frequencies.reduce((sum, { count }) => sum + count, 0);
}
