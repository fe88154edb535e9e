const LOCAL_URI_PATTERN = /^(file|blob|data):/;

/** Reads a file on the device. Any other scheme is rejected, so this never reaches the network. */
export async function readLocalUri(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  if (!LOCAL_URI_PATTERN.test(uri)) {
    throw new Error('uri must use the file:, blob: or data: scheme');
  }
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Reading uri failed with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
