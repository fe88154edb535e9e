import type { Point, Size } from '../geometry';
import type { Fragment } from './fragments';
import { getColorSimilarity, getColorStep } from './pixels';
import { getOffset, getPointAt, getPosition, getTurnAngle, intersectLines } from './segments';
import type { RgbaImage } from './types';

/** Turn angles, in degrees: a bend in a folded side, a corner, and a side outside the frame. */
const MAX_BEND_ANGLE = 40;
const MIN_CORNER_ANGLE = 50;
const MAX_CORNER_ANGLE = 130;
const MIN_REVERSAL_ANGLE = 155;

/** Distances, in pixels. A gap is where a thumb hides the edge or it is too faint to trace. */
const MAX_GAP = 70;
const MAX_OVERLAP = 10;
const MAX_LATERAL_SHIFT = 8;
const MAX_FRAME_GAP = 20;
const MIN_FRAME_SIDE_LENGTH = 15;

/** Costs, in the unit of a fragment's reward: one pixel of clear edge. */
const GAP_COST = 0.3;
/** High, because a page's edge stops at its corner, while a line of the background runs on. */
const OVERLAP_COST = 2.5;
const OFF_FRAME_COST = 0.1;
const LATERAL_SHIFT_COST = 1.5;
const BEND_COST_PER_DEGREE = 0.2;
const SKEW_COST_PER_DEGREE = 0.1;
const FRAME_SIDE_COST = 10;
/** A margin mostly keeps its color; the limit allows for a card with a color band. */
const MARGIN_CHANGE_COST = 0.25;
const MAX_MARGIN_CHANGE_COST = 18;
/** So does the gradient across the edge, unless the outline leaves the page for another object. */
const GRADIENT_CHANGE_COST = 6;

interface Join {
  cost: number;
  /** The page corners passed on the way: none, one, or two along the border of the frame. */
  corners: Point[];
}

/** A way for an outline to continue from one fragment to the fragment at index `target`. */
export interface Link extends Join {
  target: number;
}

/** The distance from `point` to the frame's border, along `direction` or (`sign` -1) against it. */
function getFrameDistance(point: Point, direction: Point, sign: 1 | -1, frame: Size): number {
  return Math.min(
    (sign * direction[0] > 0 ? frame.width - point[0] : point[0]) / Math.abs(direction[0]),
    (sign * direction[1] > 0 ? frame.height - point[1] : point[1]) / Math.abs(direction[1]),
  );
}

function getGapCost(gap: number): number {
  return gap < 0 ? -gap * OVERLAP_COST : gap * GAP_COST;
}

function joinAlongSide(from: Fragment, to: Fragment, angle: number): Join | null {
  const gap = getPosition(from, to.start) - from.length;
  if (gap < -MAX_OVERLAP || gap > MAX_GAP) return null;
  const startOffset = getOffset(from, to.start);
  const endOffset = getOffset(to, from.end);
  // Offsets of one sign mean that the two lines meet inside the gap.
  const shift =
    startOffset * endOffset > 0 ? 0 : Math.min(Math.abs(startOffset), Math.abs(endOffset));
  if (shift > MAX_LATERAL_SHIFT) return null;
  return {
    cost: getGapCost(gap) + Math.abs(angle) * BEND_COST_PER_DEGREE + shift * LATERAL_SHIFT_COST,
    corners: [],
  };
}

function joinAtCorner(from: Fragment, to: Fragment, angle: number, frame: Size): Join | null {
  const corner = intersectLines(from, to);
  const exitGap = getPosition(from, corner) - from.length;
  if (exitGap < -MAX_OVERLAP) return null;
  const entryGap = -getPosition(to, corner);
  if (entryGap < -MAX_OVERLAP) return null;
  const visibleExitGap = Math.min(exitGap, getFrameDistance(from.end, from.direction, 1, frame));
  const visibleEntryGap = Math.min(entryGap, getFrameDistance(to.start, to.direction, -1, frame));
  if (visibleExitGap > MAX_GAP || visibleEntryGap > MAX_GAP) return null;
  return {
    cost:
      getGapCost(visibleExitGap) +
      getGapCost(visibleEntryGap) +
      (exitGap - visibleExitGap + entryGap - visibleEntryGap) * OFF_FRAME_COST +
      Math.abs(angle - 90) * SKEW_COST_PER_DEGREE,
    corners: [corner],
  };
}

/** Joins opposite sides of a page that runs out of the frame, as a long receipt does. */
function joinAlongFrame(from: Fragment, to: Fragment, frame: Size): Join | null {
  if (getOffset(from, to.start) < MIN_FRAME_SIDE_LENGTH) return null;
  const exitGap = getFrameDistance(from.end, from.direction, 1, frame);
  const entryGap = getFrameDistance(to.start, to.direction, -1, frame);
  if (exitGap > MAX_FRAME_GAP || entryGap > MAX_FRAME_GAP) return null;
  const exit = getPointAt(from, from.length + exitGap);
  const entry = getPointAt(to, -entryGap);
  const isSameBorder = Math.abs(exit[0] - entry[0]) < 1 || Math.abs(exit[1] - entry[1]) < 1;
  if (!isSameBorder) return null;
  return { cost: getGapCost(exitGap + entryGap) + FRAME_SIDE_COST, corners: [exit, entry] };
}

function joinFragments(from: Fragment, to: Fragment, frame: Size): Join | null {
  const angle = getTurnAngle(from, to);
  if (Math.abs(angle) <= MAX_BEND_ANGLE) return joinAlongSide(from, to, angle);
  if (Math.abs(angle) >= MIN_REVERSAL_ANGLE) return joinAlongFrame(from, to, frame);
  if (angle < MIN_CORNER_ANGLE || angle > MAX_CORNER_ANGLE) return null;
  return joinAtCorner(from, to, angle, frame);
}

function getColorCost({ data }: RgbaImage, from: Fragment, to: Fragment): number {
  const marginChange = getColorStep(data, from.marginIndex, to.marginIndex);
  const gradientSimilarity = Math.max(0, getColorSimilarity(from.gradientColor, to.gradientColor));
  return (
    Math.min(MAX_MARGIN_CHANGE_COST, marginChange * MARGIN_CHANGE_COST) +
    (1 - gradientSimilarity) * GRADIENT_CHANGE_COST
  );
}

/** Returns the outgoing links of each fragment. */
export function linkFragments(image: RgbaImage, fragments: readonly Fragment[]): Link[][] {
  return fragments.map((from) => {
    const links: Link[] = [];
    for (let target = 0; target < fragments.length; target++) {
      const to = fragments[target];
      const join = from === to ? null : joinFragments(from, to, image);
      if (!join) continue;
      links.push({
        target,
        corners: join.corners,
        cost: join.cost + getColorCost(image, from, to),
      });
    }
    return links;
  });
}
