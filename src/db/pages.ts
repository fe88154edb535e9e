import type { Page, PageImage } from '@/core/model';
import type { SqlReader, Transaction } from './database';
import { insertRows, updateRow, type StoredRow } from './rows';

/** Parses the columns of `PageImage` that SQLite stores in another type. */
export function parsePageImageColumns(
  row: StoredRow<PageImage>,
): Pick<PageImage, 'corners' | 'shadowRemoved' | 'orientationLocked'> {
  return {
    corners: JSON.parse(row.corners),
    shadowRemoved: Boolean(row.shadowRemoved),
    orientationLocked: Boolean(row.orientationLocked),
  };
}

export function parsePageRow(row: StoredRow<Page>): Page {
  return { ...row, ...parsePageImageColumns(row) };
}

export async function getPage(reader: SqlReader, pageId: string): Promise<Page | null> {
  const row = await reader.getFirst<StoredRow<Page>>('SELECT * FROM pages WHERE id = ?', [pageId]);
  return row && parsePageRow(row);
}

export async function listPages(reader: SqlReader, scanId: string): Promise<Page[]> {
  const rows = await reader.getAll<StoredRow<Page>>(
    'SELECT * FROM pages WHERE scanId = ? ORDER BY "index"',
    [scanId],
  );
  return rows.map(parsePageRow);
}

export function insertPages(tx: Transaction, pages: Page[]): Promise<void> {
  return insertRows(tx, 'pages', pages);
}

export function updatePage(
  tx: Transaction,
  pageId: string,
  changes: Partial<Page>,
): Promise<boolean> {
  return updateRow(tx, 'pages', pageId, changes);
}
