import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';
import { AbortError } from '@/core/errors';
import type { ByteSource, WriteBytes } from './backupFile.types';

/** Streams a file into a directory that the user picks. A share sheet would not confirm the save. */
export async function saveBackupFile(
  fileName: string,
  writeContents: (write: WriteBytes) => Promise<void>,
): Promise<void> {
  const directory = await Directory.pickDirectoryAsync().catch((error: Error) => {
    throw error.message.includes('cancelled by the user') ? new AbortError(error.message) : error;
  });
  const file = directory.createFile(fileName, 'application/octet-stream');
  try {
    await writeContents(async (bytes) => file.write(bytes, { append: true }));
  } catch (error) {
    file.delete();
    throw error;
  }
}

export async function pickBackupFile(): Promise<ByteSource | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return {
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
