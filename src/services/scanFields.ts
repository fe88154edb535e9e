import { extractCardFields } from '@/core/cards';
import type { PageRecognition, TextBlock } from '@/core/model';
import { extractReceiptFields } from '@/core/receipts';
import type { SqlReader, Transaction } from '@/db/database';
import { listPages } from '@/db/pages';
import type { StoredRow } from '@/db/rows';
import { writeRecognizedFields } from '@/db/scanFields';
import { getScan } from '@/db/scans';

async function listTextBlocks(reader: SqlReader, pageId: string): Promise<TextBlock[]> {
  const rows = await reader.getAll<StoredRow<TextBlock>>(
    'SELECT * FROM text_blocks WHERE pageId = ? ORDER BY "index"',
    [pageId],
  );
  return rows.map((row) => ({ ...row, box: JSON.parse(row.box), words: JSON.parse(row.words) }));
}

async function listRecognizedPages(reader: SqlReader, scanId: string): Promise<PageRecognition[]> {
  const recognitions: PageRecognition[] = [];
  for (const { id, width, height, ocrStatus } of await listPages(reader, scanId)) {
    if (ocrStatus !== 'done') continue;
    const textBlocks = await listTextBlocks(reader, id);
    recognitions.push({ width, height, textBlocks, faces: [], barcodes: [] });
  }
  return recognitions;
}

/** Extracts a card's or a receipt's fields from its recognised pages. User edits are kept. */
export async function updateScanFields(tx: Transaction, scanId: string): Promise<void> {
  const scan = await getScan(tx, scanId);
  if (scan?.mode === 'card') {
    const [page] = await listRecognizedPages(tx, scanId);
    if (page) await writeRecognizedFields(tx, 'card_contacts', scanId, extractCardFields(page));
  } else if (scan?.mode === 'receipt') {
    const pages = await listRecognizedPages(tx, scanId);
    await writeRecognizedFields(tx, 'receipts', scanId, extractReceiptFields(pages));
  }
}
