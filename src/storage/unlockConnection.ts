import type { SqlConnection } from '@/services';

import { StorageError } from './storageError';

// SQLite's texts for SQLITE_NOTADB and SQLITE_CORRUPT.
const UNREADABLE_FILE_MESSAGE = /file is not a database|disk image is malformed/;

/** Applies the SQLCipher key to a new connection and verifies it. Closes the connection on failure. */
export async function unlockConnection(connection: SqlConnection, keyHex: string): Promise<void> {
  try {
    // A bound parameter is a syntax error in a PRAGMA.
    await connection.executeScript(`PRAGMA key = "x'${keyHex}'"`);
    await assertEncrypted(connection);
    // A wrong key fails only on the first read.
    await connection.selectRows('SELECT count(*) FROM sqlite_master', []);
  } catch (error) {
    await connection.close();
    if (UNREADABLE_FILE_MESSAGE.test(String(error))) {
      throw new StorageError('unreadable', 'The database is corrupt or has a different key');
    }
    throw error;
  }
}

/** Plain SQLite accepts `PRAGMA key` and then writes plaintext. */
async function assertEncrypted(connection: SqlConnection): Promise<void> {
  const [row] = await connection.selectRows<{ cipher_status: string }>('PRAGMA cipher_status', []);
  if (row?.cipher_status !== '1') {
    const received = row?.cipher_status ?? 'no row';
    throw new StorageError('notEncrypted', `cipher_status must be 1, received ${received}`);
  }
}
