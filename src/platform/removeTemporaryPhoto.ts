import { File } from 'expo-file-system';

/** Deletes the copy that the camera or the picker left in the cache directory. */
export function removeTemporaryPhoto(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The system may have purged the file already. Any other leftover is swept at launch.
  }
}
