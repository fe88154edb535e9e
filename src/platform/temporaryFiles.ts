import { Directory, Paths } from 'expo-file-system';

export const EXPORT_DIRECTORY_NAME = 'Export';

// Where the app and the Expo modules leave copies of pages.
const CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

export async function removeTemporaryFiles(): Promise<void> {
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
