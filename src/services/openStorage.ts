import { openDatabaseAsync } from 'expo-sqlite';
import { UserFacingError } from '@/core/errors';
import { NewerStorageFormatError } from '@/db/migrate';
import { messages } from '@/i18n';
import { openFileStore } from '@/platform/fileStore';
import { createStorage, type AppStorage } from './storage';

const DATABASE_NAME = 'inkveil.db';
// The browser grants the database files to one tab at a time.
const FILE_LOCKED_PATTERN = /NoModificationAllowedError|Access Handle/;

export async function openStorage(): Promise<AppStorage> {
  try {
    const [connection, files] = await Promise.all([
      openDatabaseAsync(DATABASE_NAME),
      openFileStore(),
    ]);
    return await createStorage(connection, files);
  } catch (cause) {
    const { newerData, openElsewhere } = messages.common.errors;
    if (cause instanceof NewerStorageFormatError) throw new UserFacingError(newerData, { cause });
    if (FILE_LOCKED_PATTERN.test(String(cause)))
      throw new UserFacingError(openElsewhere, { cause });
    throw cause;
  }
}
