import type { Database } from './database';
import { INITIAL_SCHEMA } from './migrations/001';

/** Entry N upgrades storage format N to N + 1. A released entry never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

export const STORAGE_FORMAT = MIGRATIONS.length;

export class NewerStorageFormatError extends Error {
  override name = 'NewerStorageFormatError';
}

export async function migrateDatabase(database: Database): Promise<void> {
  const [{ user_version: storedFormat }] = await database.getAll<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedFormat > STORAGE_FORMAT) {
    throw new NewerStorageFormatError(
      `Storage format ${storedFormat} is newer than the supported format ${STORAGE_FORMAT}`,
    );
  }
  for (let format = storedFormat; format < STORAGE_FORMAT; format++) {
    await database.runTransaction(async (tx) => {
      await tx.runScript(MIGRATIONS[format]);
      await tx.runScript(`PRAGMA user_version = ${format + 1}`);
    });
  }
}
