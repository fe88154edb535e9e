import { rotateCorners } from '@/core/geometry';
import type { Page, RecognitionEngines } from '@/core/model';
import { getPageText } from '@/core/recognition';
import type { Transaction } from '@/db/database';
import { updatePage } from '@/db/pages';
import { insertPageRecognition } from '@/db/recognition';
import { refreshSearchIndex } from '@/db/search';
import { renderPage } from '../photos/rendering';
import { isPageUnchanged } from '../redaction/isPageUnchanged';
import { storeDetails } from '../redaction/storeDetails';
import { updateScanFields } from '../scanFields';
import { commitRows, withNewImages, type AppStorage, type WriteImage } from '../storage';
import { analyzePage, type PageAnalysis } from './analyzePage';
import { replacePageImage } from './replacePageImage';

async function renderUprightImage(
  storage: AppStorage,
  page: Page,
  { scan, quarterTurns }: PageAnalysis,
  writeImage: WriteImage,
) {
  const corners = rotateCorners(page.corners, quarterTurns);
  const originalUri = await storage.files.getUri(page.originalPath);
  const { image, thumbnail } = await renderPage(originalUri, { ...page, corners }, scan.mode);
  return {
    corners,
    width: image.width,
    height: image.height,
    processedPath: await writeImage(image.bytes),
    thumbnailPath: await writeImage(thumbnail.bytes),
  };
}

async function storeAnalysis(tx: Transaction, page: Page, analysis: PageAnalysis): Promise<void> {
  const { scan, recognition, hiddenWordsKey } = analysis;
  const state = { pageId: page.id, hiddenWordsKey, crossChecked: scan.pageCount === 1 };
  await insertPageRecognition(tx, state, recognition);
  await storeDetails(tx, page, analysis);
  await updatePage(tx, page.id, {
    ocrStatus: 'done',
    ocrText: getPageText(recognition.textBlocks),
  });
  await updateScanFields(tx, scan.id);
  await refreshSearchIndex(tx, scan.id);
}

/**
 * Recognises `page`, then stores its upright image, text and detections in the transaction that
 * marks it as done. The result is dropped when the page was edited or deleted in the meantime.
 */
export async function processPendingPage(
  storage: AppStorage,
  engines: RecognitionEngines,
  page: Page,
): Promise<void> {
  const analysis = await analyzePage(storage, engines, page);
  await withNewImages(storage, async (writeImage) => {
    const uprightImage =
      analysis.quarterTurns === 0
        ? null
        : await renderUprightImage(storage, page, analysis, writeImage);
    await commitRows(storage, async (tx) => {
      if (!(await isPageUnchanged(tx, page))) return;
      if (uprightImage) await replacePageImage(tx, page.id, uprightImage);
      await storeAnalysis(tx, { ...page, ...uprightImage }, analysis);
    });
  });
}
