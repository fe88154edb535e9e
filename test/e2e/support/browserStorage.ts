import type { Page } from '@playwright/test';

// expo-sqlite's web file system prefixes each file with a header that starts with its real path.
export const POOL_HEADER_LENGTH = 4096;

/** Every file in the origin-private file system, by path. */
export async function readStoredFiles(page: Page): Promise<Map<string, Buffer>> {
  const entries = await page.evaluate(async () => {
    const results: [string, string][] = [];
    const directories: [string, FileSystemDirectoryHandle][] = [
      ['', await navigator.storage.getDirectory()],
    ];
    for (const [prefix, directory] of directories) {
      for await (const [name, handle] of directory.entries()) {
        if (handle.kind === 'directory') directories.push([`${prefix}${name}/`, handle]);
        else results.push([prefix + name, (await (await handle.getFile()).bytes()).toBase64()]);
      }
    }
    return results;
  });
  return new Map(entries.map(([path, base64]) => [path, Buffer.from(base64, 'base64')]));
}

export function findDatabaseFile(files: Map<string, Buffer>): { path: string; bytes: Buffer } {
  for (const [path, bytes] of files) {
    if (bytes.subarray(0, POOL_HEADER_LENGTH).includes('inkveil.db\0')) {
      return { path, bytes: bytes.subarray(POOL_HEADER_LENGTH) };
    }
  }
  throw new Error('inkveil.db is not among the stored files');
}
