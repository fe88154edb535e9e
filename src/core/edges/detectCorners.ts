import type { Quad } from '../geometry';
import { isCompleteOutline, isSafeCrop } from './isSafeCrop';
import { locatePage } from './locatePage';
import { locatePageByTint } from './locatePageByTint';
import { measureCellGrid } from './printCells';
import { normalizeQuad } from './segments';
import type { RgbaImage } from './types';

/** The long side, in pixels, of the frame that `detectCorners` expects. */
export const DETECTION_SIZE = 256;

/**
 * Returns the page's corners (0–1 of `image`, clockwise from the top left; a corner out of frame
 * lies outside that range), or null when there is no page or the image is already cropped.
 */
export function detectCorners(image: RgbaImage): Quad | null {
  const cells = measureCellGrid(image);
  const colorPage = locatePage(image, cells);
  const isComplete = colorPage !== null && isCompleteOutline(colorPage.outline);
  const candidates = isComplete ? [colorPage] : [locatePageByTint(image, cells), colorPage];
  const page = candidates.find((candidate) => candidate && isSafeCrop(candidate, cells, image));
  return page ? normalizeQuad(page.corners, image) : null;
}
