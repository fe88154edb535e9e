import { getDistance, isConvexQuad, mapQuad, type Point, type Quad } from '../geometry';
import { getSum } from '../math';
import { getColorStep } from './pixels';
import {
  createSegment,
  fitSegment,
  getOffset,
  getPointAt,
  getQuadSides,
  intersectLines,
  normalizeQuad,
  type Segment,
} from './segments';
import type { PixelSource, RgbaImage } from './types';

/** Strips have this many pixels for each pixel of the detection frame. */
const MAGNIFICATION = 5;
/** Strip pixels. */
const STRIP_HEIGHT = 24;
const STEP_RADIUS = 2;
const COLUMN_OFFSETS = [-2, 0, 2];
const INLIER_TOLERANCE = 1.5;
const MAX_CORNER_SHIFT = 20;
/** Gray levels. */
const MIN_EDGE_STEP = 4;
/** Columns sampled next to each corner, and how many of them must agree on a line. */
const COLUMN_COUNT = 14;
const MIN_INLIER_COUNT = 8;
/** The part of a side next to a corner: past a card's rounding, and short of a letter's fold. */
const SPAN_START = 0.05;
const SPAN_END = 0.3;

/** Returns the row coordinate of the strongest step in `column`, or null when there is none. */
function findEdgeRow({ width, data }: RgbaImage, column: number): number | null {
  let edgeRow = null;
  let maxStep = MIN_EDGE_STEP * COLUMN_OFFSETS.length;
  for (let row = STEP_RADIUS; row <= STRIP_HEIGHT - STEP_RADIUS; row++) {
    const above = (row - STEP_RADIUS) * width + column;
    const below = (row + STEP_RADIUS - 1) * width + column;
    // Favors the coarse position over a printed border or a shadow next to it.
    const proximity = 1 - Math.abs((2 * row) / STRIP_HEIGHT - 1) ** 2;
    const step =
      proximity *
      getSum(COLUMN_OFFSETS.map((offset) => getColorStep(data, above + offset, below + offset)));
    if (step > maxStep) {
      maxStep = step;
      edgeRow = row;
    }
  }
  return edgeRow;
}

/** Fits a line to the largest collinear subset of `points`, which leaves out a thumb or a cable. */
function fitRobustLine(points: readonly Point[], tolerance: number): Segment | null {
  let bestInliers: Point[] = [];
  points.forEach((first, index) => {
    for (const last of points.slice(index + MIN_INLIER_COUNT - 1)) {
      const line = createSegment(first, last);
      const inliers = points.filter((point) => Math.abs(getOffset(line, point)) <= tolerance);
      if (inliers.length > bestInliers.length) bestInliers = inliers;
    }
  });
  return bestInliers.length >= MIN_INLIER_COUNT ? fitSegment(bestInliers) : null;
}

/** Returns the page's edge near each end of `side`, or `side` itself where it shows none. */
function refineSide(source: PixelSource, side: Segment, stripPixelSize: number) {
  const radius = (STRIP_HEIGHT / 2) * stripPixelSize;
  const stripCorners: Quad = [
    getPointAt(side, 0, -radius),
    getPointAt(side, side.length, -radius),
    getPointAt(side, side.length, radius),
    getPointAt(side, 0, radius),
  ];
  const width = Math.ceil(side.length / stripPixelSize);
  const strip = source.sampleQuad(normalizeQuad(stripCorners, source.size), {
    width,
    height: STRIP_HEIGHT,
  });

  const fitSpan = (from: number, to: number) => {
    const points = Array.from({ length: COLUMN_COUNT }).flatMap((_, index) => {
      const column = Math.floor(width * (from + ((to - from) * index) / (COLUMN_COUNT - 1)));
      const row = findEdgeRow(strip, column);
      return row === null
        ? []
        : [getPointAt(side, (column + 0.5) * stripPixelSize, row * stripPixelSize - radius)];
    });
    return fitRobustLine(points, INLIER_TOLERANCE * stripPixelSize) ?? side;
  };
  return {
    startLine: fitSpan(SPAN_START, SPAN_END),
    endLine: fitSpan(1 - SPAN_END, 1 - SPAN_START),
  };
}

/**
 * Sharpens `corners` (photo pixels) from thin strips along the sides. `detectionPixelSize` is the
 * size, in photo pixels, of one pixel of the frame that they were detected in.
 */
export function refineCorners(
  source: PixelSource,
  corners: Quad,
  detectionPixelSize: number,
): Quad {
  const stripPixelSize = detectionPixelSize / MAGNIFICATION;
  const sides = getQuadSides(corners).map((side) => refineSide(source, side, stripPixelSize));
  const refinedCorners = mapQuad(corners, (corner, index) => {
    const refined = intersectLines(sides[(index + 3) % 4].endLine, sides[index].startLine);
    return getDistance(corner, refined) <= MAX_CORNER_SHIFT * stripPixelSize ? refined : corner;
  });
  return isConvexQuad(refinedCorners) ? refinedCorners : corners;
}
