import type {
  Detection,
  HiddenWord,
  Page,
  RedactedPageFile,
  RedactedVersion,
  RedactionStyle,
  Scan,
} from '@/core/model';
import type { Database } from '@/db/database';
import { listScanDetections } from '@/db/detections';
import { listHiddenWords } from '@/db/hiddenWords';
import { listPages } from '@/db/pages';
import { listDetectionStates, type DetectionState } from '@/db/recognition';
import { getRedactedVersion, listRedactedFiles } from '@/db/redactedVersions';
import { getScan } from '@/db/scans';

export interface RedactionPage extends Page {
  /** `placeDetections` gives their positions on the page's current crop. */
  storedDetections: Detection[];
  /** Null until the page is recognised. */
  detectionState: DetectionState | null;
  /** May be out of date; `prepareRedactedPages` returns current files. */
  redactedFile: RedactedPageFile | null;
}

export interface ScanRedaction {
  scan: Scan;
  pages: RedactionPage[];
  version: RedactedVersion | null;
  style: RedactionStyle;
  hiddenWords: HiddenWord[];
}

function groupByPageId<Row extends { pageId: string }>(rows: Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.pageId) ?? [];
    group.push(row);
    groups.set(row.pageId, group);
  }
  return groups;
}

/** Returns null when the scan does not exist. */
export async function readScanRedaction(
  database: Database,
  scanId: string,
): Promise<ScanRedaction | null> {
  // The queries are queued together, so no transaction can commit between them.
  const [scan, pages, detections, states, files, version, hiddenWords] = await Promise.all([
    getScan(database, scanId),
    listPages(database, scanId),
    listScanDetections(database, scanId).then(groupByPageId),
    listDetectionStates(database, scanId).then(groupByPageId),
    listRedactedFiles(database, scanId).then(groupByPageId),
    getRedactedVersion(database, scanId),
    listHiddenWords(database),
  ]);
  if (!scan) return null;
  return {
    scan,
    pages: pages.map((page) => ({
      ...page,
      storedDetections: detections.get(page.id) ?? [],
      detectionState: states.get(page.id)?.[0] ?? null,
      redactedFile: files.get(page.id)?.[0] ?? null,
    })),
    version,
    style: version?.style ?? 'solid',
    hiddenWords,
  };
}
