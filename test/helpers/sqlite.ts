import sqlite from 'node-sqlite3-wasm';
import type { SqlValue } from '@/db/database';

/** Real SQLite behind expo-sqlite's asynchronous interface. */
export function openSqlConnection(filePath = ':memory:') {
  const database = new sqlite.Database(filePath);
  return {
    execAsync: async (sql: string) => database.exec(sql),
    runAsync: async (sql: string, params: SqlValue[]) => database.run(sql, params),
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) => database.all(sql, params) as Row[],
    closeAsync: async () => database.close(),
  };
}
