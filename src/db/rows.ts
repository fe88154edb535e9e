import type { SqlValue, Transaction } from './database';

/** `Entity` as SQLite returns it: booleans are 0 or 1, arrays and objects are JSON. */
export type StoredRow<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean
    ? number
    : Entity[Key] extends object
      ? string
      : Entity[Key];
};

// Keeps each statement far below SQLite's limit of 32,766 parameters.
const INSERT_BATCH_SIZE = 200;

function serializeValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

/** Inserts objects whose property names are the column names of `table`. */
export async function insertRows<Row extends object>(
  tx: Transaction,
  table: string,
  rows: readonly Row[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    const batch = rows.slice(start, start + INSERT_BATCH_SIZE);
    const columns = Object.keys(batch[0]) as (keyof Row & string)[];
    const placeholders = `(${columns.map(() => '?').join(', ')})`;
    await tx.run(
      `INSERT INTO ${table} (${columns.map(quoteIdentifier).join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => columns.map((column) => serializeValue(row[column]))),
    );
  }
}

/** Sets the defined properties of `changes`. Returns false when no row has that `id`. */
export async function updateRow(
  tx: Transaction,
  table: string,
  id: string,
  changes: object,
): Promise<boolean> {
  const entries = Object.entries(changes).filter(([, value]) => value !== undefined);
  const assignments = entries.map(([column]) => `${quoteIdentifier(column)} = ?`).join(', ');
  const values = entries.map(([, value]) => serializeValue(value));
  return (await tx.run(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...values, id])) > 0;
}
