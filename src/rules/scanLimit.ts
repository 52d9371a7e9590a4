import type { Entitlement } from '@/services';

import type { NightKey } from './night';

export const FREE_SCANS_PER_NIGHT = 5;
// More than one, so that moving the clock or the cutoff and back does not reset a night.
const MAX_COUNTER_COUNT = 7;

export interface NightCounter {
  nightKey: NightKey;
  scansUsed: number;
}

export interface Allowance {
  entitlement: Entitlement | null;
  counters: NightCounter[];
}

function hasActiveSubscription(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.pro) return false;
  return entitlement.expiresAt === null || now.getTime() <= entitlement.expiresAt;
}

/** Returns `Infinity` for a subscriber. */
export function countScansLeft(allowance: Allowance, nightKey: NightKey, now: Date): number {
  if (hasActiveSubscription(allowance.entitlement, now)) return Infinity;
  return Math.max(0, FREE_SCANS_PER_NIGHT - countScansUsed(allowance.counters, nightKey));
}

export function incrementCounter(counters: NightCounter[], nightKey: NightKey): NightCounter[] {
  const otherCounters = counters.filter((counter) => counter.nightKey !== nightKey);
  const counter = { nightKey, scansUsed: countScansUsed(counters, nightKey) + 1 };
  return [counter, ...otherCounters].slice(0, MAX_COUNTER_COUNT);
}

function countScansUsed(counters: NightCounter[], nightKey: NightKey): number {
  return counters.find((counter) => counter.nightKey === nightKey)?.scansUsed ?? 0;
}
