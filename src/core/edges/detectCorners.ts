import type { Quad } from '../geometry';
import { measureCrop } from './cropFeatures';
import { isSafeCrop } from './isSafeCrop';
import { locatePage } from './locatePage';
import { locatePageByTint } from './locatePageByTint';
import { isCompleteOutline } from './outlines';
import { measureCellGrid } from './printCells';
import { normalizeQuad } from './segments';
import type { RgbaImage } from './types';

/** The long side, in pixels, of the frame that `detectCorners` expects. */
export const DETECTION_SIZE = 256;
/** A narrower frame is a long screenshot or a cropped receipt, not a photo. */
const MIN_FRAME_SIDE = 48;

/** Returns the page's corners (0–1 of `image`), followed by each sheet's if it may be a pile. */
export function detectPageQuads(image: RgbaImage): Quad[] {
  if (Math.min(image.width, image.height) < MIN_FRAME_SIDE) return [];
  const cells = measureCellGrid(image);
  const colorPage = locatePage(image, cells);
  const isComplete = colorPage !== null && isCompleteOutline(colorPage.outline);
  const candidates = isComplete ? [colorPage] : [locatePageByTint(image, cells), colorPage];
  const page = candidates.find(
    (candidate) => candidate && isSafeCrop(measureCrop(candidate, cells, image)),
  );
  return page?.quads.map((quad) => normalizeQuad(quad, image)) ?? [];
}

/**
 * Returns the page's corners (0–1 of `image`, clockwise from the top left; a corner out of frame
 * lies outside that range), or null when there is no page or the image is already cropped.
 */
export function detectCorners(image: RgbaImage): Quad | null {
  return detectPageQuads(image)[0] ?? null;
}
