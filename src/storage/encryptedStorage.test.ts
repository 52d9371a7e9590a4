import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { admitDocument, openTestContext, selectColumn } from '@tests/support/workflowDriver';

import { eraseEncryptedStorage, openEncryptedStorage } from './encryptedStorage';
import { secretKeysItem } from './secretKeys';

let services;

beforeEach(async () => {
  const context = await openTestContext();
  await admitDocument(context);
  await context.database.close();
  services = context.services;
});

const readKeys = async () => (await secretKeysItem.load(services.secretStore)).value;
const readInitials = async () =>
  selectColumn(await openEncryptedStorage(services), 'initials', 'scan_records');

test('records survive reopening', async () => {
  expect(await readInitials()).toEqual(['MO']);
});

test('keys without a database give an empty database', async () => {
  rmSync(services.databasePath);
  expect(await readInitials()).toEqual([]);
});

test('a database without its key is reported, and no new key is stored', async () => {
  services.secretStore.items.clear();
  await expect(openEncryptedStorage(services)).rejects.toMatchObject({ code: 'keyMissing' });
  expect(await readKeys()).toBeNull();
});

test('a keychain that throws once loses no data', async () => {
  jest.spyOn(services.secretStore, 'getItem').mockRejectedValueOnce(new Error('locked'));
  await expect(openEncryptedStorage(services)).rejects.toThrow('locked');
  expect(await readInitials()).toEqual(['MO']);
});

test('a corrupt file is reported as unreadable', async () => {
  writeFileSync(services.databasePath, readFileSync(services.databasePath).fill(0, 100, 200));
  await expect(openEncryptedStorage(services)).rejects.toMatchObject({ code: 'unreadable' });
});

test('a database from a newer version is refused and left unchanged', async () => {
  const { database } = await openEncryptedStorage(services);
  await database.executeScript('PRAGMA user_version = 99');
  await database.close();
  const originalBytes = readFileSync(services.databasePath);

  await expect(openEncryptedStorage(services)).rejects.toMatchObject({ code: 'newerSchema' });
  expect(readFileSync(services.databasePath).equals(originalBytes)).toBe(true);
});

test('erasing removes the records', async () => {
  await eraseEncryptedStorage(services);
  expect(await readInitials()).toEqual([]);
});

test.each(['databaseKeyHex', 'hashKeyHex'])('erasing replaces %s', async (keyName) => {
  const previousKeys = await readKeys();
  await eraseEncryptedStorage(services);
  await openEncryptedStorage(services);
  expect((await readKeys())[keyName]).not.toBe(previousKeys[keyName]);
});
