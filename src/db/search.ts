import { buildIndexText, foldSearchText } from '@/core/search';
import type { SqlReader, Transaction } from './database';

/** An expression on a row of `scans`: a JSON array of its searchable texts, the title aside. */
export const SEARCHABLE_TEXTS_SQL = `(
  SELECT json_group_array(text) FROM (
    SELECT value AS text FROM json_each(scans.tags)
    UNION ALL SELECT value FROM card_contacts, json_each(userEdits) WHERE scanId = scans.id
    UNION ALL SELECT value FROM receipts, json_each(userEdits) WHERE scanId = scans.id
    UNION ALL SELECT concat_ws(' · ', nullif(reference, ''), nullif(purpose, ''), nullif(recipient, ''))
      FROM shares WHERE scanId = scans.id
    UNION ALL SELECT ocrText FROM pages WHERE scanId = scans.id AND ocrStatus = 'done'
  )
)`;

/** Call it in each transaction that changes a scan's title, tags, pages, fields or shares. */
export async function refreshSearchIndex(tx: Transaction, scanId: string): Promise<void> {
  const scan = await tx.getFirst<{ title: string; texts: string }>(
    `SELECT title, ${SEARCHABLE_TEXTS_SQL} AS texts FROM scans WHERE id = ?`,
    [scanId],
  );
  if (!scan) return;
  await tx.run('REPLACE INTO search_index (scanId, foldedTitle, foldedText) VALUES (?, ?, ?)', [
    scanId,
    foldSearchText(scan.title),
    buildIndexText([scan.title, ...JSON.parse(scan.texts)]),
  ]);
}

/** The number of scans with a page whose text is not searchable yet. */
export async function countPendingScans(reader: SqlReader): Promise<number> {
  const [{ count }] = await reader.getAll<{ count: number }>(
    "SELECT count(DISTINCT scanId) AS count FROM pages WHERE ocrStatus = 'pending'",
  );
  return count;
}
