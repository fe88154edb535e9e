import { throwIfAborted, UserFacingError } from '@/core/errors';
import type { TaskOptions } from '@/core/task';
import { insertScanTables, mergeLibraryTables } from '@/db/backupTables';
import { STORAGE_FORMAT } from '@/db/migrate';
import { getScan } from '@/db/scans';
import { refreshSearchIndex } from '@/db/search';
import { messages } from '@/i18n';
import type { ByteSource } from '@/platform/backupFile.types';
import { commitRows, withNewImages, type AppStorage } from '../storage';
import { createFrameReader, type FrameReader } from './container';
import { decodeRecord, formatSchema, manifestSchema, scanRecordSchema } from './records';

async function readManifest(reader: FrameReader) {
  const frame = await reader.readFrame();
  if (decodeRecord(frame, formatSchema).storageFormat > STORAGE_FORMAT) {
    throw new UserFacingError(messages.backup.errors.newerFormat);
  }
  return decodeRecord(frame, manifestSchema);
}

/** Merges a backup in one transaction. A scan that is already on the device is left unchanged. */
export async function restoreBackup(
  storage: AppStorage,
  { source, passphrase }: { source: ByteSource; passphrase: string },
  { signal, onProgress }: TaskOptions = {},
): Promise<{ addedCount: number; existingCount: number }> {
  const reader = await createFrameReader(source, passphrase);
  const { scanCount, tables } = await readManifest(reader);

  return withNewImages(storage, (writeImage) =>
    commitRows(storage, async (tx) => {
      const localIds = await mergeLibraryTables(tx, tables);
      let addedCount = 0;
      for (let index = 0; index < scanCount; index++) {
        onProgress?.({ completed: index, total: scanCount });
        const record = decodeRecord(await reader.readFrame(), scanRecordSchema);
        const isNewScan = (await getScan(tx, record.scanId)) === null;
        const localPaths = new Map<string, string>();
        for (const path of record.imagePaths) {
          throwIfAborted(signal);
          const bytes = await reader.readFrame();
          if (isNewScan) localPaths.set(path, await writeImage(bytes));
        }
        if (!isNewScan) continue;
        await insertScanTables(tx, record.tables, { localIds, localPaths });
        await refreshSearchIndex(tx, record.scanId);
        addedCount++;
      }
      reader.assertEndOfFile();
      return { addedCount, existingCount: scanCount - addedCount };
    }),
  );
}
