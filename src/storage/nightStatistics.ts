import type { NightKey } from '@/rules/night';
import type { Frequency } from '@/rules/statistics';
import type { DenyReason } from '@/rules/verdict';

import type { SqlExecutor } from './database';

export interface NightTotals {
  all: number;
  admitted: number;
  denied: number;
  /** The lowest limit that applied that night, or null when the night has no scans. */
  ageLimit: number | null;
}

export interface NightStatistics {
  totals: NightTotals;
  arrivalHours: Frequency[];
  /** In ascending order of age. */
  arrivalAges: Frequency[];
  /** Most frequent first. */
  denyReasons: Frequency<DenyReason>[];
}

export async function loadNightTotals(
  executor: SqlExecutor,
  nightKey: NightKey,
): Promise<NightTotals> {
  const [totals] = await executor.selectRows<NightTotals>(
    `SELECT count(*) AS "all", count(*) FILTER (WHERE outcome = 'admitted') AS admitted,
       count(*) FILTER (WHERE outcome = 'denied') AS denied, min(age_limit) AS ageLimit
     FROM scan_records WHERE night_key = ? GROUP BY night_key`,
    [nightKey],
  );
  return totals ?? { all: 0, admitted: 0, denied: 0, ageLimit: null };
}

export async function loadNightStatistics(
  executor: SqlExecutor,
  nightKey: NightKey,
): Promise<NightStatistics> {
  return {
    totals: await loadNightTotals(executor, nightKey),
    arrivalHours: await countArrivalsBy(executor, 'local_hour', nightKey),
    arrivalAges: await countArrivalsBy(executor, 'age', nightKey),
    denyReasons: await executor.selectRows(
      `SELECT deny_reason AS value, count(*) AS count FROM scan_records
       WHERE night_key = ? AND outcome = 'denied' GROUP BY value ORDER BY count DESC, value`,
      [nightKey],
    ),
  };
}

/** Counts the documents admitted on two or more of the stored nights. */
export async function countRepeatGuests(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.selectRows<{ count: number }>(
    `SELECT count(*) AS count FROM (
       SELECT 1 FROM scan_records WHERE outcome = 'admitted'
       GROUP BY doc_hash HAVING min(night_key) < max(night_key))`,
    [],
  );
  return row?.count ?? 0;
}

/** Resolves to the scan count of each stored night, newest first. */
export function listNights(executor: SqlExecutor): Promise<Frequency<NightKey>[]> {
  return executor.selectRows(
    `SELECT night_key AS value, count(*) AS count FROM scan_records
     GROUP BY night_key ORDER BY night_key DESC`,
    [],
  );
}

/** An arrival is a document's first admission of the night. */
function countArrivalsBy(
  executor: SqlExecutor,
  column: 'local_hour' | 'age',
  nightKey: NightKey,
): Promise<Frequency[]> {
  // With min(), SQLite takes the other result columns from the row that has the minimum.
  return executor.selectRows(
    `SELECT value, count(*) AS count FROM (
       SELECT ${column} AS value, min(sequence) FROM scan_records
       WHERE night_key = ? AND outcome = 'admitted' GROUP BY doc_hash)
     WHERE value IS NOT NULL GROUP BY value ORDER BY value`,
    [nightKey],
  );
}
