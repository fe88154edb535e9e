import type { SqlReader, Transaction } from './database';
import { insertRows } from './rows';

/** A camera photo that is stored but has not been made into a page yet. */
export interface DraftPhotoRow {
  pageId: string;
  draftId: string;
  path: string;
  name: string;
  replacedPageId: string | null;
}

export function listDraftPhotos(reader: SqlReader, draftId: string): Promise<DraftPhotoRow[]> {
  return reader.getAll('SELECT * FROM draft_photos WHERE draftId = ? ORDER BY rowid', [draftId]);
}

export function insertDraftPhoto(tx: Transaction, row: DraftPhotoRow): Promise<void> {
  return insertRows(tx, 'draft_photos', [row]);
}

export async function deleteDraftPhoto(tx: Transaction, pageId: string): Promise<void> {
  await tx.run('DELETE FROM draft_photos WHERE pageId = ?', [pageId]);
}
