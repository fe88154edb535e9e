import type { Size } from '../geometry';
import { getMean, getSum } from '../math';
import type { Cycle } from './cycles';
import {
  createOutline,
  getTracedFraction,
  hasPageShape,
  isFrameSide,
  type Outline,
  type OutlineSide,
} from './outlines';
import { isPrintedRegion, partitionCells, type Cell } from './printCells';
import { getInsideDistance, getOffset, getTotalLength } from './segments';

/** Keeps the score of a small, partly hidden page positive, so that the weights below apply. */
const SCORE_OFFSET = 40;
const COVERAGE_EXPONENT = 2;
/** Partly offsets the larger sum of rewards that a long outline, such as a desk's, collects. */
const SIZE_EXPONENT = -0.3;
const CURVATURE_PENALTY = 4;
/** The user aims at the page. In fractions of the frame. */
const CENTER_FALLOFF = 0.35;
const FRAME_SIDE_WEIGHT = 0.6;

/** A larger outline replaces the best one when it continues its sides, past a fold or color band. */
const MIN_EXTENSION_SCORE_RATIO = 0.8;
const MIN_EXTENSION_AREA_RATIO = 1.08;
const MIN_EXTENSION_COVERAGE = 0.5;
const MIN_SHARED_SIDE_COUNT = 2;
/** It does so too, whatever its score, when it encloses the best one and the print around that. */
const MIN_ENCLOSURE_COVERAGE = 0.5;
const ENCLOSURE_TOLERANCE = 3;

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
  const { corners, sides, area, perimeter, cycleScore } = outline;
  const centerDistance = Math.hypot(
    getMean(corners.map(([x]) => x)) / width - 0.5,
    getMean(corners.map(([, y]) => y)) / height - 0.5,
  );
  return (
    (cycleScore + SCORE_OFFSET) *
    getTracedFraction(outline) ** COVERAGE_EXPONENT *
    perimeter ** SIZE_EXPONENT *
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
    larger.tracedLength - smaller.tracedLength >
      MIN_EXTENSION_COVERAGE * (larger.perimeter - smaller.perimeter) &&
    sharedSides.length >= MIN_SHARED_SIDE_COUNT
  );
}

function enclosesMorePrint(larger: Outline, smaller: Outline, cells: readonly Cell[]): boolean {
  const isEnclosure =
    larger.sides.every(
      (side) => getTotalLength(side.fragments) >= MIN_ENCLOSURE_COVERAGE * side.length,
    ) &&
    smaller.corners.every(
      (corner) => getInsideDistance(larger.sides, corner) >= -ENCLOSURE_TOLERANCE,
    );
  if (!isEnclosure) return false;
  const { inside, outside } = partitionCells(cells, larger.corners);
  return isPrintedRegion(partitionCells(inside, smaller.corners).outside, outside);
}

/** Returns the most complete of the `cycles` that have the shape of a page. */
export function selectOutline(
  cycles: readonly Cycle[],
  cells: readonly Cell[],
  frame: Size,
): Outline | null {
  const candidates = cycles
    .map(createOutline)
    .filter((outline) => hasPageShape(outline.corners, frame))
    .map((outline) => ({ outline, score: scoreOutline(outline, frame) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  if (candidates.length === 0) return null;

  let selected = candidates[0].outline;
  for (const { outline, score } of candidates) {
    if (outline.area < MIN_EXTENSION_AREA_RATIO * selected.area) continue;
    const isComparable = score >= MIN_EXTENSION_SCORE_RATIO * candidates[0].score;
    if (
      (isComparable && isExtension(outline, selected)) ||
      enclosesMorePrint(outline, selected, cells)
    ) {
      selected = outline;
    }
  }
  return selected;
}
