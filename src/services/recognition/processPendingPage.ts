import { rotateCorners, type QuarterTurns } from '@/core/geometry';
import type { Page, PageRecognition, RecognitionEngines, Scan } from '@/core/model';
import { getPageText } from '@/core/recognition';
import type { Transaction } from '@/db/database';
import { listHiddenWords } from '@/db/hiddenWords';
import { updatePage } from '@/db/pages';
import { insertPageRecognition } from '@/db/recognition';
import { getScan } from '@/db/scans';
import { refreshSearchIndex } from '@/db/search';
import { getHiddenWordsKey } from '../hiddenWords';
import { renderPage } from '../photos/rendering';
import { isPageUnchanged } from '../redaction/isPageUnchanged';
import { storeDetails, type FoundDetails } from '../redaction/storeDetails';
import { updateScanFields } from '../scanFields';
import { commitRows, withNewImages, type AppStorage, type WriteImage } from '../storage';
import { recognizePage } from './recognizePage';
import { replacePageImage } from './replacePageImage';

interface PageAnalysis extends FoundDetails {
  scan: Scan;
  quarterTurns: QuarterTurns;
  recognition: PageRecognition;
  hiddenWordsKey: string;
}

async function analyzePage(
  storage: AppStorage,
  engines: RecognitionEngines,
  page: Page,
): Promise<PageAnalysis> {
  const scan = await getScan(storage.database, page.scanId);
  if (!scan) throw new Error(`No scan has the id ${page.scanId}`);
  const { width, height, processedPath, orientationLocked } = page;
  const image = { width, height, uri: await storage.files.getUri(processedPath) };
  const [{ quarterTurns, recognition }, { detectDetails, findHiddenWords }] = await Promise.all([
    recognizePage(engines, image, { mode: scan.mode, allowRotation: !orientationLocked }),
    // The rules and their vocabularies are large, so they are not loaded at launch.
    import('@/core/details'),
  ]);
  const hiddenWords = await listHiddenWords(storage.database);
  return {
    scan,
    quarterTurns,
    recognition,
    suggestions: detectDetails([recognition], scan)[0],
    hiddenWordMatches: findHiddenWords(recognition, hiddenWords),
    hiddenWordsKey: getHiddenWordsKey(hiddenWords),
  };
}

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
