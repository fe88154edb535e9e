import type { Detection } from '@/core/model';
import type { SqlReader, Transaction } from './database';
import { insertRows, type StoredRow } from './rows';

function parseDetectionRow(row: StoredRow<Detection>): Detection {
  return {
    ...row,
    box: JSON.parse(row.box),
    pageCorners: JSON.parse(row.pageCorners),
    hidden: Boolean(row.hidden),
    dismissed: Boolean(row.dismissed),
  };
}

export async function listPageDetections(reader: SqlReader, pageId: string): Promise<Detection[]> {
  const rows = await reader.getAll<StoredRow<Detection>>(
    'SELECT * FROM detections WHERE pageId = ? ORDER BY rowid',
    [pageId],
  );
  return rows.map(parseDetectionRow);
}

export async function listScanDetections(reader: SqlReader, scanId: string): Promise<Detection[]> {
  const rows = await reader.getAll<StoredRow<Detection>>(
    `SELECT detections.* FROM detections JOIN pages ON pages.id = pageId
     WHERE scanId = ? ORDER BY detections.rowid`,
    [scanId],
  );
  return rows.map(parseDetectionRow);
}

export async function replacePageDetections(
  tx: Transaction,
  pageId: string,
  detections: readonly Detection[],
): Promise<void> {
  await tx.run('DELETE FROM detections WHERE pageId = ?', [pageId]);
  await insertRows(tx, 'detections', detections);
}
