import type { SqlReader, Transaction } from './database';

// Triggers empty `files`. The others hold the subscription, its daily limit and the lock settings.
const TABLES_WITHOUT_USER_CONTENT = ['files', 'entitlement', 'organize_usage', 'settings'];

export async function listUserContentTables(reader: SqlReader): Promise<string[]> {
  const tables = await reader.getAll<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
  );
  return tables
    .map(({ name }) => name)
    .filter((name) => !TABLES_WITHOUT_USER_CONTENT.includes(name));
}

export async function deleteUserContentRows(tx: Transaction): Promise<void> {
  for (const table of await listUserContentTables(tx)) await tx.run(`DELETE FROM ${table}`);
}
