import type { ReceiptFields } from '@/core/model';
import { writeEditedFields } from '@/db/scanFields';
import { refreshSearchIndex } from '@/db/search';
import { commitRows, type AppStorage } from './storage';
import { createOptionalTextSchema } from './textSchemas';

const MAX_RECEIPT_FIELD_LENGTH = 100;

export const receiptFieldSchema = createOptionalTextSchema(MAX_RECEIPT_FIELD_LENGTH);

export function editReceiptFields(
  storage: AppStorage,
  scanId: string,
  edits: Partial<ReceiptFields>,
): Promise<void> {
  return commitRows(storage, async (tx) => {
    await writeEditedFields(tx, 'receipts', scanId, edits);
    await refreshSearchIndex(tx, scanId);
  });
}
