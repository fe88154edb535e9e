import type { Scan } from '@/core/model';
import type { SqlReader, Transaction } from './database';
import { insertRows, updateRow, type StoredRow } from './rows';

export type ScanChanges = Partial<Pick<Scan, 'title' | 'folderId' | 'tags' | 'pageCount'>>;

export async function getScan(reader: SqlReader, scanId: string): Promise<Scan | null> {
  const row = await reader.getFirst<StoredRow<Scan>>('SELECT * FROM scans WHERE id = ?', [scanId]);
  return row && { ...row, tags: JSON.parse(row.tags) };
}

export function insertScan(tx: Transaction, scan: Scan): Promise<void> {
  return insertRows(tx, 'scans', [scan]);
}

export function updateScan(
  tx: Transaction,
  scanId: string,
  changes: ScanChanges,
): Promise<boolean> {
  return updateRow(tx, 'scans', scanId, { ...changes, updatedAt: new Date().toISOString() });
}

export async function deleteScanRows(tx: Transaction, scanIds: string[]): Promise<void> {
  await tx.run('DELETE FROM scans WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(scanIds),
  ]);
}
