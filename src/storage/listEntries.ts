import type { IdentityHashes } from '@/rules/identityHash';
import type { SqlValue } from '@/services';

import type { SqlExecutor } from './database';

export type ListName = 'ban' | 'vip';

export interface ListEntry extends IdentityHashes {
  id: string;
  list: ListName;
  displayName: string;
  note: string;
  /** Epoch milliseconds. */
  createdAt: number;
}

export interface ListEntryWithPhoto extends ListEntry {
  /** A data URI. */
  photoUri: string | null;
}

const ENTRY_COLUMNS = `id, list, doc_hash AS docHash, number_hash AS numberHash,
  name_hash AS nameHash, display_name AS displayName, note, created_at AS createdAt`;

/** Writes two tables, so `transaction` must be an open transaction. */
export async function insertListEntry(
  transaction: SqlExecutor,
  entry: ListEntryWithPhoto,
): Promise<void> {
  const { id, list, docHash, numberHash, nameHash, displayName, note, createdAt, photoUri } = entry;
  await transaction.execute(
    `INSERT INTO list_entries
       (id, list, doc_hash, number_hash, name_hash, display_name, note, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, list, docHash, numberHash, nameHash, displayName, note, createdAt],
  );
  if (photoUri !== null) await saveEntryPhoto(transaction, id, photoUri);
}

export function updateListEntry(
  executor: SqlExecutor,
  { id, displayName, note }: Pick<ListEntry, 'id' | 'displayName' | 'note'>,
): Promise<void> {
  const sql = 'UPDATE list_entries SET display_name = ?, note = ? WHERE id = ?';
  return executor.execute(sql, [displayName, note, id]);
}

export function deleteListEntry(executor: SqlExecutor, id: string): Promise<void> {
  return executor.execute('DELETE FROM list_entries WHERE id = ?', [id]);
}

/** Both lists, newest first, without photos. */
export function listAllEntries(executor: SqlExecutor): Promise<ListEntry[]> {
  const sql = `SELECT ${ENTRY_COLUMNS} FROM list_entries ORDER BY created_at DESC, rowid DESC`;
  return executor.selectRows(sql, []);
}

export function findEntryById(
  executor: SqlExecutor,
  id: string,
): Promise<ListEntryWithPhoto | null> {
  return findEntry(executor, 'id = ?', [id]);
}

export function findEntryByDocument(
  executor: SqlExecutor,
  docHash: string,
): Promise<ListEntryWithPhoto | null> {
  return findEntry(executor, 'doc_hash = ?', [docHash]);
}

export function findBanByNumberOrName(
  executor: SqlExecutor,
  { numberHash, nameHash }: IdentityHashes,
): Promise<ListEntryWithPhoto | null> {
  return findEntry(executor, "(number_hash = ? OR name_hash = ?) AND list = 'ban'", [
    numberHash,
    nameHash,
  ]);
}

export function saveEntryPhoto(
  executor: SqlExecutor,
  entryId: string,
  photoUri: string,
): Promise<void> {
  const sql = 'INSERT OR REPLACE INTO list_photos (entry_id, photo_uri) VALUES (?, ?)';
  return executor.execute(sql, [entryId, photoUri]);
}

async function findEntry(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<ListEntryWithPhoto | null> {
  const [entry] = await executor.selectRows<ListEntryWithPhoto>(
    `SELECT ${ENTRY_COLUMNS}, photo_uri AS photoUri
     FROM list_entries LEFT JOIN list_photos ON entry_id = id WHERE ${condition} LIMIT 1`,
    parameters,
  );
  return entry ?? null;
}
