import { createHomography, getDistance, projectPoint, rotateCorners, type Quad } from '../geometry';
import { clamp } from '../math';
import { isFrameSide, type Outline, type OutlineSide } from './outlines';
import { getLuma, getPixelIndex } from './pixels';
import {
  createSegment,
  getMidpoint,
  getPointAt,
  getPosition,
  getTurnAngle,
  intersectSides,
  type Segment,
} from './segments';
import type { RgbaImage } from './types';

/** Degrees by which the sheets of a pile are rotated against each other. */
const MIN_SHEET_ROTATION = 5;
const MIN_CROSSING_COUNT = 2;
/** Pixels. */
const MIN_NOTCH_SIZE = 4;
const MIN_NOTCH_COUNT = 2;
const PROFILE_SAMPLE_COUNT = 32;
/** Limits luma differences, in gray levels, so that a pen on the page counts no more than print. */
const MAX_PROFILE_STEP = 6;

/** Where the edges of two sheets cross, the outline bends inward. */
function hasCrossing({ fragments }: OutlineSide): boolean {
  return getTurnAngle(fragments[0], fragments[fragments.length - 1]) <= -MIN_SHEET_ROTATION;
}

/** A pile has notches between its sheets' corners; a folded page also bends inward but has none. */
export function isPile({ sides }: Outline): boolean {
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

/** The energy of the row projection profile, which peaks when print runs along the quad's top. */
function getRowAlignment(image: RgbaImage, corners: Quad): number {
  const homography = createHomography(corners);
  const sampleLuma = (column: number, row: number) => {
    const point = projectPoint(homography, [
      column / PROFILE_SAMPLE_COUNT,
      row / PROFILE_SAMPLE_COUNT,
    ]);
    return getLuma(image.data, getPixelIndex(image, point));
  };
  let energy = 0;
  for (let row = 2; row < PROFILE_SAMPLE_COUNT; row++) {
    let rowStep = 0;
    for (let column = 1; column < PROFILE_SAMPLE_COUNT; column++) {
      const step = sampleLuma(column, row) - sampleLuma(column, row - 1);
      rowStep += clamp(step, -MAX_PROFILE_STEP, MAX_PROFILE_STEP);
    }
    energy += rowStep ** 2;
  }
  return energy;
}

function getPrintAlignment(image: RgbaImage, corners: Quad): number {
  return getRowAlignment(image, corners) + getRowAlignment(image, rotateCorners(corners, 1));
}

/** Returns the corners of the sheet in an untidy pile that the visible print is aligned with. */
export function findTopSheet(image: RgbaImage, pile: Outline): Quad {
  const clockwiseSheet = completeSheet(pile, ({ fragments }) => fragments[0]);
  const otherSheet = completeSheet(pile, ({ fragments }) => fragments[fragments.length - 1]);
  return getPrintAlignment(image, clockwiseSheet) >= getPrintAlignment(image, otherSheet)
    ? clockwiseSheet
    : otherSheet;
}
