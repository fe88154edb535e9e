import type { Detail, PageRecognition } from '@/core/model';
import type { SqlReader } from '@/db/database';
import { getPageRecognition, updateDetectionState, type DetectionState } from '@/db/recognition';
import { getHiddenWordsKey } from '../hiddenWords';
import { commitRows, type AppStorage } from '../storage';
import { isPageUnchanged } from './isPageUnchanged';
import { loadDetailRules } from './loadDetailRules';
import type { RedactionPage, ScanRedaction } from './readScanRedaction';
import { runInSlices } from './runInSlices';
import { storeDetails, type FoundDetails } from './storeDetails';

interface PageUpdate {
  page: RedactionPage;
  found: FoundDetails;
  state: DetectionState;
}

/** Cross-checking waits for the last pending page, so that its cost is paid once for a scan. */
function needsCrossCheck({ pages }: ScanRedaction): boolean {
  return (
    pages.every((page) => page.ocrStatus !== 'pending') &&
    pages.some((page) => page.detectionState?.crossChecked === false)
  );
}

export function hasOutdatedDetections(redaction: ScanRedaction): boolean {
  const hiddenWordsKey = getHiddenWordsKey(redaction.hiddenWords);
  const hasOutdatedWords = redaction.pages.some(
    ({ detectionState }) => detectionState && detectionState.hiddenWordsKey !== hiddenWordsKey,
  );
  return hasOutdatedWords || needsCrossCheck(redaction);
}

/** Searches the pages together, so that a value known from one page is found on all of them. */
async function crossCheckPages(
  reader: SqlReader,
  { scan, pages }: ScanRedaction,
): Promise<Detail[][]> {
  const { detectDetailsInSteps } = await loadDetailRules();
  const recognitions: PageRecognition[] = [];
  for (const page of pages) recognitions.push(await getPageRecognition(reader, page));
  return runInSlices(detectDetailsInSteps(recognitions, scan));
}

export async function refreshDetections(
  storage: AppStorage,
  redaction: ScanRedaction,
): Promise<void> {
  const { pages, hiddenWords } = redaction;
  const { findHiddenWords } = await loadDetailRules();
  const suggestionsByPage = needsCrossCheck(redaction)
    ? await crossCheckPages(storage.database, redaction)
    : null;

  const updates: PageUpdate[] = [];
  for (const [index, page] of pages.entries()) {
    if (!page.detectionState) continue;
    const recognition = await getPageRecognition(storage.database, page);
    updates.push({
      page,
      found: {
        suggestions: suggestionsByPage?.[index] ?? [],
        hiddenWordMatches: findHiddenWords(recognition, hiddenWords),
      },
      state: {
        pageId: page.id,
        hiddenWordsKey: getHiddenWordsKey(hiddenWords),
        crossChecked: page.detectionState.crossChecked || suggestionsByPage !== null,
      },
    });
  }

  await commitRows(storage, async (tx) => {
    for (const { page, found, state } of updates) {
      if (!(await isPageUnchanged(tx, page))) continue;
      await storeDetails(tx, page, found);
      await updateDetectionState(tx, state);
    }
  });
}
