import { subDays } from 'date-fns/subDays';

import type { SqlExecutor } from './database';

export async function countExpiredRecords(
  executor: SqlExecutor,
  retentionDays: number,
  now: Date,
): Promise<number> {
  const [row] = await executor.selectRows<{ count: number }>(
    'SELECT count(*) AS count FROM scan_records WHERE scanned_at < ?',
    [getRetentionStart(retentionDays, now)],
  );
  return row?.count ?? 0;
}

export function deleteExpiredRecords(
  executor: SqlExecutor,
  retentionDays: number,
  now: Date,
): Promise<void> {
  const sql = 'DELETE FROM scan_records WHERE scanned_at < ?';
  return executor.execute(sql, [getRetentionStart(retentionDays, now)]);
}

/** Counts calendar days, so that one day still covers a 25-hour daylight-saving night. */
function getRetentionStart(retentionDays: number, now: Date): number {
  return subDays(now, retentionDays).getTime();
}
