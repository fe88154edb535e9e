import { randomUUID } from 'expo-crypto';
import { createDatabase, type Database, type SqlConnection, type Transaction } from '@/db/database';
import {
  deleteReleasedPaths,
  filterUnreferencedPaths,
  listReleasedPaths,
} from '@/db/fileReferences';
import { migrateDatabase } from '@/db/migrate';
import type { FileStore } from '@/platform/fileStore.types';

/**
 * Rows and image files. A file is written once, under a new name, before any row refers to it,
 * and is removed after the last such row is gone. The database commit is thus the only moment at
 * which a change takes effect, and a crash can leave nothing but orphaned files.
 */
export interface AppStorage {
  database: Database;
  files: FileStore;
  /** Files that are written but whose rows are not yet committed. */
  uncommittedPaths: Set<string>;
}

/** Stores a JPEG and returns its path. */
export type WriteImage = (bytes: Uint8Array) => Promise<string>;

export async function createStorage(
  connection: SqlConnection,
  files: FileStore,
): Promise<AppStorage> {
  const database = await createDatabase(connection);
  await migrateDatabase(database);
  return { database, files, uncommittedPaths: new Set() };
}

/** Runs `task` in one transaction, then removes the files that no row refers to any more. */
export async function commitRows<Result>(
  storage: AppStorage,
  task: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const { result, releasedPaths } = await storage.database.runTransaction(async (tx) => {
    const result = await task(tx);
    const releasedPaths = await listReleasedPaths(tx);
    if (releasedPaths.length > 0) await deleteReleasedPaths(tx);
    return { result, releasedPaths };
  });
  await removeFiles(storage, releasedPaths);
  return result;
}

/** Lets `task` write images and commit their rows. Images left without a row are removed. */
export async function withNewImages<Result>(
  storage: AppStorage,
  task: (writeImage: WriteImage) => Promise<Result>,
): Promise<Result> {
  const paths: string[] = [];
  const writes: Promise<void>[] = [];
  try {
    return await task(async (bytes) => {
      const path = `${randomUUID()}.jpg`;
      paths.push(path);
      storage.uncommittedPaths.add(path);
      const write = storage.files.write(path, bytes);
      writes.push(write);
      await write;
      return path;
    });
  } finally {
    // A parallel write may still be running after its sibling has failed.
    await Promise.allSettled(writes);
    paths.forEach((path) => storage.uncommittedPaths.delete(path));
    await removeUnreferencedFiles(storage, paths);
  }
}

/** Removes the files that a crash or a failed removal left without a row. */
export async function removeOrphanedFiles(storage: AppStorage): Promise<void> {
  const paths = await storage.files.listPaths();
  await removeUnreferencedFiles(
    storage,
    paths.filter((path) => !storage.uncommittedPaths.has(path)),
  );
}

async function removeUnreferencedFiles(storage: AppStorage, paths: string[]): Promise<void> {
  await removeFiles(storage, await filterUnreferencedPaths(storage.database, paths));
}

// A failed removal must not fail a committed change; removeOrphanedFiles retries it at launch.
async function removeFiles(storage: AppStorage, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => storage.files.remove(path)));
}
