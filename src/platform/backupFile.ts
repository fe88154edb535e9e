import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ByteSource, WriteBytes } from './backupFile.types';
import { EXPORT_DIRECTORY_NAME } from './temporaryFiles';

/** Streams a file to disk, then lets the user choose where to keep it. */
export async function saveBackupFile(
  fileName: string,
  writeContents: (write: WriteBytes) => Promise<void>,
): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  try {
    await writeContents(async (bytes) => file.write(bytes, { append: true }));
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType: 'application/octet-stream', UTI: 'public.data' });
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
