import type { Draft, DraftPage } from '@/core/capture';
import type { SqlReader, Transaction } from './database';
import { parsePageImageColumns } from './pages';
import { insertRows, updateRow, type StoredRow } from './rows';

type DraftRow = StoredRow<Omit<Draft, 'pages'>>;

export interface DraftSummary extends Pick<Draft, 'id' | 'mode' | 'scanId' | 'createdAt'> {
  scanTitle: string | null;
  pageCount: number;
  previewPath: string;
}

const UNSAVED_DRAFTS_SQL = `
  SELECT drafts.id, drafts.mode, drafts.scanId, drafts.createdAt, scans.title AS scanTitle,
    (SELECT count(*) FROM draft_pages WHERE draftId = drafts.id)
      + (SELECT count(*) FROM draft_photos WHERE draftId = drafts.id AND replacedPageId IS NULL)
      AS pageCount,
    coalesce(
      (SELECT thumbnailPath FROM draft_pages WHERE draftId = drafts.id AND "index" = 0),
      (SELECT path FROM draft_photos WHERE draftId = drafts.id ORDER BY rowid)
    ) AS previewPath
  FROM drafts LEFT JOIN scans ON scans.id = drafts.scanId
  WHERE drafts.hasChanges AND previewPath IS NOT NULL`;

function parseDraftPageRow(row: StoredRow<DraftPage>): DraftPage {
  return {
    ...row,
    ...parsePageImageColumns(row),
    qualityIssues: JSON.parse(row.qualityIssues),
    hasChanges: Boolean(row.hasChanges),
  };
}

export async function getDraft(reader: SqlReader, draftId: string): Promise<Draft | null> {
  const row = await reader.getFirst<DraftRow>('SELECT * FROM drafts WHERE id = ?', [draftId]);
  if (!row) return null;
  const pageRows = await reader.getAll<StoredRow<DraftPage>>(
    'SELECT * FROM draft_pages WHERE draftId = ? ORDER BY "index"',
    [draftId],
  );
  return { ...row, hasChanges: Boolean(row.hasChanges), pages: pageRows.map(parseDraftPageRow) };
}

export async function findDraftIdOfScan(reader: SqlReader, scanId: string): Promise<string | null> {
  const row = await reader.getFirst<DraftRow>('SELECT * FROM drafts WHERE scanId = ?', [scanId]);
  return row && row.id;
}

/** Drafts that hold unsaved work, newest first. */
export function listUnsavedDrafts(reader: SqlReader): Promise<DraftSummary[]> {
  return reader.getAll(`${UNSAVED_DRAFTS_SQL} ORDER BY drafts.createdAt DESC`);
}

export async function insertDraft(tx: Transaction, { pages, ...row }: Draft): Promise<void> {
  await insertRows(tx, 'drafts', [row]);
  await insertDraftPages(tx, pages);
}

export async function markDraftChanged(tx: Transaction, draftId: string): Promise<void> {
  await updateRow(tx, 'drafts', draftId, { hasChanges: true });
}

export async function deleteDraft(tx: Transaction, draftId: string): Promise<void> {
  await tx.run('DELETE FROM drafts WHERE id = ?', [draftId]);
}

/** Deletes every draft that `listUnsavedDrafts` omits. */
export async function deleteUnusedDrafts(tx: Transaction): Promise<void> {
  await tx.run(`DELETE FROM drafts WHERE id NOT IN (SELECT id FROM (${UNSAVED_DRAFTS_SQL}))`);
}

export function insertDraftPages(tx: Transaction, pages: DraftPage[]): Promise<void> {
  return insertRows(tx, 'draft_pages', pages);
}

export async function updateDraftPage(
  tx: Transaction,
  pageId: string,
  changes: Partial<DraftPage>,
): Promise<void> {
  await updateRow(tx, 'draft_pages', pageId, changes);
}

/** Stores the order of `pages`, writing only the rows whose index differs. */
export async function updateDraftPageOrder(tx: Transaction, pages: DraftPage[]): Promise<void> {
  for (const [index, page] of pages.entries()) {
    if (page.index !== index) await updateDraftPage(tx, page.id, { index });
  }
}

export async function deleteDraftPage(tx: Transaction, pageId: string): Promise<void> {
  await tx.run('DELETE FROM draft_pages WHERE id = ?', [pageId]);
}

/** Deletes the saved pages of `scanId` that were removed from its draft. */
export async function deletePagesMissingFromDraft(tx: Transaction, scanId: string): Promise<void> {
  await tx.run('DELETE FROM pages WHERE scanId = ? AND id NOT IN (SELECT id FROM draft_pages)', [
    scanId,
  ]);
}
