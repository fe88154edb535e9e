import type { Quad } from '../geometry';
import type { Fragment } from './fragments';
import type { Outline } from './outlines';
import { getColorStep, getPixelIndex } from './pixels';
import {
  createSegment,
  getOffset,
  getPointAt,
  getPosition,
  getQuadSides,
  intersectSides,
  type Segment,
} from './segments';
import type { RgbaImage } from './types';

/** Closer to the edge than this many pixels, a step belongs to the edge itself. */
const MIN_BULGE_DEPTH = 2.5;
/** Gray levels. */
const MIN_STROKE_STEP = 25;
const MIN_STROKE_COUNT = 5;

/** Counts the strokes that `side` crosses where `fragment` lies outside it. */
function countCrossedStrokes(image: RgbaImage, side: Segment, fragment: Fragment): number {
  let strokeCount = 0;
  for (let distance = 0; distance < fragment.length; distance++) {
    const point = getPointAt(fragment, distance);
    if (getOffset(side, point) > -MIN_BULGE_DEPTH) continue;
    const position = getPosition(side, point);
    const index = getPixelIndex(image, getPointAt(side, position));
    const nextIndex = getPixelIndex(image, getPointAt(side, position + 1));
    if (getColorStep(image.data, index, nextIndex) >= MIN_STROKE_STEP) strokeCount++;
  }
  return strokeCount;
}

/** Moves a side outward where paper curves past it so far that it would cut through print. */
export function includePrintedBulges(image: RgbaImage, corners: Quad, outline: Outline): Quad {
  const sides = getQuadSides(corners).map((side, index) => {
    const { fragments } = outline.sides[index];
    const strokeCount = fragments.reduce(
      (count, fragment) => count + countCrossedStrokes(image, side, fragment),
      0,
    );
    if (strokeCount < MIN_STROKE_COUNT) return side;
    const offset = Math.min(
      ...fragments.flatMap(({ start, end }) => [getOffset(side, start), getOffset(side, end)]),
    );
    return createSegment(getPointAt(side, 0, offset), getPointAt(side, side.length, offset));
  });
  return intersectSides(sides);
}
