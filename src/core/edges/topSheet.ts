import { getDistance } from '../geometry';
import { getSum } from '../math';
import { isFrameSide, type Outline, type OutlineSide } from './outlines';
import { getInsideDistance, getMidpoint, getTurnAngle, wrapAngle, type Segment } from './segments';

/** Degrees by which the sheets of a pile are turned against each other. */
const MIN_SHEET_ROTATION = 5;
const MAX_PRINT_ROTATION = 15;
/** Pixels. */
const MIN_NOTCH_SIZE = 4;
const MIN_PRINT_INSET = 4;
const MIN_CROSSING_COUNT = 2;
const MIN_NOTCH_COUNT = 2;
const MIN_PRINT_ROTATION = 0.5;

/** Where the edges of two sheets cross, the outline bends inward. */
function hasCrossing({ fragments }: OutlineSide): boolean {
  return getTurnAngle(fragments[0], fragments[fragments.length - 1]) <= -MIN_SHEET_ROTATION;
}

/** A pile has a notch between its sheets' corners; a folded page also bends inward but has none. */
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

/** The mean angle, in degrees clockwise, between the lines printed inside `outline` and its sides. */
function getPrintRotation({ sides }: Outline, segments: readonly Segment[]): number {
  const lines = segments
    .filter((segment) => getInsideDistance(sides, getMidpoint(segment)) >= MIN_PRINT_INSET)
    .map((segment) => ({
      weight: segment.length ** 2,
      angle: getSum(sides.map((side) => wrapAngle(getTurnAngle(side, segment), 90))) / sides.length,
    }))
    .filter(({ angle }) => Math.abs(angle) <= MAX_PRINT_ROTATION);
  if (lines.length === 0) return 0;
  return (
    getSum(lines.map(({ weight, angle }) => weight * angle)) /
    getSum(lines.map(({ weight }) => weight))
  );
}

/** Reduces the outline of an untidy pile to the fragments of the sheet whose print is visible. */
export function selectTopSheet(outline: Outline, segments: readonly Segment[]): Outline {
  if (!isPile(outline)) return outline;
  const rotation = getPrintRotation(outline, segments);
  if (Math.abs(rotation) < MIN_PRINT_ROTATION) return outline;
  // On each side the sheet that is turned clockwise comes first.
  const sides = outline.sides.map((side) =>
    hasCrossing(side)
      ? { ...side, fragments: rotation > 0 ? side.fragments.slice(0, 1) : side.fragments.slice(-1) }
      : side,
  );
  return { ...outline, sides };
}
