import { clamp } from '../math';
import { BYTES_PER_PIXEL } from './pixels';
import type { RgbaImage } from './types';

const NEUTRAL_LEVEL = 128;
const TINT_GAIN = 600;
/** Stronger colors are clipped, so that they do not outweigh the paper's faint tint. */
const MAX_TINT = 60;
/** Damps the noisy tint of dark pixels. */
const DARK_OFFSET = 60;

/**
 * Returns a gray image in which cool colors are light and warm ones dark. Paper is bleached to a
 * cool white, so it stands out from a pale desk, while ink, cables and shadows nearly vanish.
 */
export function extractTint({ width, height, data }: RgbaImage): RgbaImage {
  const tints = new Uint8Array(data.length);
  for (let offset = 0; offset < data.length; offset += BYTES_PER_PIXEL) {
    const red = data[offset];
    const blue = data[offset + 2];
    const tint = (TINT_GAIN * (blue - red)) / (red + blue + DARK_OFFSET);
    const level = NEUTRAL_LEVEL + clamp(tint, -MAX_TINT, MAX_TINT);
    tints[offset] = level;
    tints[offset + 1] = level;
    tints[offset + 2] = level;
  }
  return { width, height, data: tints };
}
