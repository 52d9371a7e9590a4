import type { DatabaseFile, SqlConnection } from '@/services';
import { StorageError } from '@/storage/storageError';

export const WRITE_STATEMENTS = /^\s*(INSERT|UPDATE)/;
export const READ_STATEMENTS = /^\s*SELECT/;

export interface FaultyDatabaseFile extends DatabaseFile {
  /** Statements that match are rejected, as on a full or failing disk. */
  failingStatements: RegExp | null;
}

/** Real SQLite in memory. Like an encrypted file, it opens only with the key that created it. */
export function createMemoryDatabaseFile(
  openMemoryDatabase: () => Promise<SqlConnection>,
): FaultyDatabaseFile {
  let file: { connection: SqlConnection; keyHex: string } | null = null;
  return addFaultInjection({
    open: async (keyHex) => {
      file ??= { connection: await openMemoryDatabase(), keyHex };
      if (file.keyHex !== keyHex) throw new StorageError('unreadable', 'keyHex does not match');
      // Closing an in-memory database would discard it.
      return { ...file.connection, close: () => Promise.resolve() };
    },
    delete: async () => {
      await file?.connection.close();
      file = null;
    },
  });
}

export function addFaultInjection(databaseFile: DatabaseFile): FaultyDatabaseFile {
  function runStatement<Result>(sql: string, run: () => Promise<Result>): Promise<Result> {
    return faultyFile.failingStatements?.test(sql)
      ? Promise.reject(new Error('disk I/O error'))
      : run();
  }

  const faultyFile: FaultyDatabaseFile = {
    failingStatements: null,
    delete: databaseFile.delete,
    open: async (keyHex) => {
      const connection = await databaseFile.open(keyHex);
      return {
        executeScript: (sql) => runStatement(sql, () => connection.executeScript(sql)),
        execute: (sql, values) => runStatement(sql, () => connection.execute(sql, values)),
        selectRows: (sql, values) => runStatement(sql, () => connection.selectRows(sql, values)),
        close: connection.close,
      };
    },
  };
  return faultyFile;
}
