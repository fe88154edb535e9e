import { scaleQuad, type Quad } from '../geometry';
import { isSafeCrop } from './isSafeCrop';
import { locatePage } from './locatePage';
import type { RgbaImage } from './types';

/** The long side, in pixels, of the frame that `detectCorners` expects. */
export const DETECTION_SIZE = 256;

/**
 * Returns the page's corners (0–1 of `image`, clockwise from the top left; a corner out of frame
 * lies outside that range), or null when there is no page or the image is already cropped.
 */
export function detectCorners(image: RgbaImage): Quad | null {
  const page = locatePage(image);
  if (!page || !isSafeCrop(image, page.corners, page.outline)) return null;
  return scaleQuad(page.corners, { width: 1 / image.width, height: 1 / image.height });
}
