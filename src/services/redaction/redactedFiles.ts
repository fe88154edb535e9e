import pLimit from 'p-limit';
import { throwIfAborted } from '@/core/errors';
import type { Box } from '@/core/geometry';
import type { RedactionStyle } from '@/core/model';
import { getHiddenBoxes, getPixelBoxes, placeDetections } from '@/core/redaction';
import type { TaskOptions } from '@/core/task';
import type { Transaction } from '@/db/database';
import { upsertRedactedFile } from '@/db/redactedVersions';
import { loadSkiaModule } from '@/platform/loadSkiaModule';
import type { AppStorage, WriteImage } from '../storage';
import { isPageUnchanged } from './isPageUnchanged';
import type { RedactionPage } from './readScanRedaction';

interface RenderRequest extends TaskOptions {
  pages: RedactionPage[];
  style: RedactionStyle;
  writeImage: WriteImage;
}

interface RenderedFile {
  page: RedactionPage;
  path: string;
  sourceSignature: string;
}

/** Of two concurrent renders of a page, the second would delete the file that the first returned. */
export const queueRedactionTask = pLimit(1);

export function getPageHiddenBoxes(page: RedactionPage): Box[] {
  return getHiddenBoxes(placeDetections(page.storedDetections, page.corners));
}

/** Equal signatures give equal redacted pixels. */
export function getSourceSignature(page: RedactionPage, style: RedactionStyle): string {
  const boxes = getPixelBoxes(getPageHiddenBoxes(page), page);
  const boxKeys = boxes.map(({ x, y, w, h }) => [x, y, w, h].join()).sort();
  return [page.processedPath, style, ...boxKeys].join(' ');
}

/** Null when the page has no redacted file, or one that is out of date. */
export function getCurrentRedactedPath(page: RedactionPage, style: RedactionStyle): string | null {
  const file = page.redactedFile;
  return file?.sourceSignature === getSourceSignature(page, style) ? file.path : null;
}

async function renderPageFile(
  storage: AppStorage,
  page: RedactionPage,
  { style, writeImage }: RenderRequest,
): Promise<string> {
  const boxes = getPageHiddenBoxes(page);
  if (boxes.length === 0) return page.processedPath;
  const { renderRedaction } = await loadSkiaModule(() => import('@/imaging/renderRedaction'));
  const uri = await storage.files.getUri(page.processedPath);
  return writeImage((await renderRedaction(uri, boxes, style)).bytes);
}

/** Renders those of `request.pages` that have no current redacted file. */
export async function renderOutdatedFiles(
  storage: AppStorage,
  request: RenderRequest,
): Promise<RenderedFile[]> {
  const { style, signal, onProgress } = request;
  const pages = request.pages.filter((page) => getCurrentRedactedPath(page, style) === null);
  const files: RenderedFile[] = [];
  for (const page of pages) {
    throwIfAborted(signal);
    const path = await renderPageFile(storage, page, request);
    files.push({ page, path, sourceSignature: getSourceSignature(page, style) });
    onProgress?.({ completed: files.length, total: pages.length });
  }
  throwIfAborted(signal);
  return files;
}

export async function storeRenderedFiles(tx: Transaction, files: RenderedFile[]): Promise<void> {
  for (const { page, ...file } of files) {
    if (await isPageUnchanged(tx, page)) await upsertRedactedFile(tx, { pageId: page.id, ...file });
  }
}
