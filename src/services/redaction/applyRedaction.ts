import { randomUUID } from 'expo-crypto';
import type { Detection } from '@/core/model';
import { getDetectionsToStore, type RedactionEdits } from '@/core/redaction';
import type { TaskOptions } from '@/core/task';
import { listPageDetections, replacePageDetections } from '@/db/detections';
import { deleteRedactedVersion, upsertRedactedVersion } from '@/db/redactedVersions';
import { commitRows, withNewImages, type AppStorage } from '../storage';
import { requireScanRedaction } from './loadScanRedaction';
import type { RedactionPage } from './readScanRedaction';
import { queueRedactionTask, renderOutdatedFiles, storeRenderedFiles } from './redactedFiles';

export interface RedactionRequest {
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

/**
 * Stores the user's edits and renders the redacted version, all or nothing. Returns whether the
 * scan has such a version afterwards: with nothing to hide, it has none.
 */
export function applyRedaction(
  storage: AppStorage,
  request: RedactionRequest,
  options: TaskOptions = {},
): Promise<boolean> {
  const { scanId } = request;
  const { style } = request.edits;
  return queueRedactionTask(() =>
    withNewImages(storage, async (writeImage) => {
      const redaction = await requireScanRedaction(storage, scanId);
      const pages = redaction.pages.map((page) => ({
        ...page,
        storedDetections: resolveDetections(page.id, page.storedDetections, request),
      }));
      const needsVersion = pages.some(mayHideAnything);
      const files = await renderOutdatedFiles(storage, { pages, style, writeImage, ...options });

      await commitRows(storage, async (tx) => {
        for (const { id } of pages) {
          // Read again, because recognition may have stored detections during the render.
          const detections = resolveDetections(id, await listPageDetections(tx, id), request);
          await replacePageDetections(tx, id, detections);
        }
        await storeRenderedFiles(tx, files);
        if (!needsVersion) return deleteRedactedVersion(tx, scanId);
        const id = redaction.version?.id ?? randomUUID();
        await upsertRedactedVersion(tx, { id, scanId, style, createdAt: new Date().toISOString() });
      });
      return needsVersion;
    }),
  );
}
