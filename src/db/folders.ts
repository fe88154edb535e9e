import type { Folder } from '@/core/model';
import type { SqlReader, Transaction } from './database';
import { insertRows, updateRow } from './rows';

export interface FolderSummary extends Folder {
  scanCount: number;
}

export async function listFolders(reader: SqlReader): Promise<FolderSummary[]> {
  const folders = await reader.getAll<FolderSummary>(
    'SELECT *, (SELECT count(*) FROM scans WHERE folderId = folders.id) AS scanCount FROM folders',
  );
  return folders.sort((a, b) => a.name.localeCompare(b.name));
}

export function insertFolder(tx: Transaction, folder: Folder): Promise<void> {
  return insertRows(tx, 'folders', [folder]);
}

export async function updateFolderName(
  tx: Transaction,
  folderId: string,
  name: string,
): Promise<void> {
  await updateRow(tx, 'folders', folderId, { name });
}

export async function deleteFolderRow(tx: Transaction, folderId: string): Promise<void> {
  await tx.run('DELETE FROM folders WHERE id = ?', [folderId]);
}
