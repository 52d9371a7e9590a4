import { DEFAULT_DOOR_RULES } from '@/rules/doorRules';
import { openEncryptedStorage } from '@/storage/encryptedStorage';
import { evaluateScan } from '@/workflows/evaluateScan';
import { ADMISSION, recordDecision } from '@/workflows/recordDecision';

import { buildDocument } from './documents';
import { createStorageServices, START_TIME } from './storageServices';

const SUBSCRIPTION = { entitlement: { pro: true, expiresAt: null, checkedAt: 0 }, counters: [] };

/** A `WorkflowContext` on real SQLCipher, whose clock `setTime` moves. */
export async function openTestContext(storageServices = createStorageServices()) {
  let now = START_TIME;
  return {
    ...(await openEncryptedStorage(storageServices)),
    services: { ...storageServices, getNow: () => now },
    rules: DEFAULT_DOOR_RULES,
    setTime: (time) => {
      now = new Date(time);
    },
  };
}

export async function scanDocument(context, overrides = {}) {
  const { scan } = await evaluateScan(context, buildDocument(overrides), SUBSCRIPTION);
  return scan;
}

export async function admitDocument(context, overrides = {}) {
  const { record } = await scanDocument(context, overrides);
  return recordDecision(context.database, record, ADMISSION);
}

export async function denyDocument(context, denyReason, overrides = {}) {
  const { record } = await scanDocument(context, overrides);
  return recordDecision(context.database, record, { outcome: 'denied', denyReason });
}

export async function selectColumn({ database }, column: string, tableName: string) {
  const rows = await database.selectRows(
    `SELECT ${column} AS value FROM ${tableName} ORDER BY rowid`,
    [],
  );
  return rows.map(({ value }) => value);
}
