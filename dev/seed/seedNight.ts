import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { millisecondsInHour } from 'date-fns/constants';

import { checkAge } from '@/rules/age';
import { DEFAULT_DOOR_RULES } from '@/rules/doorRules';
import { getNightKey } from '@/rules/night';
import type { ScanCheck } from '@/rules/scanCheck';
import { computeVerdict, findRefusalCause, type ScanFlag } from '@/rules/verdict';
import type { Database } from '@/storage/database';
import { saveScanRecord, type ScanRecord } from '@/storage/scanRecords';

const { ageLimit, nightCutoffHour } = DEFAULT_DOOR_RULES;
const INITIAL_LETTERS = 'ABCDEFGHJKLMNOPRSTW';
const FORMAT_CHECK_IDS = ['issuer', 'numberFormat', 'dates', 'under21Layout'] as const;
const FLAG_RATES: [ScanFlag, number][] = [
  ['banned', 0.01],
  ['passback', 0.03],
  ['vip', 0.07],
];

interface SeededNight {
  lastArrival: Date;
  hourCount: number;
  guestCount: number;
}

/** Stores one night of invented records. The same arguments give the same records. */
export function seedNight(database: Database, night: SeededNight): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (let guestIndex = 0; guestIndex < night.guestCount; guestIndex += 1) {
      await saveScanRecord(transaction, buildRecord(night, guestIndex));
    }
  });
}

function buildRecord(night: SeededNight, guestIndex: number): ScanRecord {
  const scannedAt = getArrivalTime(night, guestIndex);
  const id = `${getNightKey(night.lastArrival, nightCutoffHour)}-${guestIndex}`;
  const getRandomFraction = createRandomSequence(id);

  const isRegular = getRandomFraction() < 0.2;
  const guestHash = bytesToHex(sha256(utf8ToBytes(isRegular ? `regular ${guestIndex}` : id)));
  const age = 20 + Math.round(getRandomFraction() * 7 + getRandomFraction() ** 4 * 20);
  const checks: ScanCheck[] = [
    checkAge(age, ageLimit),
    { id: 'expiry', status: getRandomFraction() < 0.02 ? 'fail' : 'pass' },
    ...FORMAT_CHECK_IDS.map((checkId) => ({ id: checkId, status: 'pass' as const })),
  ];
  const flagFraction = getRandomFraction();
  const [flag] = FLAG_RATES.find(([, rate]) => flagFraction < rate) ?? [];
  const flags = flag ? [flag] : [];
  const denyReason =
    findRefusalCause(checks, flags) ?? (getRandomFraction() < 0.03 ? 'intoxicated' : null);
  const pickLetter = (): string =>
    INITIAL_LETTERS.charAt(getRandomFraction() * INITIAL_LETTERS.length);

  return {
    id,
    nightKey: getNightKey(scannedAt, nightCutoffHour),
    scannedAt: scannedAt.getTime(),
    localHour: scannedAt.getHours(),
    docHash: guestHash,
    numberHash: guestHash,
    nameHash: guestHash,
    kind: 'aamva',
    category: 'licence',
    issuer: getRandomFraction() < 0.7 ? 'NY' : 'NJ',
    age,
    ageLimit,
    initials: pickLetter() + pickLetter(),
    verdict: computeVerdict(checks, flags),
    outcome: denyReason === null ? 'admitted' : 'denied',
    denyReason,
    chipVerified: false,
    flags,
    checks,
  };
}

/** Arrivals follow a bell curve that peaks late in the night. */
function getArrivalTime(
  { lastArrival, hourCount, guestCount }: SeededNight,
  guestIndex: number,
): Date {
  const progress = (Math.acos(1 - (2 * (guestIndex + 1)) / guestCount) / Math.PI) ** 0.7;
  return new Date(lastArrival.getTime() - (1 - progress) * hourCount * millisecondsInHour);
}

/** Returns a generator of up to 32 fractions in [0, 1), determined by `seed`. */
function createRandomSequence(seed: string): () => number {
  const bytes = Array.from(sha256(utf8ToBytes(seed)));
  return () => (bytes.pop() ?? 0) / 256;
}
