import type { Scan } from '@/core/model';
import type { SqlReader, Transaction } from './database';
import { THUMBNAIL_PATH_SQL } from './library';
import type { StoredRow } from './rows';

export interface UnfiledScan extends Scan {
  thumbnailPath: string;
  hasPendingPage: boolean;
}

export async function listUnfiledScans(reader: SqlReader): Promise<UnfiledScan[]> {
  const rows = await reader.getAll<StoredRow<UnfiledScan>>(
    `SELECT *, ${THUMBNAIL_PATH_SQL} AS thumbnailPath,
       EXISTS (SELECT 1 FROM pages WHERE scanId = scans.id AND ocrStatus = 'pending') AS hasPendingPage
     FROM scans WHERE folderId IS NULL ORDER BY createdAt DESC`,
  );
  return rows.map((row) => ({
    ...row,
    tags: JSON.parse(row.tags),
    hasPendingPage: Boolean(row.hasPendingPage),
  }));
}

export async function getFirstPageText(reader: SqlReader, scanId: string): Promise<string> {
  const row = await reader.getFirst<{ ocrText: string }>(
    `SELECT ocrText FROM pages WHERE scanId = ? AND ocrStatus = 'done' AND ocrText != ''
     ORDER BY "index" LIMIT 1`,
    [scanId],
  );
  return row?.ocrText ?? '';
}

/** `date` is a local day, as YYYY-MM-DD. */
export async function getOrganizeRunCount(reader: SqlReader, date: string): Promise<number> {
  const row = await reader.getFirst<{ count: number }>(
    'SELECT count FROM organize_usage WHERE date = ?',
    [date],
  );
  return row?.count ?? 0;
}

export async function incrementOrganizeRunCount(tx: Transaction, date: string): Promise<void> {
  await tx.run(
    'INSERT INTO organize_usage VALUES (?, 1) ON CONFLICT DO UPDATE SET count = count + 1',
    [date],
  );
}
