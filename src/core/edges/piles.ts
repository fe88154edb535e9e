import { getDistance, rotateCorners, type Quad } from '../geometry';
import { clamp } from '../math';
import { isFrameSide, type Outline, type OutlineSide } from './outlines';
import { getLuma } from './pixels';
import {
  createSegment,
  getMidpoint,
  getPointAt,
  getPosition,
  getTurnAngle,
  intersectSides,
  type Segment,
} from './segments';
import type { PixelSource, RgbaImage } from './types';

/** Degrees by which the sheets of a pile are rotated against each other. */
const MIN_SHEET_ROTATION = 5;
/** Shorter fragments, as a fraction of their side, belong to a notch. */
const MIN_EDGE_FRACTION = 0.12;
const MIN_CROSSING_COUNT = 2;
/** Pixels. */
const MIN_NOTCH_SIZE = 4;
const MIN_NOTCH_COUNT = 2;

/** Enough pixels to resolve the lines of a page of text. */
const PROFILE_SIZE = { width: 192, height: 192 };
const PROFILE_MARGIN = 8;
const PROFILE_COLUMN_SPACING = 3;
/** Limits luma differences, in gray levels, so that a pen on the page counts no more than print. */
const MAX_PROFILE_STEP = 12;

/** The fragments that run along `side`, without those that form a notch. */
function getSheetEdges(side: OutlineSide): Segment[] {
  const edges = side.fragments.filter(({ length }) => length >= MIN_EDGE_FRACTION * side.length);
  return edges.length > 0 ? edges : side.fragments;
}

function getFirstEdge(side: OutlineSide): Segment {
  return getSheetEdges(side)[0];
}

function getLastEdge(side: OutlineSide): Segment {
  return getSheetEdges(side).slice(-1)[0];
}

/** Where the edges of two sheets cross, the outline bends inward. */
function hasCrossing(side: OutlineSide): boolean {
  return getTurnAngle(getFirstEdge(side), getLastEdge(side)) <= -MIN_SHEET_ROTATION;
}

/** A pile has notches between its sheets' corners; a folded page also bends inward but has none. */
function isPile({ sides }: Outline): boolean {
  if (sides.some(isFrameSide)) return false;
  const notches = sides.filter(({ fragments, end }, index) =>
    [fragments[fragments.length - 1].end, sides[(index + 1) % 4].fragments[0].start].some(
      (point) => getDistance(point, end) >= MIN_NOTCH_SIZE,
    ),
  );
  return (
    sides.filter(hasCrossing).length >= MIN_CROSSING_COUNT && notches.length >= MIN_NOTCH_COUNT
  );
}

/** Completes the sheet whose edge is the `getEdge` fragment of each side with a crossing. */
function completeSheet({ sides }: Outline, getEdge: (side: OutlineSide) => Segment): Quad {
  return intersectSides(
    sides.map((side, index) => {
      const edge = getEdge(side);
      const oppositeSide = sides[(index + 2) % 4];
      if (hasCrossing(side) || !hasCrossing(oppositeSide)) return edge;
      // This edge may be the other sheet's. Both sheets pass through the middle of the side.
      const [x, y] = getPointAt(edge, getPosition(edge, getMidpoint(side)));
      const { direction } = getEdge(oppositeSide);
      return createSegment([x, y], [x - direction[0], y - direction[1]]);
    }),
  );
}

/** Returns the two sheets of an untidy pile, or none when `outline` is not that of a pile. */
export function findPileSheets(outline: Outline): Quad[] {
  return isPile(outline)
    ? [completeSheet(outline, getFirstEdge), completeSheet(outline, getLastEdge)]
    : [];
}

/** The energy of the row projection profile, which peaks when print runs along the rows. */
function getRowAlignment({ width, height, data }: RgbaImage): number {
  let energy = 0;
  for (let y = PROFILE_MARGIN; y < height - PROFILE_MARGIN; y++) {
    let rowStep = 0;
    for (let x = PROFILE_MARGIN; x < width - PROFILE_MARGIN; x += PROFILE_COLUMN_SPACING) {
      const step = getLuma(data, y * width + x) - getLuma(data, (y - 1) * width + x);
      rowStep += clamp(step, -MAX_PROFILE_STEP, MAX_PROFILE_STEP);
    }
    energy += rowStep ** 2;
  }
  return energy;
}

/** Returns the one of `sheets` (0–1 of the photo) that the visible print is aligned with. */
export function selectTopSheet(source: PixelSource, sheets: readonly Quad[]): Quad {
  const alignments = sheets.map(
    (sheet) =>
      getRowAlignment(source.sampleQuad(sheet, PROFILE_SIZE)) +
      getRowAlignment(source.sampleQuad(rotateCorners(sheet, 1), PROFILE_SIZE)),
  );
  return sheets[alignments.indexOf(Math.max(...alignments))];
}
