import { getBoxCenter, getCoverage, uniteBoxes, type Box, type Size } from '../geometry';
import type { TextBlock } from '../model';
import { FULL_BOX } from './regions';

/** Engines scale an image to a fixed budget, so the print on a longer page becomes too small. */
const MAX_PAGE_ASPECT_RATIO = 4;
/** In page widths. */
const BAND_HEIGHT = 3;
const BAND_OVERLAP = 0.4;
const SEAM_CANDIDATE_COUNT = 21;
/** Relative to the side of a tile. */
const TILE_OVERLAP = 0.2;
const MIN_MERGE_COVERAGE = 0.3;

interface RecognizedBand {
  band: Box;
  /** In page coordinates. */
  textBlocks: TextBlock[];
}

/** Splits 0–1 into the fewest equal intervals of at most `maxLength` that share `overlap`. */
function splitAxis(maxLength: number, overlap: number): { start: number; length: number }[] {
  const count = Math.max(1, Math.ceil((1 - overlap) / (maxLength - overlap)));
  const stride = (1 - overlap) / count;
  return Array.from({ length: count }, (_, index) => ({
    start: index * stride,
    length: stride + overlap,
  }));
}

export function isLongPage({ width, height }: Size): boolean {
  return height > MAX_PAGE_ASPECT_RATIO * width;
}

/** Overlapping full-width bands of a long page, from the top; one band for any other page. */
export function getBands(pageSize: Size): Box[] {
  if (!isLongPage(pageSize)) return [FULL_BOX];
  const pageWidth = pageSize.width / pageSize.height;
  return splitAxis(BAND_HEIGHT * pageWidth, BAND_OVERLAP * pageWidth).map(({ start, length }) => ({
    x: 0,
    y: start,
    w: 1,
    h: length,
  }));
}

/** Overlapping tiles whose sides are at most `relativeSide` of the page's long side. */
export function getTiles({ width, height }: Size, relativeSide: number): Box[] {
  const side = relativeSide * Math.max(width, height);
  const split = (extent: number) => splitAxis(side / extent, (TILE_OVERLAP * side) / extent);
  return split(height).flatMap((row) =>
    split(width).map((column) => ({
      x: column.start,
      y: row.start,
      w: column.length,
      h: row.length,
    })),
  );
}

function getCenterY(block: TextBlock): number {
  return getBoxCenter(block.box)[1];
}

/**
 * The height in the middle half of the overlap that is farthest from any line's center. Both bands
 * then put each line on the same side of it, although their boxes differ slightly.
 */
function findSeam(upper: RecognizedBand, lower: RecognizedBand): number {
  const overlap = upper.band.y + upper.band.h - lower.band.y;
  const centers = [...upper.textBlocks, ...lower.textBlocks].map(getCenterY);
  const getClearance = (y: number) => Math.min(...centers.map((center) => Math.abs(center - y)));
  const candidates = Array.from(
    { length: SEAM_CANDIDATE_COUNT },
    (_, index) => lower.band.y + overlap / 4 + (overlap / 2) * (index / (SEAM_CANDIDATE_COUNT - 1)),
  );
  return candidates.reduce((best, y) => (getClearance(y) > getClearance(best) ? y : best));
}

/** Joins the lines of consecutive bands, taking each line in an overlap exactly once. */
export function joinBands(bands: readonly RecognizedBand[]): TextBlock[] {
  const innerSeams = bands.slice(1).map((lower, index) => findSeam(bands[index], lower));
  const seams = [-Infinity, ...innerSeams, Infinity];
  return bands.flatMap(({ textBlocks }, index) =>
    textBlocks.filter(
      (block) => getCenterY(block) >= seams[index] && getCenterY(block) < seams[index + 1],
    ),
  );
}

/** Unites boxes that mark the same face or barcode. */
export function mergeOverlappingBoxes(boxes: readonly Box[]): Box[] {
  let merged: Box[] = [];
  for (const box of boxes) {
    const overlapping = merged.filter(
      (other) => Math.max(getCoverage(box, other), getCoverage(other, box)) >= MIN_MERGE_COVERAGE,
    );
    const union = overlapping.length === 0 ? box : uniteBoxes([box, ...overlapping]);
    merged = [...merged.filter((other) => !overlapping.includes(other)), union];
  }
  return merged;
}
