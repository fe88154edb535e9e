import { fromByteArray } from 'base64-js';

export function createJpegDataUri(jpegBytes: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`;
}
