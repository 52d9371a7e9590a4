import { rmSync } from 'node:fs';

import { Database } from '@signalapp/sqlcipher';

import type { DatabaseFile, SqlConnection } from '@/services';
import { unlockConnection } from '@/storage/unlockConnection';

/** Real SQLCipher on disk, opened by the production sequence. */
export function createSqlCipherFile(filePath: string): DatabaseFile {
  return {
    open: async (keyHex) => {
      const connection = openConnection(filePath);
      await unlockConnection(connection, keyHex);
      return connection;
    },
    delete: async () => rmSync(filePath, { force: true }),
  };
}

function openConnection(filePath: string): SqlConnection {
  const database = new Database(filePath);

  async function runStatement(sql, parameters) {
    const statement = database.prepare(sql);
    try {
      return statement.all(parameters);
    } finally {
      statement.close();
    }
  }

  return {
    executeScript: async (sql) => database.exec(sql),
    execute: async (sql, parameters) => void (await runStatement(sql, parameters)),
    selectRows: runStatement,
    close: async () => database.close(),
  };
}
