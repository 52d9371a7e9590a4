import type { Database } from './database';
import { StorageError } from './storageError';

/** The script at index N migrates schema version N to N + 1. A released script never changes. */
const MIGRATIONS = [
  `
  CREATE TABLE scan_records (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    night_key TEXT NOT NULL,
    scanned_at INTEGER NOT NULL,
    local_hour INTEGER NOT NULL,
    doc_hash TEXT NOT NULL,
    number_hash TEXT NOT NULL,
    name_hash TEXT,
    kind TEXT NOT NULL,
    category TEXT NOT NULL,
    issuer TEXT NOT NULL,
    age INTEGER,
    age_limit INTEGER NOT NULL,
    initials TEXT NOT NULL,
    verdict TEXT NOT NULL CHECK (verdict IN ('green', 'amber', 'red')),
    outcome TEXT NOT NULL CHECK (outcome IN ('admitted', 'denied', 'pending')),
    deny_reason TEXT CHECK ((deny_reason IS NOT NULL) = (outcome = 'denied')),
    chip_verified INTEGER NOT NULL,
    flags TEXT NOT NULL,
    checks TEXT NOT NULL
  ) STRICT;
  CREATE INDEX scan_records_by_night ON scan_records (night_key);
  CREATE INDEX scan_records_by_document ON scan_records (doc_hash, outcome, night_key);
  CREATE INDEX scan_records_by_time ON scan_records (scanned_at);

  CREATE TABLE list_entries (
    id TEXT PRIMARY KEY,
    list TEXT NOT NULL CHECK (list IN ('ban', 'vip')),
    doc_hash TEXT NOT NULL UNIQUE,
    number_hash TEXT NOT NULL,
    name_hash TEXT,
    display_name TEXT NOT NULL,
    note TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX list_entries_by_number ON list_entries (number_hash);
  CREATE INDEX list_entries_by_name ON list_entries (name_hash);

  CREATE TABLE list_photos (
    entry_id TEXT PRIMARY KEY REFERENCES list_entries (id) ON DELETE CASCADE,
    photo_uri TEXT NOT NULL
  ) STRICT;

  CREATE TABLE manager_pin (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    pin_hash TEXT NOT NULL,
    failure_count INTEGER NOT NULL,
    last_failure_at INTEGER NOT NULL
  ) STRICT;
  `,
];

export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    const message = `user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`;
    throw new StorageError('newerSchema', message);
  }
  for (const [version, script] of MIGRATIONS.entries()) {
    if (version < storedVersion) continue;
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${script} PRAGMA user_version = ${version + 1};`),
    );
  }
}
