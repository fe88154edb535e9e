import type { QuarterTurns } from '@/core/geometry';
import type { Detail, Page, PageRecognition, RecognitionEngines, Scan } from '@/core/model';
import type { SqlReader } from '@/db/database';
import { listHiddenWords } from '@/db/hiddenWords';
import { getRedactedVersion } from '@/db/redactedVersions';
import { getScan } from '@/db/scans';
import { getHiddenWordsKey } from '../hiddenWords';
import { loadDetailRules } from '../redaction/loadDetailRules';
import type { FoundDetails } from '../redaction/storeDetails';
import type { AppStorage } from '../storage';
import { recognizePage } from './recognizePage';

export interface PageAnalysis extends FoundDetails {
  scan: Scan;
  quarterTurns: QuarterTurns;
  recognition: PageRecognition;
  hiddenWordsKey: string;
}

/** Finds on a new page the texts that the user hid by hand in the scan's redacted version. */
async function findManualTexts(
  reader: SqlReader,
  scanId: string,
  recognition: PageRecognition,
): Promise<Detail[]> {
  const { findHiddenWords } = await loadDetailRules();
  const texts = (await getRedactedVersion(reader, scanId))?.manualTexts ?? [];
  const words = texts.map((text) => ({ id: text, text, caseSensitive: false }));
  return findHiddenWords(recognition, words).map((detail) => ({ ...detail, category: 'manual' }));
}

/** Recognises `page` and finds its details, without the scan's other pages. It writes nothing. */
export async function analyzePage(
  { database, files }: AppStorage,
  engines: RecognitionEngines,
  page: Page,
): Promise<PageAnalysis> {
  const scan = await getScan(database, page.scanId);
  if (!scan) throw new Error(`No scan has the id ${page.scanId}`);
  const image = {
    width: page.width,
    height: page.height,
    uri: await files.getUri(page.processedPath),
  };
  const [{ quarterTurns, recognition }, { detectDetails, findHiddenWords }] = await Promise.all([
    recognizePage(engines, image, { mode: scan.mode, allowRotation: !page.orientationLocked }),
    loadDetailRules(),
  ]);

  const [details] = detectDetails([recognition], scan);
  const manualTextMatches = await findManualTexts(database, scan.id, recognition);
  const hiddenWords = await listHiddenWords(database);
  return {
    scan,
    quarterTurns,
    recognition,
    suggestions: [...details, ...manualTextMatches],
    hiddenWordMatches: findHiddenWords(recognition, hiddenWords),
    hiddenWordsKey: getHiddenWordsKey(hiddenWords),
  };
}
