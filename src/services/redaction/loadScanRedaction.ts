import pLimit from 'p-limit';
import { getPageRecognition, updateDetectionState } from '@/db/recognition';
import { getHiddenWordsKey } from '../hiddenWords';
import { commitRows, type AppStorage } from '../storage';
import { isPageUnchanged } from './isPageUnchanged';
import { readScanRedaction, type ScanRedaction } from './readScanRedaction';
import { storeDetails, type FoundDetails } from './storeDetails';

// Concurrent readers of an out-of-date scan would each repeat the same search.
const limit = pLimit(1);

function hasPendingPages({ pages }: ScanRedaction): boolean {
  return pages.some((page) => page.ocrStatus === 'pending');
}

/** Cross-checking waits for the last pending page, so that its cost is paid once for a scan. */
function hasOutdatedDetections(redaction: ScanRedaction): boolean {
  const hiddenWordsKey = getHiddenWordsKey(redaction.hiddenWords);
  const canCrossCheck = !hasPendingPages(redaction);
  return redaction.pages.some(
    ({ detectionState: state }) =>
      state && (state.hiddenWordsKey !== hiddenWordsKey || (canCrossCheck && !state.crossChecked)),
  );
}

async function refreshDetections(storage: AppStorage, redaction: ScanRedaction): Promise<void> {
  const { detectDetails, findHiddenWords } = await import('@/core/details');
  const pages = redaction.pages.filter((page) => page.detectionState);
  const recognitions = await Promise.all(
    pages.map((page) => getPageRecognition(storage.database, page)),
  );
  const found: FoundDetails[] = detectDetails(recognitions, redaction.scan).map(
    (suggestions, index) => ({
      suggestions,
      hiddenWordMatches: findHiddenWords(recognitions[index], redaction.hiddenWords),
    }),
  );

  const hiddenWordsKey = getHiddenWordsKey(redaction.hiddenWords);
  await commitRows(storage, async (tx) => {
    for (const [index, page] of pages.entries()) {
      if (!(await isPageUnchanged(tx, page))) continue;
      await storeDetails(tx, page, found[index]);
      await updateDetectionState(tx, { pageId: page.id, hiddenWordsKey, crossChecked: true });
    }
  });
}

/**
 * Reads a scan with detections that account for all of its recognised pages and for the current
 * always-hidden words. It writes only when they are out of date, so a second call commits nothing.
 */
export function loadScanRedaction(
  storage: AppStorage,
  scanId: string,
): Promise<ScanRedaction | null> {
  return limit(async () => {
    for (;;) {
      const redaction = await readScanRedaction(storage.database, scanId);
      if (!redaction || !hasOutdatedDetections(redaction)) return redaction;
      await refreshDetections(storage, redaction);
    }
  });
}

export async function requireScanRedaction(
  storage: AppStorage,
  scanId: string,
): Promise<ScanRedaction> {
  const redaction = await loadScanRedaction(storage, scanId);
  if (!redaction) throw new Error(`No scan has the id ${scanId}`);
  return redaction;
}
