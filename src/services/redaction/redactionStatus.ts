import type { OcrStatus } from '@/core/model';
import { countDetections, listTouchedWords, placeDetections } from '@/core/redaction';
import type { SqlReader } from '@/db/database';
import { listTextBlocks } from '@/db/recognition';
import type { AppStorage } from '../storage';
import { requireScanRedaction } from './loadScanRedaction';
import type { RedactionPage, ScanRedaction } from './readScanRedaction';
import { getPageHiddenBoxes } from './redactedFiles';

export interface RedactionSummary {
  /** True once the user has applied a redaction, or when an always-hidden word was found. */
  hasRedaction: boolean;
  pendingPageCount: number;
  failedPageCount: number;
  /** Pages added or changed since the user applied the redaction. */
  unreviewedPageCount: number;
  hiddenDetailCount: number;
  unhiddenDetailCount: number;
}

interface RedactionStatus extends RedactionSummary {
  /** Every text that the redacted version hides, to be kept out of file names. */
  hiddenTexts: string[];
}

export function summarizeRedaction({ pages, version }: ScanRedaction): RedactionSummary {
  const countPages = (status: OcrStatus) =>
    pages.filter((page) => page.ocrStatus === status).length;
  const detections = pages.flatMap((page) => placeDetections(page.storedDetections, page.corners));
  const { totalCount, hiddenCount } = countDetections(detections);
  return {
    hasRedaction: version !== null || hiddenCount > 0,
    pendingPageCount: countPages('pending'),
    failedPageCount: countPages('failed'),
    unreviewedPageCount: version ? pages.filter((page) => !page.redactedFile?.versionId).length : 0,
    hiddenDetailCount: hiddenCount,
    unhiddenDetailCount: totalCount - hiddenCount,
  };
}

async function listHiddenTexts(reader: SqlReader, page: RedactionPage): Promise<string[]> {
  const hiddenDetections = page.storedDetections.filter(({ hidden }) => hidden);
  if (hiddenDetections.length === 0) return [];
  return [
    ...hiddenDetections.flatMap(({ matchedText }) => matchedText || []),
    ...listTouchedWords(await listTextBlocks(reader, page.id), getPageHiddenBoxes(page)),
  ];
}

export async function getRedactionStatus(
  storage: AppStorage,
  scanId: string,
): Promise<RedactionStatus> {
  const redaction = await requireScanRedaction(storage, scanId);
  const pageTexts = await Promise.all(
    redaction.pages.map((page) => listHiddenTexts(storage.database, page)),
  );
  const hiddenTexts = new Set([...pageTexts.flat(), ...(redaction.version?.manualTexts ?? [])]);
  return { ...summarizeRedaction(redaction), hiddenTexts: [...hiddenTexts] };
}
