import type { RedactedPageFile, RedactedVersion } from '@/core/model';
import type { SqlReader, Transaction } from './database';

export function getRedactedVersion(
  reader: SqlReader,
  scanId: string,
): Promise<RedactedVersion | null> {
  return reader.getFirst('SELECT * FROM redacted_versions WHERE scanId = ?', [scanId]);
}

/** Stores `version` and makes the current redacted files of its scan part of it. */
export async function upsertRedactedVersion(
  tx: Transaction,
  { id, scanId, createdAt, style }: RedactedVersion,
): Promise<void> {
  await tx.run(
    `INSERT INTO redacted_versions (id, scanId, createdAt, style) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET createdAt = excluded.createdAt, style = excluded.style`,
    [id, scanId, createdAt, style],
  );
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
