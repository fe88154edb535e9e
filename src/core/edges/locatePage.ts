import { isConvexQuad, rotateCorners, type Quad, type QuarterTurns } from '../geometry';
import { includePrintedBulges } from './bulges';
import { includeColorBands } from './colorBands';
import { findCycles } from './cycles';
import { fitCorners } from './fitCorners';
import { selectFragments } from './fragments';
import { linkFragments } from './links';
import { selectOutline, type Outline } from './outlines';
import { createSegment } from './segments';
import { selectTopSheet } from './topSheet';
import { traceSegments } from './traceSegments';
import type { RgbaImage } from './types';

const ALL_QUARTER_TURNS: readonly QuarterTurns[] = [0, 1, 2, 3];

export interface LocatedPage {
  /** In pixels, clockwise from the top left. */
  corners: Quad;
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
 */
export function locatePage(image: RgbaImage): LocatedPage | null {
  const segments = traceSegments(image);
  const fragments = selectFragments(image, segments);
  const outline = selectOutline(findCycles(fragments, linkFragments(image, fragments)), image);
  if (!outline) return null;

  const sheet = selectTopSheet(outline, segments);
  const sheetCorners = includePrintedBulges(image, fitCorners(sheet), sheet);
  const corners = includeColorBands(image, sheetCorners, fragments);
  return isConvexQuad(corners) ? { corners: orderFromTopLeft(corners), outline } : null;
}
