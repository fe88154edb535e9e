import { rotateCorners, type Quad, type QuarterTurns } from '../geometry';
import { includePrintedBulges } from './bulges';
import { includeColorBands } from './colorBands';
import { findCycles } from './cycles';
import { fitCorners } from './fitCorners';
import { selectFragments } from './fragments';
import { linkFragments } from './links';
import { hasPageShape, type Outline } from './outlines';
import { findPileSheets } from './piles';
import type { Cell } from './printCells';
import { createSegment } from './segments';
import { selectOutline } from './selectOutline';
import { traceSegments } from './traceSegments';
import type { RgbaImage } from './types';

const ALL_QUARTER_TURNS: readonly QuarterTurns[] = [0, 1, 2, 3];

export interface LocatedPage {
  /** In pixels, clockwise from the top left: the page, then its sheets if it may be a pile. */
  quads: Quad[];
  outline: Outline;
}

/** Starts `corners` at the side that points most nearly to the right. */
function orderFromTopLeft(corners: Quad): Quad {
  const getCosine = ([first, second]: Quad) => createSegment(first, second).direction[0];
  return ALL_QUARTER_TURNS.map((quarterTurns) => rotateCorners(corners, quarterTurns)).reduce(
    (best, rotated) => (getCosine(rotated) > getCosine(best) ? rotated : best),
  );
}

/**
 * Finds the most page-like closed contour by contour grouping: traced edge fragments are the nodes
 * of a graph, plausible continuations are its links, and an outline is a cycle through any number
 * of them. Sides may therefore bend or have gaps; the corners are derived from the outline last.
 * Edges are traced in `edgeImage`, a rendition of `image` with the same size.
 */
export function locatePage(
  image: RgbaImage,
  cells: readonly Cell[],
  edgeImage = image,
): LocatedPage | null {
  const fragments = selectFragments(edgeImage, traceSegments(edgeImage));
  const cycles = findCycles(fragments, linkFragments(edgeImage, fragments));
  const outline = selectOutline(cycles, cells, image);
  if (!outline) return null;

  const sheetCorners = includePrintedBulges(image, fitCorners(outline), outline);
  const corners = includeColorBands(image, sheetCorners, fragments);
  const quads = [corners, ...findPileSheets(outline)].filter((quad) => hasPageShape(quad, image));
  return quads.length > 0 ? { quads: quads.map(orderFromTopLeft), outline } : null;
}
