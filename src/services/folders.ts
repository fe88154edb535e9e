import { randomUUID } from 'expo-crypto';
import { UserFacingError } from '@/core/errors';
import type { Folder } from '@/core/model';
import { MAX_FOLDER_NAME_LENGTH } from '@/core/organize/limits';
import type { SqlReader, Transaction } from '@/db/database';
import { deleteFolderRow, insertFolder, listFolders, updateFolderName } from '@/db/folders';
import { messages } from '@/i18n';
import { commitRows, type AppStorage } from './storage';
import { createRequiredTextSchema } from './textSchemas';

export const folderNameSchema = createRequiredTextSchema(
  MAX_FOLDER_NAME_LENGTH,
  messages.library.folders.nameRequired,
);

/** Names that differ only in case are the same name. */
async function findFolderByName(reader: SqlReader, name: string): Promise<Folder | undefined> {
  const folders = await listFolders(reader);
  return folders.find((folder) => folder.name.toLowerCase() === name.toLowerCase());
}

async function assertNameAvailable(reader: SqlReader, { id, name }: Folder): Promise<void> {
  const existingFolder = await findFolderByName(reader, name);
  if (existingFolder && existingFolder.id !== id) {
    throw new UserFacingError(messages.library.folders.nameTaken);
  }
}

export async function findOrInsertFolder(tx: Transaction, name: string): Promise<Folder> {
  const existingFolder = await findFolderByName(tx, name);
  if (existingFolder) return existingFolder;
  const folder = { id: randomUUID(), name };
  await insertFolder(tx, folder);
  return folder;
}

export async function createFolder(storage: AppStorage, name: string): Promise<Folder> {
  const folder = { id: randomUUID(), name: folderNameSchema.parse(name) };
  await commitRows(storage, async (tx) => {
    await assertNameAvailable(tx, folder);
    await insertFolder(tx, folder);
  });
  return folder;
}

export async function renameFolder(
  storage: AppStorage,
  folderId: string,
  name: string,
): Promise<void> {
  const folder = { id: folderId, name: folderNameSchema.parse(name) };
  await commitRows(storage, async (tx) => {
    await assertNameAvailable(tx, folder);
    await updateFolderName(tx, folder.id, folder.name);
  });
}

/** The folder's scans become unfiled. */
export function deleteFolder(storage: AppStorage, folderId: string): Promise<void> {
  return commitRows(storage, (tx) => deleteFolderRow(tx, folderId));
}
