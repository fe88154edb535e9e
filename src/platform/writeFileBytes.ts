import type { File } from 'expo-file-system';

/** Phones only. On a full disk, Android can write part of `bytes` without throwing. */
export function writeFileBytes(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  if (file.size !== bytes.length) {
    throw new Error(`ENOSPC: wrote ${file.size} of ${bytes.length} bytes`);
  }
}
