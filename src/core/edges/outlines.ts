import { getPolygonArea, isConvexQuad, type Point, type Quad, type Size } from '../geometry';
import { getSum } from '../math';
import type { Cycle } from './cycles';
import type { Fragment } from './fragments';
import { getQuadSides, getTotalLength, type Segment } from './segments';

/** Fractions of the frame's area and of its size. */
const MIN_AREA = 0.03;
const MAX_OVERHANG = 0.25;
/** Perspective does not make one side less than half as long as the opposite one. */
const MIN_OPPOSITE_SIDE_RATIO = 0.5;
const MIN_COMPLETE_FRACTION = 0.75;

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

export function createOutline({ steps, score }: Cycle): Outline {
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

export function hasPageShape(corners: Quad, { width, height }: Size): boolean {
  const sides = getQuadSides(corners);
  const isNearFrame = ([x, y]: Point) =>
    Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) <= 0.5 + MAX_OVERHANG;
  return (
    getPolygonArea(corners) >= MIN_AREA * width * height &&
    sides.every(
      (side, index) => side.length >= MIN_OPPOSITE_SIDE_RATIO * sides[(index + 2) % 4].length,
    ) &&
    corners.every(isNearFrame) &&
    isConvexQuad(corners)
  );
}

/** The traced fraction of the outline's perimeter. */
export function getTracedFraction({ tracedLength, perimeter }: Outline): number {
  return tracedLength / perimeter;
}

export function isCompleteOutline(outline: Outline): boolean {
  return getTracedFraction(outline) >= MIN_COMPLETE_FRACTION;
}
