import { limitSize, scaleSize, type Size } from '../geometry';
import { clamp } from '../math';

export const ORIGINAL_JPEG_QUALITY = 92;

/** Keeps a 12 MP photo whole. */
const TYPICAL_MAX_SIDE = 4096;
/** An elongated photo, such as a receipt, may be longer in order to keep this short side. */
const PREFERRED_SHORT_SIDE = 1536;
const ABSOLUTE_MAX_SIDE = 12288;

/** The size at which a photo is kept as a page's original. It is never scaled up. */
export function getStoredPhotoSize(size: Size): Size {
  const elongation = Math.max(size.width / size.height, size.height / size.width);
  const maxSide = clamp(PREFERRED_SHORT_SIDE * elongation, TYPICAL_MAX_SIDE, ABSOLUTE_MAX_SIDE);
  return limitSize(size, maxSide);
}

/** Scales down, never up, to about `pixelCount` pixels. */
export function limitPixelCount(size: Size, pixelCount: number): Size {
  return scaleSize(size, Math.min(1, Math.sqrt(pixelCount / (size.width * size.height))));
}
