import { throwIfAborted } from '@/core/errors';
import type { TaskOptions } from '@/core/task';
import { listImagePaths, readLibraryTables, readScanTables } from '@/db/backupTables';
import { listScanIds } from '@/db/library';
import { STORAGE_FORMAT } from '@/db/migrate';
import type { WriteBytes } from '@/platform/backupFile.types';
import type { AppStorage } from '../storage';
import { createFrameWriter } from './container';
import { encodeRecord } from './records';

/** Holds one scan's rows and one image in memory at a time. */
export async function writeBackup(
  { database, files }: AppStorage,
  { write, passphrase }: { write: WriteBytes; passphrase: string },
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  const { writeFrame } = await createFrameWriter(write, passphrase);
  // The transaction keeps background recognition from replacing a file before it is copied.
  await database.runTransaction(async (tx) => {
    const scanIds = await listScanIds(tx, { order: 'oldest' });
    await writeFrame(
      encodeRecord({
        storageFormat: STORAGE_FORMAT,
        scanCount: scanIds.length,
        tables: await readLibraryTables(tx),
      }),
    );

    for (const [index, scanId] of scanIds.entries()) {
      onProgress?.({ completed: index, total: scanIds.length });
      const tables = await readScanTables(tx, scanId);
      const imagePaths = listImagePaths(tables);
      await writeFrame(encodeRecord({ scanId, imagePaths, tables }));
      for (const path of imagePaths) {
        throwIfAborted(signal);
        await writeFrame(await files.read(path));
      }
    }
  });
}
