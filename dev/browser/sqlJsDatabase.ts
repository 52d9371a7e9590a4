import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlConnection, SqlValue } from '@/services';

export async function openSqlJsDatabase(): Promise<SqlConnection> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new Database();

  function selectRows(sql: string, parameters: SqlValue[]): unknown[] {
    const { columns, values } = database.exec(sql, parameters)[0] ?? { columns: [], values: [] };
    return values.map((row) =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
  }

  // sql.js is synchronous. Calling it inside `then` turns its exceptions into rejections.
  const resolved = Promise.resolve();
  return {
    executeScript: (sql) => resolved.then(() => void database.exec(sql)),
    execute: (sql, parameters) => resolved.then(() => void database.run(sql, parameters)),
    selectRows: <Row>(sql: string, parameters: SqlValue[]) =>
      resolved.then(() => selectRows(sql, parameters) as Row[]),
    close: () => resolved.then(() => database.close()),
  };
}
