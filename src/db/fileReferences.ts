import type { SqlReader, Transaction } from './database';

/** Paths whose last referencing row has been deleted or changed. */
export async function listReleasedPaths(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getAll<{ path: string }>(
    'SELECT path FROM files WHERE referenceCount = 0',
  );
  return rows.map((row) => row.path);
}

export async function deleteReleasedPaths(tx: Transaction): Promise<void> {
  await tx.run('DELETE FROM files WHERE referenceCount = 0');
}

export async function filterUnreferencedPaths(
  reader: SqlReader,
  paths: string[],
): Promise<string[]> {
  const rows = await reader.getAll<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT files.path FROM files)',
    [JSON.stringify(paths)],
  );
  return rows.map((row) => row.value);
}
