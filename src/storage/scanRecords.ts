import type { DocumentCategory, DocumentKind } from '@/documents/document';
import type { IdentityHashes } from '@/rules/identityHash';
import type { NightKey } from '@/rules/night';
import type { ScanCheck } from '@/rules/scanCheck';
import type { DenyReason, ScanFlag, Verdict } from '@/rules/verdict';
import type { SqlValue } from '@/services';

import type { SqlExecutor } from './database';

export const LOG_PAGE_SIZE = 50;

export type Outcome = 'admitted' | 'denied' | 'pending';

export interface ScanRecord extends IdentityHashes {
  id: string;
  nightKey: NightKey;
  /** Epoch milliseconds. */
  scannedAt: number;
  /** The device's hour at the scan, which later zone changes must not move. */
  localHour: number;
  kind: DocumentKind;
  category: DocumentCategory;
  issuer: string;
  age: number | null;
  ageLimit: number;
  initials: string;
  verdict: Verdict;
  outcome: Outcome;
  denyReason: DenyReason | null;
  chipVerified: boolean;
  flags: ScanFlag[];
  checks: ScanCheck[];
}

interface ScanRecordRow extends Omit<ScanRecord, 'chipVerified' | 'flags' | 'checks'> {
  chipVerified: number;
  flags: string;
  checks: string;
}

interface LogPageQuery {
  nightKey: NightKey;
  /** Null selects every outcome. */
  outcome: Outcome | null;
  offset: number;
}

/** Inserts the record, or replaces the one with its ID and keeps its position in the log. */
export function saveScanRecord(executor: SqlExecutor, record: ScanRecord): Promise<void> {
  const valuesByColumn: Record<string, SqlValue> = {
    id: record.id,
    night_key: record.nightKey,
    scanned_at: record.scannedAt,
    local_hour: record.localHour,
    doc_hash: record.docHash,
    number_hash: record.numberHash,
    name_hash: record.nameHash,
    kind: record.kind,
    category: record.category,
    issuer: record.issuer,
    age: record.age,
    age_limit: record.ageLimit,
    initials: record.initials,
    verdict: record.verdict,
    outcome: record.outcome,
    deny_reason: record.denyReason,
    chip_verified: Number(record.chipVerified),
    flags: JSON.stringify(record.flags),
    checks: JSON.stringify(record.checks),
  };
  const columns = Object.keys(valuesByColumn);
  return executor.execute(
    `INSERT INTO scan_records (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`,
    Object.values(valuesByColumn),
  );
}

export function deleteScanRecord(executor: SqlExecutor, id: string): Promise<void> {
  return executor.execute('DELETE FROM scan_records WHERE id = ?', [id]);
}

export async function findScanRecord(
  executor: SqlExecutor,
  id: string,
): Promise<ScanRecord | null> {
  const [record] = await selectScanRecords(executor, 'WHERE id = ?', [id]);
  return record ?? null;
}

/** Newest first, by insertion order, which a clock change cannot disturb. */
export function listLogPage(executor: SqlExecutor, query: LogPageQuery): Promise<ScanRecord[]> {
  return selectScanRecords(
    executor,
    `WHERE night_key = ? AND outcome = coalesce(?, outcome)
     ORDER BY sequence DESC LIMIT ${LOG_PAGE_SIZE} OFFSET ?`,
    [query.nightKey, query.outcome, query.offset],
  );
}

async function selectScanRecords(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<ScanRecord[]> {
  const rows = await executor.selectRows<ScanRecordRow>(
    `SELECT id, night_key AS nightKey, scanned_at AS scannedAt, local_hour AS localHour,
       doc_hash AS docHash, number_hash AS numberHash, name_hash AS nameHash,
       kind, category, issuer, age, age_limit AS ageLimit, initials, verdict,
       outcome, deny_reason AS denyReason, chip_verified AS chipVerified, flags, checks
     FROM scan_records ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    chipVerified: row.chipVerified === 1,
    flags: JSON.parse(row.flags) as ScanFlag[],
    checks: JSON.parse(row.checks) as ScanCheck[],
  }));
}
