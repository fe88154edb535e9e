import { imageMeta, type ImageMeta } from 'image-meta';
import { COMPLETENESS_CHECKS } from './fileCompleteness';
import type { PhotoFormat } from './types';

type PhotoProblem = 'empty' | 'unsupported' | 'tooLarge' | 'truncated';

function readHeader(bytes: Uint8Array): ImageMeta | null {
  try {
    return imageMeta(bytes);
  } catch {
    return null;
  }
}

function isPhotoFormat(type: string | undefined): type is PhotoFormat {
  return type !== undefined && type in COMPLETENESS_CHECKS;
}

/** Identifies a file by its content, without decoding any pixel. */
export function inspectPhoto(
  bytes: Uint8Array,
  maxMegapixels: number,
): { format: PhotoFormat } | { problem: PhotoProblem } {
  if (bytes.length === 0) return { problem: 'empty' };
  const header = readHeader(bytes);
  if (!header || !isPhotoFormat(header.type)) return { problem: 'unsupported' };
  if (header.width * header.height > maxMegapixels * 1e6) return { problem: 'tooLarge' };
  if (!COMPLETENESS_CHECKS[header.type](bytes)) return { problem: 'truncated' };
  return { format: header.type };
}
