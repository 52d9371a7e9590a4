import { openTestContext, scanDocument, selectColumn } from '@tests/support/workflowDriver';

import { findEntryById, saveEntryPhoto } from '@/storage/listEntries';

import { addGuestToList, undoDecision } from './recordDecision';

let context;

beforeEach(async () => {
  context = await openTestContext();
});

async function addGuest(list) {
  return addGuestToList(context, await scanDocument(context), list, `${list} note`);
}

test.each([
  ['ban', { outcome: 'denied', denyReason: 'banned' }],
  ['vip', { outcome: 'admitted', denyReason: null }],
])('adding to the %s list records %j', async (list, expected) => {
  expect((await addGuest(list)).decidedRecord).toMatchObject(expected);
});

test('a ban replaces a VIP entry', async () => {
  await addGuest('vip');
  await addGuest('ban');
  expect(await selectColumn(context, 'list', 'list_entries')).toEqual(['ban']);
});

test('a VIP entry cannot replace a ban', async () => {
  await addGuest('ban');
  await expect(addGuest('vip')).rejects.toThrow('A vip entry cannot replace a ban');
});

test('a failed record write also rolls back the entry', async () => {
  context.services.databaseFile.failingStatements = /INSERT INTO scan_records/;
  await expect(addGuest('ban')).rejects.toThrow('disk I/O error');
  expect(await selectColumn(context, 'id', 'list_entries')).toEqual([]);
});

test('undoing a ban restores the replaced VIP entry with its photo', async () => {
  const { addedEntry: vipEntry } = await addGuest('vip');
  await saveEntryPhoto(context.database, vipEntry.id, 'data:vip');

  await undoDecision(context.database, await addGuest('ban'));

  expect(await findEntryById(context.database, vipEntry.id)).toEqual({
    ...vipEntry,
    photoUri: 'data:vip',
  });
});

test('undoing a ban deletes its photo', async () => {
  const decision = await addGuest('ban');
  await saveEntryPhoto(context.database, decision.addedEntry.id, 'data:ban');

  await undoDecision(context.database, decision);

  expect(await selectColumn(context, 'photo_uri', 'list_photos')).toEqual([]);
});
