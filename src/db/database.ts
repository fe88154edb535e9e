import pLimit from 'p-limit';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface SqlReader {
  getAll<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends SqlReader {
  /** Runs one statement and returns the number of changed rows. */
  run(sql: string, params?: SqlValue[]): Promise<number>;
  runScript(sql: string): Promise<void>;
}

export interface Database extends SqlReader {
  /** `task` must query through `tx`: other queries wait until the transaction ends. */
  runTransaction<Result>(task: (tx: Transaction) => Promise<Result>): Promise<Result>;
  addCommitListener(listener: () => void): void;
}

// secure_delete zeroes freed pages. A rollback journal, unlike a WAL, is removed on each commit.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA recursive_triggers = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = DELETE;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32768;
`;

export async function createDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execAsync(CONNECTION_PRAGMAS);
  // There is one connection, so a concurrent query would otherwise join the open transaction.
  const enqueue = pLimit(1);
  const commitListeners: (() => void)[] = [];

  const tx: Transaction = {
    getAll: (sql, params = []) => connection.getAllAsync(sql, params),
    getFirst: async <Row>(sql: string, params: SqlValue[] = []) =>
      (await connection.getAllAsync<Row>(sql, params))[0] ?? null,
    run: async (sql, params = []) => (await connection.runAsync(sql, params)).changes,
    runScript: (sql) => connection.execAsync(sql),
  };

  async function runExclusively<Result>(task: (tx: Transaction) => Promise<Result>) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await task(tx);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back, as it does after SQLITE_FULL.
      await connection.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    getAll: (sql, params) => enqueue(() => tx.getAll(sql, params)),
    getFirst: (sql, params) => enqueue(() => tx.getFirst(sql, params)),
    async runTransaction(task) {
      const result = await enqueue(() => runExclusively(task));
      commitListeners.forEach((listener) => listener());
      return result;
    },
    addCommitListener(listener) {
      commitListeners.push(listener);
    },
  };
}
