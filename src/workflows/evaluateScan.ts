import type { ParsedDocument } from '@/documents/document';
import { getNightKey } from '@/rules/night';
import {
  type Allowance,
  countScansLeft,
  incrementCounter,
  type NightCounter,
} from '@/rules/scanLimit';
import { computeVerdict, type ScanFlag } from '@/rules/verdict';
import { saveScanRecord } from '@/storage/scanRecords';
import { nightCountersItem } from '@/storage/settingsItems';

import { assessDocument } from './assessDocument';
import type { ChipResult, Scan } from './scan';
import type { WorkflowContext } from './workflowContext';

type ScanEvaluation =
  { status: 'limitReached' } | { status: 'evaluated'; scan: Scan; counters: NightCounter[] };

/** Assesses a new document, counts it and stores its pending record. */
export async function evaluateScan(
  context: WorkflowContext,
  document: ParsedDocument,
  allowance: Allowance,
): Promise<ScanEvaluation> {
  const { services, database, rules } = context;
  const now = services.getNow();
  const nightKey = getNightKey(now, rules.nightCutoffHour);
  if (countScansLeft(allowance, nightKey, now) === 0) return { status: 'limitReached' };

  const id = services.crypto.createUuid();
  const identity = { id, nightKey, scannedAt: now.getTime(), localHour: now.getHours() };
  const assessedScan = await assessDocument(context, identity, document, null);
  const counters = incrementCounter(allowance.counters, nightKey);
  const scan = await awaitWrites(assessedScan, [
    saveScanRecord(database, assessedScan.record),
    nightCountersItem.save(services.keyValueStore, counters),
  ]);
  return { status: 'evaluated', scan, counters };
}

/** Recomputes the verdict after a chip check, from the chip's own data when its signature is valid. */
export function applyChipResult(
  context: WorkflowContext,
  scan: Scan,
  chip: ChipResult,
): Promise<Scan> {
  const verifiedDocument = chip.outcome.status === 'valid' ? chip.document : null;
  return reassessScan(context, scan, verifiedDocument ?? scan.document, chip);
}

/**
 * Replaces a misread MRZ in the same record, at no cost in scans. An earlier chip result stays
 * until the chip is read again, so that a rescan alone cannot clear its warning.
 */
export function applyRescan(
  context: WorkflowContext,
  scan: Scan,
  document: ParsedDocument,
): Promise<Scan> {
  return reassessScan(context, scan, document, scan.chip);
}

async function reassessScan(
  context: WorkflowContext,
  previousScan: Scan,
  document: ParsedDocument,
  chip: ChipResult | null,
): Promise<Scan> {
  const scan = await assessDocument(context, previousScan.record, document, chip);
  return awaitWrites(scan, [saveScanRecord(context.database, scan.record)]);
}

/** Resolves to `scan`, with the `writeFailed` flag when one of `writes` rejects. */
async function awaitWrites(scan: Scan, writes: Promise<void>[]): Promise<Scan> {
  const results = await Promise.allSettled(writes);
  if (results.every(({ status }) => status === 'fulfilled')) return scan;
  const flags: ScanFlag[] = [...scan.record.flags, 'writeFailed'];
  const verdict = computeVerdict(scan.record.checks, flags);
  return { ...scan, record: { ...scan.record, flags, verdict } };
}
