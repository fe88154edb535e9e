import type { TextBlock } from '@/core/model';
import { getPageText } from '@/core/recognition';
import {
  getHiddenBoxes,
  getVisibleTextBlocks,
  listCoveredPhrases,
  placeDetections,
} from '@/core/redaction';
import type { SqlReader } from '@/db/database';
import { listTextBlocks } from '@/db/recognition';
import type { RedactionPage } from './readScanRedaction';
import { getPageHiddenBoxes } from './redactedFiles';

export async function listVisibleTextBlocks(
  reader: SqlReader,
  page: RedactionPage,
): Promise<TextBlock[]> {
  // Text recognised after `page` was read may hold details that its detections do not cover.
  if (page.ocrStatus !== 'done') return [];
  return getVisibleTextBlocks(await listTextBlocks(reader, page.id), getPageHiddenBoxes(page));
}

/** The text of `pages`, separated by blank lines. A redacted page gives only its visible words. */
export async function getPagesText(
  reader: SqlReader,
  pages: readonly RedactionPage[],
  { isRedacted }: { isRedacted: boolean },
): Promise<string> {
  const texts = await Promise.all(
    pages.map(async (page) =>
      isRedacted ? getPageText(await listVisibleTextBlocks(reader, page)) : page.ocrText,
    ),
  );
  return texts.filter((text) => text !== '').join('\n\n');
}

/** The texts that the user hid on `pages` by tapping or drawing. */
export async function listManualTexts(
  reader: SqlReader,
  pages: readonly RedactionPage[],
): Promise<string[]> {
  const texts = new Set<string>();
  for (const { id, storedDetections, corners } of pages) {
    const manualDetections = storedDetections.filter(({ category }) => category === 'manual');
    const boxes = getHiddenBoxes(placeDetections(manualDetections, corners));
    if (boxes.length === 0) continue;
    for (const text of listCoveredPhrases(await listTextBlocks(reader, id), boxes)) texts.add(text);
  }
  return [...texts];
}
