import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { ExportFile } from '@/core/export';
import { EXPORT_DIRECTORY_NAME } from './temporaryFiles';
import { writeFileBytes } from './writeFileBytes';

/**
 * Phones only: returns the URI of a copy of `exportFile`. The receiving app may read it after the
 * share sheet has closed, so it stays until the cache is swept.
 */
export function writeToShareCache(exportFile: ExportFile): string {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  const file = new File(directory, exportFile.name);
  writeFileBytes(file, exportFile.bytes);
  return file.uri;
}
