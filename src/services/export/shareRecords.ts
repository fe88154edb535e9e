import { randomUUID } from 'expo-crypto';
import type { ShareMethod, ShareRecord } from '@/core/export';
import { refreshSearchIndex } from '@/db/search';
import { deleteShare, insertShares } from '@/db/shares';
import { upsertWatermarkTemplate } from '@/db/watermarkTemplates';
import { commitRows, type AppStorage } from '../storage';
import type { PreparedExport } from './prepareExport';
import type { ShareRequest } from './shareRequest';

/** Adds one record to each scan, and remembers the purpose in the template. */
export async function addShareRecords(
  storage: AppStorage,
  scans: PreparedExport['scans'],
  { purpose, recipient, reference, template }: ShareRequest,
  method: ShareMethod,
): Promise<ShareRecord[]> {
  const copy = { sharedAt: new Date().toISOString(), method, purpose, recipient, reference };
  const records = scans.map(({ id, version }) => ({
    ...copy,
    id: randomUUID(),
    scanId: id,
    version,
  }));
  await commitRows(storage, async (tx) => {
    await insertShares(tx, records);
    for (const { scanId } of records) await refreshSearchIndex(tx, scanId);
    if (template) await upsertWatermarkTemplate(tx, { ...template, lastPurpose: purpose });
  });
  return records;
}

export function removeShareRecords(storage: AppStorage, records: ShareRecord[]): Promise<void> {
  return commitRows(storage, async (tx) => {
    for (const { id, scanId } of records) {
      await deleteShare(tx, id);
      await refreshSearchIndex(tx, scanId);
    }
  });
}
