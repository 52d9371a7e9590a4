import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addFaultInjection } from '@dev/databaseFile.fake';
import { createMemoryStore } from '@dev/keyValueStore.fake';

import { createSqlCipherFile } from './sqlCipherFile';

/** 11:30 PM on a Friday in New York, the time zone of the tests. */
export const START_TIME = new Date('2027-01-08T23:30:00-05:00');

export const nodeCrypto = {
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  digestSha256: async (message) => new Uint8Array(createHash('sha256').update(message).digest()),
  createUuid: () => randomUUID(),
};

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'doorlamp-test-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** The storage of one new phone. */
export function createStorageServices() {
  const databasePath = path.join(temporaryDirectory, `${randomUUID()}.db`);
  return {
    databasePath,
    crypto: nodeCrypto,
    keyValueStore: createMemoryStore(),
    secretStore: createMemoryStore(),
    databaseFile: addFaultInjection(createSqlCipherFile(databasePath)),
  };
}
