import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from '@/services';

/**
 * iOS binds every number as REAL, and Android binds a whole number as INTEGER. INTEGER columns,
 * comparisons and LIMIT treat both alike, but a division by a parameter needs a CAST.
 */
export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    execute: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
