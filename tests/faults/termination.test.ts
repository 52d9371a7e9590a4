/** Copies the phone's storage before each write, and starts the app from every copy. */
import { copyFileSync, existsSync } from 'node:fs';

import { createStorageServices } from '@tests/support/storageServices';
import { openTestContext, scanDocument, selectColumn } from '@tests/support/workflowDriver';

import { eraseEncryptedStorage } from '@/storage/encryptedStorage';
import { addGuestToList, undoDecision } from '@/workflows/recordDecision';

const EMPTY = 'records: , entries: ';
const BEFORE_BAN = 'records: admitted pending, entries: vip';
const AFTER_BAN = 'records: admitted denied, entries: ban';

let snapshots;
let services;

function captureSnapshot() {
  const snapshot = createStorageServices();
  for (const suffix of ['', '-journal'].filter((name) =>
    existsSync(services.databasePath + name),
  )) {
    copyFileSync(services.databasePath + suffix, snapshot.databasePath + suffix);
  }
  for (const store of ['keyValueStore', 'secretStore']) {
    for (const [key, value] of services[store].items) snapshot[store].items.set(key, value);
  }
  snapshots.push(snapshot);
}

function captureBeforeCalls(target, methodNames) {
  for (const name of methodNames) {
    const method = target[name];
    target[name] = (...parameters) => {
      captureSnapshot();
      return method(...parameters);
    };
  }
  return target;
}

beforeEach(() => {
  snapshots = [];
  services = createStorageServices();
  const { open } = services.databaseFile;
  services.databaseFile.open = async (keyHex) =>
    captureBeforeCalls(await open(keyHex), ['execute', 'executeScript']);
  captureBeforeCalls(services.databaseFile, ['delete']);
  captureBeforeCalls(services.keyValueStore, ['setItem']);
  captureBeforeCalls(services.secretStore, ['setItem', 'removeItem']);
});

/** Returns the distinct states that a relaunch finds when `operation` ends at any write. */
async function listRecoveredStates(operation) {
  snapshots = [];
  await operation();
  captureSnapshot();
  const states = new Set();
  for (const snapshot of snapshots) {
    const context = await openTestContext(snapshot);
    const outcomes = await selectColumn(context, 'outcome', 'scan_records');
    const lists = await selectColumn(context, 'list', 'list_entries');
    states.add(`records: ${outcomes.join(' ')}, entries: ${lists.join(' ')}`);
  }
  return [...states];
}

async function scanVipAgain() {
  const context = await openTestContext(services);
  await addGuestToList(context, await scanDocument(context), 'vip', '');
  return { context, scan: await scanDocument(context) };
}

test('an interrupted first launch always opens', async () => {
  expect(await listRecoveredStates(() => openTestContext(services))).toEqual([EMPTY]);
});

test('an interrupted scan leaves no record or one pending record', async () => {
  const context = await openTestContext(services);
  const states = await listRecoveredStates(() => scanDocument(context));
  expect(states).toEqual([EMPTY, 'records: pending, entries: ']);
});

test('an interrupted ban applies whole or not at all', async () => {
  const { context, scan } = await scanVipAgain();
  const states = await listRecoveredStates(() => addGuestToList(context, scan, 'ban', ''));
  expect(states).toEqual([BEFORE_BAN, AFTER_BAN]);
});

test('an interrupted undo applies whole or not at all', async () => {
  const { context, scan } = await scanVipAgain();
  const decision = await addGuestToList(context, scan, 'ban', '');
  const states = await listRecoveredStates(() => undoDecision(context.database, decision));
  expect(states).toEqual([AFTER_BAN, BEFORE_BAN]);
});

test('an interrupted Delete all data leaves everything or nothing', async () => {
  const { context } = await scanVipAgain();
  await context.database.close();
  const states = await listRecoveredStates(async () => {
    await eraseEncryptedStorage(services);
    await openTestContext(services);
  });
  expect(states).toEqual([BEFORE_BAN, EMPTY]);
});
