import { getDocumentAsync } from 'expo-document-picker';
import type { ByteSource, WriteBytes } from './backupFile.types';
import { downloadFile } from './downloadFile';
import { getTemporaryDirectory } from './temporaryFiles.web';

/** Streams a file into the origin-private file system, then downloads it from there. */
export async function saveBackupFile(
  fileName: string,
  writeContents: (write: WriteBytes) => Promise<void>,
): Promise<void> {
  const handle = await (await getTemporaryDirectory()).getFileHandle(fileName, { create: true });
  const stream = await handle.createWritable();
  try {
    await writeContents((bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>));
  } catch (error) {
    await stream.abort();
    throw error;
  }
  await stream.close();
  downloadFile(await handle.getFile());
}

export async function pickBackupFile(): Promise<ByteSource | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  if (!file) return null;
  return {
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
