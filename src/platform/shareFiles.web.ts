import { downloadFile } from './downloadFile';
import type { ShareFiles } from './shareFiles.types';

/** Chromium refuses to share more files than this. */
const MAX_WEB_SHARE_FILE_COUNT = 10;

function canShareFiles(files: File[]): boolean {
  return navigator.canShare?.({ files }) ?? false;
}

export function getMaxSharedFileCount(): number {
  const sampleFile = new File([], 'page.jpg', { type: 'image/jpeg' });
  return canShareFiles([sampleFile, sampleFile]) ? MAX_WEB_SHARE_FILE_COUNT : 1;
}

export const shareFiles: ShareFiles = async (exportFiles, requestTap) => {
  const files = exportFiles.map(
    ({ bytes, name, mimeType }) => new File([bytes], name, { type: mimeType }),
  );
  if (canShareFiles(files)) {
    if (!navigator.userActivation.isActive && !(await requestTap())) return 'canceled';
    try {
      await navigator.share({ files });
      return 'handedOver';
    } catch (error) {
      // Any other refusal, such as one of the files' size, falls back to a download.
      if (error instanceof DOMException && error.name === 'AbortError') return 'canceled';
    }
  }
  files.forEach(downloadFile);
  return 'downloaded';
};
