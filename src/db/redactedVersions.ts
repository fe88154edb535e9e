import type { RedactedPageFile, RedactedVersion } from '@/core/model';
import type { SqlReader, Transaction } from './database';
import { insertRows, updateRow, type StoredRow } from './rows';

export async function getRedactedVersion(
  reader: SqlReader,
  scanId: string,
): Promise<RedactedVersion | null> {
  const row = await reader.getFirst<StoredRow<RedactedVersion>>(
    'SELECT * FROM redacted_versions WHERE scanId = ?',
    [scanId],
  );
  return row && { ...row, manualTexts: JSON.parse(row.manualTexts) };
}

/** Stores `version` and makes the current redacted files of its scan part of it. */
export async function upsertRedactedVersion(
  tx: Transaction,
  version: RedactedVersion,
): Promise<void> {
  const { id, scanId, ...changes } = version;
  const isUpdated = await updateRow(tx, 'redacted_versions', id, changes);
  if (!isUpdated) await insertRows(tx, 'redacted_versions', [version]);
  await tx.run(
    'UPDATE redacted_pages SET versionId = ? WHERE pageId IN (SELECT id FROM pages WHERE scanId = ?)',
    [id, scanId],
  );
}

export async function deleteRedactedVersion(tx: Transaction, scanId: string): Promise<void> {
  await tx.run('DELETE FROM redacted_versions WHERE scanId = ?', [scanId]);
}

export function listRedactedFiles(reader: SqlReader, scanId: string): Promise<RedactedPageFile[]> {
  return reader.getAll(
    'SELECT redacted_pages.* FROM redacted_pages JOIN pages ON pages.id = pageId WHERE scanId = ?',
    [scanId],
  );
}

/** A file that replaces another keeps its `versionId`. */
export async function upsertRedactedFile(
  tx: Transaction,
  { pageId, path, sourceSignature }: Omit<RedactedPageFile, 'versionId'>,
): Promise<void> {
  await tx.run(
    `INSERT INTO redacted_pages (pageId, path, sourceSignature) VALUES (?, ?, ?)
     ON CONFLICT (pageId)
     DO UPDATE SET path = excluded.path, sourceSignature = excluded.sourceSignature`,
    [pageId, path, sourceSignature],
  );
}

export async function deleteRedactedFile(tx: Transaction, pageId: string): Promise<void> {
  await tx.run('DELETE FROM redacted_pages WHERE pageId = ?', [pageId]);
}
