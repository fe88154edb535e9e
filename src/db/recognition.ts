import type { Page, PageRecognition, TextBlock } from '@/core/model';
import type { SqlReader, Transaction } from './database';
import { parsePageRow } from './pages';
import { insertRows, type StoredRow } from './rows';

/** Records what the stored detections of a recognised page account for. */
export interface DetectionState {
  pageId: string;
  /** Identifies the list of always-hidden words that the page was matched against. */
  hiddenWordsKey: string;
  /** Whether the page was searched together with the other pages of its scan. */
  crossChecked: boolean;
}

type PictureColumns = StoredRow<Pick<PageRecognition, 'faces' | 'barcodes'>>;

/** The latest scan comes first, so that it does not wait for an older, longer one. */
export async function listPendingPages(reader: SqlReader, limit: number): Promise<Page[]> {
  const rows = await reader.getAll<StoredRow<Page>>(
    `SELECT pages.* FROM pages JOIN scans ON scans.id = scanId WHERE ocrStatus = 'pending'
     ORDER BY scans.updatedAt DESC, scanId, "index" LIMIT ?`,
    [limit],
  );
  return rows.map(parsePageRow);
}

export async function hasPendingPages(reader: SqlReader, scanId: string): Promise<boolean> {
  const sql = "SELECT 1 FROM pages WHERE ocrStatus = 'pending' AND scanId = ? LIMIT 1";
  return (await reader.getFirst(sql, [scanId])) !== null;
}

/** Returns the number of attempts since the page's status was last set, this one included. */
export async function recordRecognitionAttempt(tx: Transaction, pageId: string): Promise<number> {
  await tx.run('INSERT INTO recognition_attempts VALUES (?)', [pageId]);
  return (await tx.getAll('SELECT 1 FROM recognition_attempts WHERE pageId = ?', [pageId])).length;
}

/** Does nothing when the page has since been recognised, edited or deleted. */
export async function markPageFailed(tx: Transaction, page: Page): Promise<void> {
  await tx.run(
    `UPDATE pages SET ocrStatus = 'failed'
     WHERE id = ? AND processedPath = ? AND ocrStatus = 'pending'`,
    [page.id, page.processedPath],
  );
}

export async function resetFailedPages(tx: Transaction, scanId: string): Promise<void> {
  await tx.run("UPDATE pages SET ocrStatus = 'pending' WHERE scanId = ? AND ocrStatus = 'failed'", [
    scanId,
  ]);
}

export async function listTextBlocks(reader: SqlReader, pageId: string): Promise<TextBlock[]> {
  const rows = await reader.getAll<StoredRow<TextBlock>>(
    'SELECT text, box, words, angle, confidence FROM text_blocks WHERE pageId = ? ORDER BY "index"',
    [pageId],
  );
  return rows.map((row) => ({ ...row, box: JSON.parse(row.box), words: JSON.parse(row.words) }));
}

/** A page that is not recognised yields empty lists. */
export async function getPageRecognition(
  reader: SqlReader,
  { id, width, height }: Page,
): Promise<PageRecognition> {
  const [textBlocks, pictures] = await Promise.all([
    listTextBlocks(reader, id),
    reader.getFirst<PictureColumns>(
      'SELECT faces, barcodes FROM page_recognitions WHERE pageId = ?',
      [id],
    ),
  ]);
  return {
    width,
    height,
    textBlocks,
    faces: pictures ? JSON.parse(pictures.faces) : [],
    barcodes: pictures ? JSON.parse(pictures.barcodes) : [],
  };
}

export async function insertPageRecognition(
  tx: Transaction,
  state: DetectionState,
  { textBlocks, faces, barcodes }: PageRecognition,
): Promise<void> {
  const { pageId } = state;
  await insertRows(tx, 'page_recognitions', [{ ...state, faces, barcodes }]);
  await insertRows(
    tx,
    'text_blocks',
    textBlocks.map(({ text, box, words, angle, confidence }, index) => {
      return { id: `${pageId}/${index}`, pageId, index, text, box, words, angle, confidence };
    }),
  );
}

export async function deletePageRecognition(tx: Transaction, pageId: string): Promise<void> {
  await tx.run('DELETE FROM page_recognitions WHERE pageId = ?', [pageId]);
  await tx.run('DELETE FROM text_blocks WHERE pageId = ?', [pageId]);
}

export async function listDetectionStates(
  reader: SqlReader,
  scanId: string,
): Promise<DetectionState[]> {
  const rows = await reader.getAll<StoredRow<DetectionState>>(
    `SELECT pageId, hiddenWordsKey, crossChecked
     FROM page_recognitions JOIN pages ON pages.id = pageId WHERE scanId = ?`,
    [scanId],
  );
  return rows.map((row) => ({ ...row, crossChecked: Boolean(row.crossChecked) }));
}

export async function updateDetectionState(tx: Transaction, state: DetectionState): Promise<void> {
  await tx.run(
    'UPDATE page_recognitions SET hiddenWordsKey = ?, crossChecked = ? WHERE pageId = ?',
    [state.hiddenWordsKey, Number(state.crossChecked), state.pageId],
  );
}
