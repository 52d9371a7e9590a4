import { formatHolderName } from '@/rules/holderName';
import type { DenyReason } from '@/rules/verdict';
import type { Database, SqlExecutor } from '@/storage/database';
import {
  deleteListEntry,
  findEntryByDocument,
  insertListEntry,
  type ListEntryWithPhoto,
  type ListName,
} from '@/storage/listEntries';
import { saveScanRecord, type ScanRecord } from '@/storage/scanRecords';

import type { Scan } from './scan';
import type { WorkflowContext } from './workflowContext';

export type Decision =
  { outcome: 'admitted'; denyReason: null } | { outcome: 'denied'; denyReason: DenyReason };

export const ADMISSION: Decision = { outcome: 'admitted', denyReason: null };

const LIST_DECISIONS: Record<ListName, Decision> = {
  ban: { outcome: 'denied', denyReason: 'banned' },
  vip: ADMISSION,
};

/** A stored decision, with everything that `undoDecision` needs to revert it. */
export interface UndoableDecision {
  /** The scan as it was before the decision. */
  scan: Scan;
  decidedRecord: ScanRecord;
  addedEntry?: ListEntryWithPhoto;
  replacedEntry?: ListEntryWithPhoto | null;
}

/** Also inserts the record when its first write failed. */
export async function recordDecision(
  executor: SqlExecutor,
  record: ScanRecord,
  decision: Decision,
): Promise<ScanRecord> {
  const decidedRecord = { ...record, ...decision };
  await saveScanRecord(executor, decidedRecord);
  return decidedRecord;
}

/** A VIP entry admits its guest, so it is unavailable on red. */
export function getAvailableLists({ flags, verdict }: ScanRecord): ListName[] {
  if (flags.includes('banned')) return [];
  return verdict === 'red' || flags.includes('vip') ? ['ban'] : ['ban', 'vip'];
}

/** Stores the entry and the decision that it implies, or neither. A ban replaces a VIP entry. */
export function addGuestToList(
  { services, database }: WorkflowContext,
  scan: Scan,
  list: ListName,
  note: string,
): Promise<Required<UndoableDecision>> {
  const addedEntry: ListEntryWithPhoto = {
    id: services.crypto.createUuid(),
    list,
    docHash: scan.record.docHash,
    numberHash: scan.record.numberHash,
    nameHash: scan.record.nameHash,
    displayName: formatHolderName(scan.document),
    note,
    createdAt: services.getNow().getTime(),
    photoUri: scan.chip?.portraitUri ?? null,
  };
  return database.runTransaction(async (transaction) => {
    const replacedEntry = await findEntryByDocument(transaction, addedEntry.docHash);
    // Changing a ban can require the manager PIN, which this workflow does not ask for.
    if (replacedEntry?.list === 'ban') throw new Error(`A ${list} entry cannot replace a ban`);
    if (replacedEntry !== null) await deleteListEntry(transaction, replacedEntry.id);
    await insertListEntry(transaction, addedEntry);
    const decidedRecord = await recordDecision(transaction, scan.record, LIST_DECISIONS[list]);
    return { scan, decidedRecord, addedEntry, replacedEntry };
  });
}

export function undoDecision(
  database: Database,
  { scan, addedEntry, replacedEntry }: UndoableDecision,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await saveScanRecord(transaction, scan.record);
    if (addedEntry) await deleteListEntry(transaction, addedEntry.id);
    if (replacedEntry) await insertListEntry(transaction, replacedEntry);
  });
}
