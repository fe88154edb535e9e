import type { ExportPage, ScanVersion } from '@/core/export';
import type { OcrStatus, Page, Scan } from '@/core/model';
import type { TaskOptions } from '@/core/task';
import { listHiddenWords } from '@/db/hiddenWords';
import { listPages } from '@/db/pages';
import { listTextBlocks } from '@/db/recognition';
import { getScan } from '@/db/scans';
import { getRedactionStatus, prepareRedactedPages } from '../redaction';
import type { AppStorage } from '../storage';

export interface PageSelection {
  /** `redacted` hides all that should be hidden; a scan with nothing to hide goes as it is. */
  version: ScanVersion;
  excludedPageIds: string[];
}

interface ScanContent {
  version: ScanVersion;
  pages: ExportPage[];
  /** The texts that must stay out of the file's name. */
  hiddenTexts: string[];
  /** Whether recognition can find more to hide. */
  dependsOnRecognition: boolean;
}

export interface ExportScan extends Pick<Scan, 'id' | 'mode' | 'title'>, ScanContent {
  /** Includes excluded pages, because a detail found on one page is then hidden on all. */
  pendingPageCount: number;
  failedPageCount: number;
}

function countPages(pages: Page[], status: OcrStatus): number {
  return pages.filter(({ ocrStatus }) => ocrStatus === status).length;
}

async function loadOriginalContent(
  { database, files }: AppStorage,
  selectedPages: Page[],
): Promise<ScanContent> {
  const pages = await Promise.all(
    selectedPages.map(async ({ id, width, height, processedPath, ocrStatus }) => ({
      width,
      height,
      uri: await files.getUri(processedPath),
      textBlocks: ocrStatus === 'done' ? await listTextBlocks(database, id) : [],
    })),
  );
  return { version: 'original', pages, hiddenTexts: [], dependsOnRecognition: false };
}

async function loadRedactedContent(
  storage: AppStorage,
  scanId: string,
  selectedPages: Page[],
  options: TaskOptions,
): Promise<ScanContent> {
  const pageIds = selectedPages.map(({ id }) => id);
  const redactedPages = await prepareRedactedPages(storage, scanId, { ...options, pageIds });
  const pages = await Promise.all(
    redactedPages.map(async ({ width, height, path, textBlocks }) => ({
      width,
      height,
      uri: await storage.files.getUri(path),
      textBlocks,
    })),
  );
  const { hasRedaction, hiddenTexts } = await getRedactionStatus(storage, scanId);
  const hiddenWords = await listHiddenWords(storage.database);
  return {
    version: hasRedaction ? 'redacted' : 'original',
    pages,
    hiddenTexts: [...hiddenTexts, ...hiddenWords.map(({ text }) => text)],
    dependsOnRecognition: hasRedaction || hiddenWords.length > 0,
  };
}

/** Returns null when the scan does not exist or none of its pages is selected. */
export async function loadExportScan(
  storage: AppStorage,
  scanId: string,
  { version, excludedPageIds }: PageSelection,
  options: TaskOptions,
): Promise<ExportScan | null> {
  const scan = await getScan(storage.database, scanId);
  // Read before the pixels, so that a page recognised in between still counts as pending.
  const pages = await listPages(storage.database, scanId);
  const selectedPages = pages.filter(({ id }) => !excludedPageIds.includes(id));
  if (!scan || selectedPages.length === 0) return null;
  const content =
    version === 'original'
      ? await loadOriginalContent(storage, selectedPages)
      : await loadRedactedContent(storage, scanId, selectedPages, options);
  return {
    id: scan.id,
    mode: scan.mode,
    title: scan.title,
    pendingPageCount: countPages(pages, 'pending'),
    failedPageCount: countPages(selectedPages, 'failed'),
    ...content,
  };
}
