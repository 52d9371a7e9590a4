/** expo-sqlite's connection cache and deletion rules, over real SQLCipher. */
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Database } from '@signalapp/sqlcipher';
import { Platform } from 'react-native';

export function createExpoSqlite() {
  const defaultDatabaseDirectory = mkdtempSync(path.join(tmpdir(), 'doorlamp-'));
  const openConnections = new Set();

  async function openDatabaseAsync(name, options) {
    const [cachedConnection] = openConnections;
    if (cachedConnection && !options?.useNewConnection) return cachedConnection;

    const database = new Database(path.join(defaultDatabaseDirectory, name));
    const connection = {
      execAsync: async (sql) => database.exec(sql),
      runAsync: async (sql, parameters) => database.prepare(sql).run(parameters),
      getAllAsync: async (sql, parameters) => database.prepare(sql).all(parameters),
      closeAsync: async () => {
        database.close();
        openConnections.delete(connection);
      },
    };
    openConnections.add(connection);
    return connection;
  }

  async function deleteDatabaseAsync(name) {
    const filePath = path.join(defaultDatabaseDirectory, name);
    const label = Platform.OS === 'ios' ? filePath : `'${filePath}'`;
    if (openConnections.size > 0) {
      throw new Error(`Unable to delete database ${label} that is currently open.`);
    }
    if (!existsSync(filePath)) throw new Error(`Database ${label} not found`);
    rmSync(filePath);
  }

  return { defaultDatabaseDirectory, openDatabaseAsync, deleteDatabaseAsync };
}
