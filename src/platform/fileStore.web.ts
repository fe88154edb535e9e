import { IMAGE_DIRECTORY_NAME, type FileStore } from './fileStore.types';

export async function openFileStore(): Promise<FileStore> {
  // Not awaited: Firefox answers only after the user responds to its prompt.
  void navigator.storage.persist();
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(IMAGE_DIRECTORY_NAME, { create: true });
  // These URLs refer to files on disk, so they hold no image data in memory.
  const objectUrls = new Map<string, string>();

  async function getFile(path: string): Promise<File> {
    return (await directory.getFileHandle(path)).getFile();
  }

  return {
    async write(path, bytes) {
      const handle = await directory.getFileHandle(path, { create: true });
      const stream = await handle.createWritable();
      await stream.write(bytes as Uint8Array<ArrayBuffer>);
      await stream.close();
    },
    read: async (path) => new Uint8Array(await (await getFile(path)).arrayBuffer()),
    async remove(path) {
      const url = objectUrls.get(path);
      if (url) URL.revokeObjectURL(url);
      objectUrls.delete(path);
      await directory.removeEntry(path).catch((error: DOMException) => {
        if (error.name !== 'NotFoundError') throw error;
      });
    },
    listPaths: () => Array.fromAsync(directory.keys()),
    async getUri(path) {
      const url = objectUrls.get(path) ?? URL.createObjectURL(await getFile(path));
      objectUrls.set(path, url);
      return url;
    },
  };
}
