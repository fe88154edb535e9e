import { Directory, File, Paths } from 'expo-file-system';
import { IMAGE_DIRECTORY_NAME, type FileStore } from './fileStore.types';
import { writeFileBytes } from './writeFileBytes';

export async function openFileStore(): Promise<FileStore> {
  const directory = new Directory(Paths.document, IMAGE_DIRECTORY_NAME);
  directory.create({ idempotent: true });

  return {
    write: async (path, bytes) => writeFileBytes(new File(directory, path), bytes),
    read: (path) => new File(directory, path).bytes(),
    async remove(path) {
      const file = new File(directory, path);
      if (file.exists) file.delete();
    },
    listPaths: async () => directory.list().map((entry) => entry.name),
    getUri: async (path) => new File(directory, path).uri,
  };
}
