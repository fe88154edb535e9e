import { extractCardFields } from '@/core/cards';
import type { PageRecognition } from '@/core/model';
import { extractReceiptFields } from '@/core/receipts';
import type { SqlReader, Transaction } from '@/db/database';
import { listPages } from '@/db/pages';
import { getPageRecognition } from '@/db/recognition';
import { writeRecognizedFields } from '@/db/scanFields';
import { getScan } from '@/db/scans';

async function listRecognizedPages(reader: SqlReader, scanId: string): Promise<PageRecognition[]> {
  const pages = (await listPages(reader, scanId)).filter((page) => page.ocrStatus === 'done');
  return Promise.all(pages.map((page) => getPageRecognition(reader, page)));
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
