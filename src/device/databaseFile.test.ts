import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { excludeDirectoryFromBackup } from '@modules/backup-exclusion';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';

import { databaseFile } from './databaseFile';

jest.mock('expo-sqlite', () =>
  jest.requireActual('@tests/native/expoSqlite.fake').createExpoSqlite(),
);
jest.mock('@modules/backup-exclusion', () => ({ excludeDirectoryFromBackup: jest.fn() }));

const KEY_HEX = 'a1'.repeat(32);
const OTHER_KEY_HEX = 'b2'.repeat(32);

async function runWithConnection(keyHex, operation) {
  const connection = await databaseFile.open(keyHex);
  return operation(connection).finally(connection.close);
}

function selectRows(keyHex, sql) {
  return runWithConnection(keyHex, (connection) => connection.selectRows(sql, []));
}

beforeEach(async () => {
  await runWithConnection(KEY_HEX, async (connection) => {
    await connection.executeScript('CREATE TABLE guests (name TEXT)');
    await connection.execute('INSERT INTO guests VALUES (?)', ['Eriksson']);
  });
  excludeDirectoryFromBackup.mockClear();
});

afterEach(() => databaseFile.delete());
afterAll(() => rmSync(defaultDatabaseDirectory, { recursive: true }));

describe('open', () => {
  test('reads what an earlier connection wrote', async () => {
    expect(await selectRows(KEY_HEX, 'SELECT name FROM guests')).toEqual([{ name: 'Eriksson' }]);
  });

  test('writes no plaintext', () => {
    const content = readFileSync(path.join(defaultDatabaseDirectory, 'doorlamp.db'), 'latin1');

    expect(content).not.toContain('Eriksson');
  });

  test('rejects a wrong key as unreadable', async () => {
    await expect(databaseFile.open(OTHER_KEY_HEX)).rejects.toMatchObject({ code: 'unreadable' });
  });

  test('rejects a wrong key while another connection is open', async () => {
    const opening = runWithConnection(KEY_HEX, () => databaseFile.open(OTHER_KEY_HEX));

    await expect(opening).rejects.toMatchObject({ code: 'unreadable' });
  });

  test('accepts the right key after a wrong one', async () => {
    await Promise.allSettled([databaseFile.open(OTHER_KEY_HEX)]);

    expect(await selectRows(KEY_HEX, 'SELECT name FROM guests')).toEqual([{ name: 'Eriksson' }]);
  });

  test('excludes the directory from backups on iOS only', async () => {
    await selectRows(KEY_HEX, 'SELECT 1');

    expect(excludeDirectoryFromBackup.mock.calls).toEqual(
      Platform.select({ ios: [[defaultDatabaseDirectory]], android: [] }),
    );
  });
});

describe('delete', () => {
  test('lets a new key create an empty database', async () => {
    await databaseFile.delete();

    expect(await selectRows(OTHER_KEY_HEX, 'SELECT name FROM sqlite_master')).toEqual([]);
  });

  test('resolves when the database is absent', async () => {
    await databaseFile.delete();

    await expect(databaseFile.delete()).resolves.toBeUndefined();
  });

  test('rejects while the database is open', async () => {
    await expect(runWithConnection(KEY_HEX, databaseFile.delete)).rejects.toThrow('currently open');
  });
});
