import { getPolygonArea, isConvexQuad, type Point, type Quad, type Size } from '../geometry';
import { getMean, getSum } from '../math';
import type { Cycle } from './cycles';
import type { Fragment } from './fragments';
import { getOffset, getQuadSides, getTotalLength, type Segment } from './segments';

/** Fractions of the frame's area and of its size. */
const MIN_AREA = 0.03;
const MAX_OVERHANG = 0.25;
/** Perspective does not make one side less than half as long as the opposite one. */
const MIN_OPPOSITE_SIDE_RATIO = 0.5;

/** Keeps the score of a small, partly hidden page positive, so that the weights below apply. */
const SCORE_OFFSET = 40;
const COVERAGE_EXPONENT = 2;
const SIZE_EXPONENT = 0.3;
const WEAK_SIDE_EXPONENT = 0;
const CURVATURE_PENALTY = 4;
/** The user aims at the page. In fractions of the frame. */
const CENTER_FALLOFF = 0.35;
const FRAME_SIDE_WEIGHT = 0.6;

/** A larger outline replaces the best one when it continues its sides, past a fold or color band. */
const MIN_EXTENSION_SCORE_RATIO = 0.8;
const MIN_EXTENSION_AREA_RATIO = 1.08;
const MIN_EXTENSION_COVERAGE = 0.5;
const MIN_SHARED_SIDE_COUNT = 2;

export interface OutlineSide extends Segment {
  /** In clockwise order. Empty when the border of the frame stands in for this side. */
  fragments: Fragment[];
}

/** A candidate for the page's boundary, in pixels. Side `i` is the chord that starts at corner `i`. */
export interface Outline {
  corners: Quad;
  sides: OutlineSide[];
  area: number;
  /** The length of the sides that are inside the frame, and how much of that was traced. */
  perimeter: number;
  tracedLength: number;
  cycleScore: number;
}

function createOutline({ steps, score }: Cycle): Outline {
  const firstIndex = steps.findIndex((step) => step.corners.length > 0) + 1;
  const fragmentsBySide: Fragment[][] = [[], [], [], []];
  const sideEnds: Point[] = [];
  for (const step of [...steps.slice(firstIndex), ...steps.slice(0, firstIndex)]) {
    fragmentsBySide[sideEnds.length].push(step.fragment);
    sideEnds.push(...step.corners);
  }
  const corners: Quad = [sideEnds[3], sideEnds[0], sideEnds[1], sideEnds[2]];
  const sides = getQuadSides(corners).map((side, index) => ({
    ...side,
    fragments: fragmentsBySide[index],
  }));
  return {
    corners,
    sides,
    area: getPolygonArea(corners),
    perimeter: getTotalLength(sides.filter((side) => !isFrameSide(side))),
    tracedLength: getSum(
      sides.map((side) => Math.min(side.length, getTotalLength(side.fragments))),
    ),
    cycleScore: score,
  };
}

export function isFrameSide(side: OutlineSide): boolean {
  return side.fragments.length === 0;
}

function hasPageShape({ corners, sides, area }: Outline, { width, height }: Size): boolean {
  const isNearFrame = ([x, y]: Point) =>
    Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) <= 0.5 + MAX_OVERHANG;
  return (
    area >= MIN_AREA * width * height &&
    sides.every(
      (side, index) => side.length >= MIN_OPPOSITE_SIDE_RATIO * sides[(index + 2) % 4].length,
    ) &&
    corners.every(isNearFrame) &&
    isConvexQuad(corners)
  );
}

/** The area between a side's fragments and its chord. */
function getDeviationArea(side: OutlineSide): number {
  return getSum(
    side.fragments.map(
      ({ start, end, length }) =>
        (length * (Math.abs(getOffset(side, start)) + Math.abs(getOffset(side, end)))) / 2,
    ),
  );
}

function scoreOutline(outline: Outline, { width, height }: Size): number {
  const { corners, sides, area, perimeter, tracedLength, cycleScore } = outline;
  const centerDistance = Math.hypot(
    getMean(corners.map(([x]) => x)) / width - 0.5,
    getMean(corners.map(([, y]) => y)) / height - 0.5,
  );
  return (
    (cycleScore + SCORE_OFFSET) *
    (tracedLength / perimeter) ** COVERAGE_EXPONENT *
    (400 / perimeter) ** SIZE_EXPONENT *
    Math.min(
      ...sides.map((s) =>
        isFrameSide(s) ? 1 : getSum(s.fragments.map((f) => f.reward)) / s.length,
      ),
    ) **
      WEAK_SIDE_EXPONENT *
    Math.exp((-CURVATURE_PENALTY * getSum(sides.map(getDeviationArea))) / area) *
    Math.exp(-((centerDistance / CENTER_FALLOFF) ** 2)) *
    FRAME_SIDE_WEIGHT ** sides.filter(isFrameSide).length
  );
}

function isExtension(larger: Outline, smaller: Outline): boolean {
  const fragments = new Set(larger.sides.flatMap((side) => side.fragments));
  const sharedSides = smaller.sides.filter((side) =>
    side.fragments.some((fragment) => fragments.has(fragment)),
  );
  return (
    larger.area > MIN_EXTENSION_AREA_RATIO * smaller.area &&
    larger.tracedLength - smaller.tracedLength >
      MIN_EXTENSION_COVERAGE * (larger.perimeter - smaller.perimeter) &&
    sharedSides.length >= MIN_SHARED_SIDE_COUNT
  );
}

/** Returns the most complete of the `cycles` that have the shape of a page. */
export function selectOutline(cycles: readonly Cycle[], frame: Size): Outline | null {
  const candidates = cycles
    .map(createOutline)
    .filter((outline) => hasPageShape(outline, frame))
    .map((outline) => ({ outline, score: scoreOutline(outline, frame) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  if (candidates.length === 0) return null;
  return candidates
    .filter(({ score }) => score >= MIN_EXTENSION_SCORE_RATIO * candidates[0].score)
    .map(({ outline }) => outline)
    .reduce((selected, outline) => (isExtension(outline, selected) ? outline : selected));
}
