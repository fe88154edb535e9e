import sqlite from 'node-sqlite3-wasm';

/** Real SQLite behind expo-sqlite's asynchronous interface. */
export function openSqlConnection(filePath = ':memory:') {
  const database = new sqlite.Database(filePath);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async (sql, params) => database.all(sql, params),
    getFirstAsync: async (sql, params) => database.get(sql, params),
    closeAsync: async () => database.close(),
  };
}
