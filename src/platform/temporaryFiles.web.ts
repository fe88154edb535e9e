export const PRINT_FRAME_ID = 'print-frame';

export async function getTemporaryDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('temporary', { create: true });
}

export async function removeTemporaryFiles(): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const directory = await getTemporaryDirectory();
  for (const name of await Array.fromAsync(directory.keys())) await directory.removeEntry(name);
}
