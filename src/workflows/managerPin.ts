import type { SqlExecutor } from '@/storage/database';
import type { EncryptedStorage } from '@/storage/encryptedStorage';
import { findPinRecord, savePinRecord } from '@/storage/pinRecord';

export const PIN_LENGTH = 4;

const FAILURE_COUNT_BEFORE_DELAY = 5;
const FIRST_DELAY_MS = 60_000;
const MAX_DELAY_MS = 60 * 60_000;

export type PinResult =
  { status: 'accepted' } | { status: 'rejected' } | { status: 'delayed'; delayMs: number };

export async function isPinSet(executor: SqlExecutor): Promise<boolean> {
  return (await findPinRecord(executor)) !== null;
}

export async function setPin(storage: EncryptedStorage, pin: string): Promise<void> {
  const pinHash = await hashPin(storage, pin);
  await savePinRecord(storage.database, { pinHash, failureCount: 0, lastFailureAt: 0 });
}

export async function verifyPin(
  storage: EncryptedStorage,
  pin: string,
  now: Date,
): Promise<PinResult> {
  const { database } = storage;
  const record = await findPinRecord(database);
  if (record === null) return { status: 'accepted' };

  // When the clock moves back, the delay restarts instead of lasting until the clock catches up.
  const lastFailureAt = Math.min(record.lastFailureAt, now.getTime());
  const remainingMs = lastFailureAt + getDelayMs(record.failureCount) - now.getTime();
  if (remainingMs > 0) {
    await savePinRecord(database, { ...record, lastFailureAt });
    return { status: 'delayed', delayMs: remainingMs };
  }

  // The attempt is stored before its result is returned, so terminating the app cannot hide it.
  const isCorrect = (await hashPin(storage, pin)) === record.pinHash;
  const failureCount = isCorrect ? 0 : record.failureCount + 1;
  await savePinRecord(database, { ...record, failureCount, lastFailureAt: now.getTime() });
  if (isCorrect) return { status: 'accepted' };
  const delayMs = getDelayMs(failureCount);
  return delayMs > 0 ? { status: 'delayed', delayMs } : { status: 'rejected' };
}

function hashPin({ computeKeyedHash }: EncryptedStorage, pin: string): Promise<string> {
  return computeKeyedHash(`pin|${pin}`);
}

function getDelayMs(failureCount: number): number {
  if (failureCount < FAILURE_COUNT_BEFORE_DELAY) return 0;
  return Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - FAILURE_COUNT_BEFORE_DELAY));
}
