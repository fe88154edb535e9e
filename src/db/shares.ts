import type { ShareRecord } from '@/core/export';
import type { SqlReader, Transaction } from './database';
import { insertRows } from './rows';

/** Newest first. */
export function listShares(reader: SqlReader, scanId: string): Promise<ShareRecord[]> {
  return reader.getAll('SELECT * FROM shares WHERE scanId = ? ORDER BY sharedAt DESC', [scanId]);
}

export function insertShares(tx: Transaction, shares: ShareRecord[]): Promise<void> {
  return insertRows(tx, 'shares', shares);
}

export async function deleteShare(tx: Transaction, shareId: string): Promise<void> {
  await tx.run('DELETE FROM shares WHERE id = ?', [shareId]);
}
