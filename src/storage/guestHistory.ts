import type { IdentityHashes } from '@/rules/identityHash';
import type { NightKey } from '@/rules/night';
import type { DenyReason } from '@/rules/verdict';

import type { SqlExecutor } from './database';
import type { ScanRecord } from './scanRecords';

export interface GuestHistory {
  /** The time of tonight's first admission of this document. */
  firstAdmittedAt: number | null;
  /** Tonight's latest denial of this document. */
  lastDenial: { deniedAt: number; reason: DenyReason } | null;
  /** The number of earlier nights with an admission. */
  earlierVisitCount: number;
}

type DecisionRow = Pick<ScanRecord, 'nightKey' | 'scannedAt' | 'outcome' | 'denyReason'>;

export async function loadGuestHistory(
  executor: SqlExecutor,
  docHash: string,
  nightKey: NightKey,
): Promise<GuestHistory> {
  const decisions = await executor.selectRows<DecisionRow>(
    `SELECT night_key AS nightKey, scanned_at AS scannedAt, outcome, deny_reason AS denyReason
     FROM scan_records WHERE doc_hash = ? AND outcome IN ('admitted', 'denied') ORDER BY sequence`,
    [docHash],
  );
  // A later night exists only after the clock or the cutoff moved, and counts as tonight.
  const tonight = decisions.filter((decision) => decision.nightKey >= nightKey);
  const earlierVisits = decisions.filter(
    (decision) => decision.nightKey < nightKey && decision.outcome === 'admitted',
  );
  const denial = tonight.filter(({ outcome }) => outcome === 'denied').pop();
  return {
    firstAdmittedAt: tonight.find(({ outcome }) => outcome === 'admitted')?.scannedAt ?? null,
    lastDenial: denial?.denyReason
      ? { deniedAt: denial.scannedAt, reason: denial.denyReason }
      : null,
    earlierVisitCount: new Set(earlierVisits.map((visit) => visit.nightKey)).size,
  };
}

export async function hasAdmissionByNumberOrName(
  executor: SqlExecutor,
  { numberHash, nameHash }: IdentityHashes,
  nightKey: NightKey,
): Promise<boolean> {
  const rows = await executor.selectRows(
    `SELECT 1 FROM scan_records
     WHERE night_key >= ? AND outcome = 'admitted' AND (number_hash = ? OR name_hash = ?) LIMIT 1`,
    [nightKey, numberHash, nameHash],
  );
  return rows.length > 0;
}

/** Resolves to the latest scan time of any guest, or null for an empty log. */
export async function findLatestScanTime(executor: SqlExecutor): Promise<number | null> {
  const [row] = await executor.selectRows<{ scannedAt: number | null }>(
    'SELECT max(scanned_at) AS scannedAt FROM scan_records',
    [],
  );
  return row?.scannedAt ?? null;
}
