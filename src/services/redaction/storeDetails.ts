import { randomUUID } from 'expo-crypto';
import type { Detail, Detection, Page } from '@/core/model';
import { isFoundAgain, mergeDetails } from '@/core/redaction';
import type { Transaction } from '@/db/database';
import { listPageDetections, replacePageDetections } from '@/db/detections';
import { listHiddenWords } from '@/db/hiddenWords';
import { getRedactedVersion } from '@/db/redactedVersions';
import { loadDetailRules } from './loadDetailRules';

export interface FoundDetails {
  suggestions: Detail[];
  hiddenWordMatches: Detail[];
}

/** Removes the boxes of words that are no longer on the always-hidden list. */
async function removeUnlistedWords(
  tx: Transaction,
  page: Page,
  detections: Detection[],
  hiddenWordMatches: Detail[],
): Promise<Detection[]> {
  const { findHiddenWordSpans } = await loadDetailRules();
  const words = await listHiddenWords(tx);
  return detections.filter(
    (detection) =>
      detection.category !== 'customWord' ||
      isFoundAgain(detection, hiddenWordMatches, page.corners) ||
      // The latest recognition may have misread a word that an earlier one found.
      findHiddenWordSpans(detection.matchedText ?? '', words).length > 0,
  );
}

/**
 * Merges what was found on `page` into its stored detections. Once the user has applied a
 * redaction, only the user can uncover anything in it: later suggestions start hidden, and a word
 * stays covered after it is taken off the always-hidden list.
 */
export async function storeDetails(
  tx: Transaction,
  page: Page,
  { suggestions, hiddenWordMatches }: FoundDetails,
): Promise<void> {
  const isApplied = (await getRedactedVersion(tx, page.scanId)) !== null;
  const options = { page, createId: randomUUID };
  let detections = await listPageDetections(tx, page.id);
  if (!isApplied) detections = await removeUnlistedWords(tx, page, detections, hiddenWordMatches);
  detections = mergeDetails(detections, suggestions, { ...options, hideNewDetails: isApplied });
  detections = mergeDetails(detections, hiddenWordMatches, { ...options, hideNewDetails: true });
  await replacePageDetections(tx, page.id, detections);
}
