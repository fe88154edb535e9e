import { containsPoint, mapQuad, padBox, type Box } from '../geometry';
import { clamp } from '../math';
import { locatePage, type LocatedPage } from './locatePage';
import { BYTES_PER_PIXEL } from './pixels';
import type { Cell } from './printCells';
import type { RgbaImage } from './types';

/** The side of the searched square, as a fraction of the frame's long side. */
const CENTER_REGION_FRACTION = 0.66;
const NEUTRAL_LEVEL = 128;
const TINT_GAIN = 500;
/** Stronger colors are clipped, so that they do not outweigh the paper's faint tint. */
const MAX_TINT = 50;
/** Damps the noisy tint of dark pixels. */
const DARK_OFFSET = 20;

function cropImage({ width, data }: RgbaImage, { x, y, w, h }: Box): RgbaImage {
  const rowLength = w * BYTES_PER_PIXEL;
  const cropped = new Uint8Array(h * rowLength);
  for (let row = 0; row < h; row++) {
    const start = ((y + row) * width + x) * BYTES_PER_PIXEL;
    cropped.set(data.subarray(start, start + rowLength), row * rowLength);
  }
  return { width: w, height: h, data: cropped };
}

/** Returns a gray image in which cool colors are light and warm ones dark. */
function extractTint({ width, height, data }: RgbaImage): RgbaImage {
  const tints = new Uint8Array(data);
  for (let offset = 0, end = data.length; offset < end; offset += BYTES_PER_PIXEL) {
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

/**
 * Searches the center of the frame by tint alone. Bleached paper is cooler than a pale desk of the
 * same brightness, while the print, cables and shadows that break up its outline nearly vanish.
 */
export function locatePageByTint(image: RgbaImage, cells: readonly Cell[]): LocatedPage | null {
  const side = Math.ceil(CENTER_REGION_FRACTION * Math.max(image.width, image.height));
  const w = Math.min(image.width, side);
  const h = Math.min(image.height, side);
  const region = {
    x: Math.floor((image.width - w) / 2),
    y: Math.floor((image.height - h) / 2),
    w,
    h,
  };
  const center = cropImage(image, region);
  const centerCells = cells.map((cell): Cell => ({
    ...cell,
    center: [cell.center[0] - region.x, cell.center[1] - region.y],
  }));
  const page = locatePage(center, centerCells, extractTint(center));
  if (!page) return null;
  const quads = page.quads.map((quad) => mapQuad(quad, ([x, y]) => [region.x + x, region.y + y]));
  // An outline that reaches the region's border may be a part of something larger.
  const interior = padBox(region, -1);
  return quads[0].every((corner) => containsPoint(interior, corner)) ? { ...page, quads } : null;
}
