import { getPageText } from '@/core/recognition';
import { updatePage } from '@/db/pages';
import { deletePageRecognition, insertPageRecognition } from '@/db/recognition';
import { refreshSearchIndex } from '@/db/search';
import { updateScanFields } from '@/services/scanFields';
import { commitRows } from '@/services/storage';
import { createRecognizedPage } from './recognizedPage';
import { seedScan } from './seedScan';

/** Like `seedScan`, and the scan can be found by search. */
export async function seedIndexedScan(storage, overrides) {
  const seeded = await seedScan(storage, overrides);
  await commitRows(storage, (tx) => refreshSearchIndex(tx, seeded.scan.id));
  return seeded;
}

/** Stores `lines` as the result of recognising `page`, and extracts its scan's fields. */
export function storeRecognizedLines(storage, page, lines) {
  const recognition = createRecognizedPage(lines);
  return commitRows(storage, async (tx) => {
    await deletePageRecognition(tx, page.id);
    await insertPageRecognition(
      tx,
      { pageId: page.id, hiddenWordsKey: '', crossChecked: true },
      recognition,
    );
    await updatePage(tx, page.id, {
      ocrStatus: 'done',
      ocrText: getPageText(recognition.textBlocks),
    });
    await updateScanFields(tx, page.scanId);
  });
}
