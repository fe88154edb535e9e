export async function getTemporaryDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('temporary', { create: true });
}

export async function removeTemporaryFiles(): Promise<void> {
  const directory = await getTemporaryDirectory();
  for (const name of await Array.fromAsync(directory.keys())) await directory.removeEntry(name);
}
