import { Mutex } from 'async-mutex';

import type { SqlConnection } from '@/services';

/** What a query needs: the database itself or an open transaction. */
export type SqlExecutor = Omit<SqlConnection, 'close'>;

export interface Database extends SqlConnection {
  /** `operation` must use `transaction`: a call on the database would wait for it to end. */
  runTransaction: <Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ) => Promise<Result>;
}

/** Serialises access, so that no statement joins or rolls back another caller's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return {
    executeScript: (sql) => mutex.runExclusive(() => connection.executeScript(sql)),
    execute: (sql, parameters) => mutex.runExclusive(() => connection.execute(sql, parameters)),
    selectRows: (sql, parameters) =>
      mutex.runExclusive(() => connection.selectRows(sql, parameters)),
    close: () => mutex.runExclusive(() => connection.close()),
    runTransaction: (operation) => mutex.runExclusive(() => runTransaction(connection, operation)),
  };
}

async function runTransaction<Result>(
  connection: SqlConnection,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}
