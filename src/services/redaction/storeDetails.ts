import { randomUUID } from 'expo-crypto';
import type { Detail, Page } from '@/core/model';
import { mergeDetails, removeUnmatchedWords } from '@/core/redaction';
import type { Transaction } from '@/db/database';
import { listPageDetections, replacePageDetections } from '@/db/detections';
import { getRedactedVersion } from '@/db/redactedVersions';

export interface FoundDetails {
  suggestions: Detail[];
  hiddenWordMatches: Detail[];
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
  if (!isApplied) detections = removeUnmatchedWords(detections, hiddenWordMatches, page);
  detections = mergeDetails(detections, suggestions, { ...options, hideNewDetails: isApplied });
  detections = mergeDetails(detections, hiddenWordMatches, { ...options, hideNewDetails: true });
  await replacePageDetections(tx, page.id, detections);
}
