import { MAX_TAG_LENGTH, MAX_TITLE_LENGTH } from '@/core/organize/limits';
import { removeDuplicateTags } from '@/core/organize/tags';
import type { Transaction } from '@/db/database';
import { deleteScanRows, updateScan, type ScanChanges } from '@/db/scans';
import { refreshSearchIndex } from '@/db/search';
import { messages } from '@/i18n';
import { commitRows, type AppStorage } from './storage';
import { createRequiredTextSchema } from './textSchemas';

export const titleSchema = createRequiredTextSchema(
  MAX_TITLE_LENGTH,
  messages.library.titleRequired,
);
export const tagSchema = createRequiredTextSchema(MAX_TAG_LENGTH, messages.library.tagRequired);

export async function updateIndexedScan(
  tx: Transaction,
  scanId: string,
  changes: ScanChanges,
): Promise<void> {
  await updateScan(tx, scanId, changes);
  await refreshSearchIndex(tx, scanId);
}

export async function renameScan(
  storage: AppStorage,
  scanId: string,
  title: string,
): Promise<void> {
  const changes = { title: titleSchema.parse(title) };
  await commitRows(storage, (tx) => updateIndexedScan(tx, scanId, changes));
}

export async function setScanTags(
  storage: AppStorage,
  scanId: string,
  tags: string[],
): Promise<void> {
  const changes = { tags: removeDuplicateTags(tagSchema.array().parse(tags)) };
  await commitRows(storage, (tx) => updateIndexedScan(tx, scanId, changes));
}

/** A null `folderId` leaves the scans unfiled. */
export function moveScans(
  storage: AppStorage,
  scanIds: string[],
  folderId: string | null,
): Promise<void> {
  return commitRows(storage, async (tx) => {
    for (const scanId of scanIds) await updateScan(tx, scanId, { folderId });
  });
}

/** Removes the scans with all of their rows and files. */
export function deleteScans(storage: AppStorage, scanIds: string[]): Promise<void> {
  return commitRows(storage, (tx) => deleteScanRows(tx, scanIds));
}
