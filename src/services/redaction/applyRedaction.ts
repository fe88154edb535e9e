import { randomUUID } from 'expo-crypto';
import type { Detection, RedactedVersion } from '@/core/model';
import { getDetectionsToStore, type RedactionEdits } from '@/core/redaction';
import type { TaskOptions } from '@/core/task';
import type { SqlReader } from '@/db/database';
import { listPageDetections, replacePageDetections } from '@/db/detections';
import { deleteRedactedVersion, upsertRedactedVersion } from '@/db/redactedVersions';
import { commitRows, withNewImages, type AppStorage } from '../storage';
import { requireScanRedaction } from './loadScanRedaction';
import type { RedactionPage, ScanRedaction } from './readScanRedaction';
import { queueRedactionTask, renderOutdatedFiles, storeRenderedFiles } from './redactedFiles';
import { listManualTexts } from './redactedText';

interface RedactionRequest {
  scanId: string;
  edits: RedactionEdits;
  /** The detections that the user had on screen. One that was stored since then gets hidden. */
  reviewedIds: ReadonlySet<string>;
}

function resolveDetections(
  pageId: string,
  storedDetections: Detection[],
  { edits, reviewedIds }: RedactionRequest,
): Detection[] {
  const detections = storedDetections.map((detection) =>
    reviewedIds.has(detection.id) ? detection : { ...detection, hidden: true },
  );
  return getDetectionsToStore(pageId, detections, edits, randomUUID);
}

/** A page that is not recognised yet may still turn out to have details. */
function mayHideAnything(page: RedactionPage): boolean {
  return page.ocrStatus !== 'done' || page.storedDetections.some(({ hidden }) => hidden);
}

async function buildVersion(
  reader: SqlReader,
  { scan, pages, version, style }: ScanRedaction,
): Promise<RedactedVersion | null> {
  if (!pages.some(mayHideAnything)) return null;
  // An unrecognised page may still contain a text that was hidden on the page it replaced.
  const isRecognized = pages.every(({ ocrStatus }) => ocrStatus === 'done');
  const earlierTexts = isRecognized ? [] : (version?.manualTexts ?? []);
  return {
    id: version?.id ?? randomUUID(),
    scanId: scan.id,
    createdAt: new Date().toISOString(),
    style,
    manualTexts: [...new Set([...earlierTexts, ...(await listManualTexts(reader, pages))])],
  };
}

async function renderAndStore(
  storage: AppStorage,
  request: RedactionRequest,
  options: TaskOptions,
): Promise<RedactedVersion | null> {
  const { style } = request.edits;
  const redaction = await requireScanRedaction(storage, request.scanId);
  const pages = redaction.pages.map((page) => ({
    ...page,
    storedDetections: resolveDetections(page.id, page.storedDetections, request),
  }));
  const version = await buildVersion(storage.database, { ...redaction, pages, style });

  await withNewImages(storage, async (writeImage) => {
    const files = await renderOutdatedFiles(storage, { pages, style, writeImage, ...options });
    await commitRows(storage, async (tx) => {
      for (const { id } of pages) {
        // Read again, because recognition may have stored detections during the render.
        const detections = resolveDetections(id, await listPageDetections(tx, id), request);
        await replacePageDetections(tx, id, detections);
      }
      await storeRenderedFiles(tx, files);
      if (version) await upsertRedactedVersion(tx, version);
      else await deleteRedactedVersion(tx, request.scanId);
    });
  });
  return version;
}

/**
 * Stores the user's edits and renders the redacted version, all or nothing. With nothing to hide,
 * the scan is left without a version and the result is null.
 */
export function applyRedaction(
  storage: AppStorage,
  request: RedactionRequest,
  options: TaskOptions = {},
): Promise<RedactedVersion | null> {
  return queueRedactionTask(() => renderAndStore(storage, request, options));
}
