import type { Page, TextBlock } from '@/core/model';
import type { TaskOptions } from '@/core/task';
import { commitRows, withNewImages, type AppStorage } from '../storage';
import { requireScanRedaction } from './loadScanRedaction';
import type { RedactionPage } from './readScanRedaction';
import {
  getCurrentRedactedPath,
  queueRedactionTask,
  renderOutdatedFiles,
  storeRenderedFiles,
} from './redactedFiles';
import { listVisibleTextBlocks } from './redactedText';

/** A page with nothing but its redacted pixels and its visible words. */
interface RedactedPage extends Pick<Page, 'id' | 'width' | 'height' | 'side'> {
  path: string;
  textBlocks: TextBlock[];
}

interface PrepareOptions extends TaskOptions {
  /** Limits the work and the result to these pages. */
  pageIds?: readonly string[];
}

/** Repeats until the files are current, because recognition can add a box during a render. */
async function refreshRedactedFiles(
  storage: AppStorage,
  scanId: string,
  { pageIds, ...taskOptions }: PrepareOptions,
): Promise<{ page: RedactionPage; path: string }[]> {
  for (;;) {
    const { pages: scanPages, style } = await requireScanRedaction(storage, scanId);
    const pages = scanPages.filter((page) => !pageIds || pageIds.includes(page.id));
    const currentFiles = pages.flatMap((page) => {
      const path = getCurrentRedactedPath(page, style);
      return path ? { page, path } : [];
    });
    if (currentFiles.length === pages.length) return currentFiles;

    await withNewImages(storage, async (writeImage) => {
      const files = await renderOutdatedFiles(storage, {
        pages,
        style,
        writeImage,
        ...taskOptions,
      });
      await commitRows(storage, (tx) => storeRenderedFiles(tx, files));
    });
  }
}

/** The redacted version of a scan. Pages that are missing or out of date are rendered first. */
export async function prepareRedactedPages(
  storage: AppStorage,
  scanId: string,
  options: PrepareOptions = {},
): Promise<RedactedPage[]> {
  const files = await queueRedactionTask(() => refreshRedactedFiles(storage, scanId, options));
  return Promise.all(
    files.map(async ({ page, path }) => {
      const { id, width, height, side } = page;
      const textBlocks = await listVisibleTextBlocks(storage.database, page);
      return { id, width, height, side, path, textBlocks };
    }),
  );
}
