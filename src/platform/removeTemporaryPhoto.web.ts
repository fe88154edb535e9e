/** Releases the blob behind a camera or picker URI. */
export function removeTemporaryPhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
