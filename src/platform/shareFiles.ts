import { shareAsync } from 'expo-sharing';
import type { ExportFile } from '@/core/export';
import { writeToShareCache } from './shareCache';
import type { ShareFiles } from './shareFiles.types';

const UNIFORM_TYPE_IDENTIFIERS: Record<ExportFile['mimeType'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'image/jpeg': 'public.jpeg',
};

export function getMaxSharedFileCount(): number {
  return 1;
}

/** Neither platform reports whether the user picked an app or dismissed the share sheet. */
export const shareFiles: ShareFiles = async ([file]) => {
  await shareAsync(writeToShareCache(file), {
    mimeType: file.mimeType,
    UTI: UNIFORM_TYPE_IDENTIFIERS[file.mimeType],
  });
  return 'handedOver';
};
