import type { SqlExecutor } from './database';

export interface PinRecord {
  pinHash: string;
  /** Wrong attempts since the last correct one. */
  failureCount: number;
  /** Epoch milliseconds. */
  lastFailureAt: number;
}

export async function findPinRecord(executor: SqlExecutor): Promise<PinRecord | null> {
  const [record] = await executor.selectRows<PinRecord>(
    `SELECT pin_hash AS pinHash, failure_count AS failureCount, last_failure_at AS lastFailureAt
     FROM manager_pin`,
    [],
  );
  return record ?? null;
}

export function savePinRecord(executor: SqlExecutor, record: PinRecord): Promise<void> {
  return executor.execute(
    `INSERT OR REPLACE INTO manager_pin (id, pin_hash, failure_count, last_failure_at)
     VALUES (1, ?, ?, ?)`,
    [record.pinHash, record.failureCount, record.lastFailureAt],
  );
}

export function deletePinRecord(executor: SqlExecutor): Promise<void> {
  return executor.execute('DELETE FROM manager_pin', []);
}
