import { throwIfAborted, UserFacingError } from '@/core/errors';
import {
  DEFAULT_QUALITY,
  LIMITED_QUALITIES,
  type ExportPlan,
  type ExportResult,
  type ImageQuality,
  type RenderedSheet,
} from '@/core/export';
import { getSum } from '@/core/math';
import { waitFor, type Progress, type TaskOptions } from '@/core/task';
import { messages } from '@/i18n';
import { getExportFontUri } from '@/platform/exportAssets';
import { loadSheetRenderer, SHEET_CONCURRENCY } from '@/platform/sheetRenderer';
import { packageSheets } from './packageSheets';

async function checkGlyphCoverage(text: string): Promise<void> {
  const renderer = await loadSheetRenderer();
  const characters = await renderer.findMissingGlyphs(text, await getExportFontUri());
  if (characters.length > 0) {
    throw new UserFacingError(messages.share.errors.missingGlyphs(characters));
  }
}

/** Returns null as soon as the images alone exceed the plan's size limit. */
async function renderSheets(
  { sheets, watermark, shareMark, maxByteCount }: ExportPlan,
  quality: ImageQuality,
  { signal, onProgress }: TaskOptions,
): Promise<RenderedSheet[] | null> {
  const renderer = await loadSheetRenderer();
  const fontUri = await getExportFontUri();
  const renderedSheets: RenderedSheet[] = [];
  for (let start = 0; start < sheets.length; start += SHEET_CONCURRENCY) {
    await waitFor(0, signal);
    const renders = sheets.slice(start, start + SHEET_CONCURRENCY).map(async (sheet) => ({
      ...sheet,
      jpegBytes: await renderer.renderSheet({ sheet, watermark, shareMark, quality }, fontUri),
    }));
    renderedSheets.push(...(await Promise.all(renders)));
    const byteCount = getSum(renderedSheets.map(({ jpegBytes }) => jpegBytes.length));
    if (maxByteCount !== null && byteCount > maxByteCount) return null;
    onProgress?.({ completed: renderedSheets.length, total: sheets.length });
  }
  return renderedSheets;
}

/**
 * Makes every file that leaves the app, and every preview of one. It has no access to storage, so
 * it can use only the images and words that are in `plan`.
 */
export async function createExport(
  plan: ExportPlan,
  { signal, onProgress }: TaskOptions = {},
): Promise<ExportResult> {
  if (plan.watermark) await checkGlyphCoverage(plan.watermark.text);

  // A lower quality starts again from the first sheet, but the reported progress never falls.
  let completed = 0;
  function reportProgress(progress: Progress) {
    completed = Math.max(completed, progress.completed);
    onProgress?.({ ...progress, completed });
  }

  const maxByteCount = plan.maxByteCount ?? Infinity;
  for (const quality of plan.maxByteCount === null ? [DEFAULT_QUALITY] : LIMITED_QUALITIES) {
    const sheets = await renderSheets(plan, quality, { signal, onProgress: reportProgress });
    if (!sheets) continue;
    const files = await packageSheets(sheets, plan, signal);
    throwIfAborted(signal);
    const byteCount = getSum(files.map(({ bytes }) => bytes.length));
    if (byteCount <= maxByteCount) return { sheets, files, byteCount };
  }
  throw new UserFacingError(messages.share.errors.sizeLimit(maxByteCount));
}
