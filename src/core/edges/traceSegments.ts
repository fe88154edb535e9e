import type { Point } from '../geometry';
import { findAnchors } from './anchors';
import { getColorStep, getEdgeTangent, getPixelIndex } from './pixels';
import { createSegment, fitSegment, getOffset, type Segment } from './segments';
import type { RgbaImage } from './types';

/** Bounds the time spent on a cluttered frame. */
const MAX_CHAIN_COUNT = 280;
/** Pixels between the points of a chain, and the longest jump over a break in its edge. */
const POINT_SPACING = 2;
const MAX_JUMP = 4;
const MIN_CHAIN_STEP = 3;
/** A chain ends where its edge fades to this fraction, or it would run on into the background. */
const MIN_STEP_RATIO = 0.3;
/** Cosine of the largest angle between a point's tangent and its chain. */
const MIN_ALIGNMENT = 0.92;
/** A chain's direction and step are averaged over about this many points. */
const AVERAGING_WINDOW = 4;
const MIN_POINT_COUNT = 4;
/** A chain is split where it leaves its chord by more pixels than this. */
const MAX_DEVIATION = 0.95;

interface EdgePoint {
  index: number;
  /** Sub-pixel position. */
  point: Point;
  step: number;
}

/** Finds the peak of the color step within a pixel of (x, y), across a horizontal or vertical edge. */
function locateEdge(
  { width, height, data }: RgbaImage,
  x: number,
  y: number,
  isHorizontal: boolean,
): EdgePoint | null {
  if (x < 1 || y < 1 || x > width - 2 || y > height - 2) return null;
  const stride = isHorizontal ? width : 1;
  const last = (isHorizontal ? height : width) - 2;
  let across = isHorizontal ? y : x;
  let index = y * width + x;
  let step = getColorStep(data, index - stride, index + stride);
  let before = across > 1 ? getColorStep(data, index - 2 * stride, index) : 0;
  let after = across < last ? getColorStep(data, index, index + 2 * stride) : 0;
  if (after > step && after > before) {
    across++;
    index += stride;
    before = step;
    step = after;
    after = across < last ? getColorStep(data, index, index + 2 * stride) : 0;
  } else if (before > step) {
    across--;
    index -= stride;
    after = step;
    step = before;
    before = across > 1 ? getColorStep(data, index - 2 * stride, index) : 0;
  }
  const curvature = 2 * step - before - after;
  if (before > step || after > step || curvature === 0) return null;
  const peak = across + 0.5 + (after - before) / (2 * curvature);
  return { index, step, point: isHorizontal ? [x + 0.5, peak] : [peak, y + 0.5] };
}

/** Follows an edge from `origin` in one direction, and marks its pixels in `claimed`. */
function followEdge(
  image: RgbaImage,
  claimed: Uint8Array,
  origin: EdgePoint,
  [directionX, directionY]: Point,
): EdgePoint[] {
  const chain: EdgePoint[] = [];
  let { point, step: meanStep } = origin;
  let jump = POINT_SPACING;
  while (jump <= MAX_JUMP) {
    const isHorizontal = directionX * directionX > directionY * directionY;
    const scale = jump / Math.abs(isHorizontal ? directionX : directionY);
    const x = Math.floor(point[0] + directionX * scale);
    const y = Math.floor(point[1] + directionY * scale);
    jump += POINT_SPACING;
    const next = locateEdge(image, x, y, isHorizontal);
    if (!next || claimed[next.index]) continue;
    if (next.step < Math.max(MIN_CHAIN_STEP, meanStep * MIN_STEP_RATIO)) continue;
    const tangent = getEdgeTangent(image, next.index);
    const alignment = tangent[0] * directionX + tangent[1] * directionY;
    // Polarity is ignored: a page's edge passes over both lighter and darker ground.
    if (Math.abs(alignment) < MIN_ALIGNMENT) continue;

    chain.push(next);
    claimed[next.index] = 1;
    const midpoint: Point = [(point[0] + next.point[0]) / 2, (point[1] + next.point[1]) / 2];
    claimed[getPixelIndex(image, midpoint)] = 1;
    const weight = 1 / Math.min(chain.length, AVERAGING_WINDOW);
    meanStep += (next.step - meanStep) * weight;
    directionX += tangent[0] * alignment * weight;
    directionY += tangent[1] * alignment * weight;
    const norm = Math.sqrt(directionX * directionX + directionY * directionY);
    directionX /= norm;
    directionY /= norm;
    point = next.point;
    jump = POINT_SPACING;
  }
  return chain;
}

/** Douglas–Peucker. */
function splitChain(points: Point[]): Segment[] {
  if (points.length < MIN_POINT_COUNT) return [];
  const chord = createSegment(points[0], points[points.length - 1]);
  let splitIndex = 0;
  let maxDeviation = MAX_DEVIATION;
  for (let index = 1; index < points.length - 1; index++) {
    const deviation = Math.abs(getOffset(chord, points[index]));
    if (deviation > maxDeviation) {
      maxDeviation = deviation;
      splitIndex = index;
    }
  }
  if (splitIndex === 0) return [fitSegment(points)];
  return splitChain(points.slice(0, splitIndex + 1)).concat(splitChain(points.slice(splitIndex)));
}

/**
 * Follows the image's most prominent edges and splits them into straight segments. Gradients are
 * computed only along those edges: a pass over every pixel is too slow without a JIT.
 */
export function traceSegments(image: RgbaImage): Segment[] {
  const { width, height } = image;
  const claimed = new Uint8Array(width * height);
  const segments: Segment[] = [];
  const neighborOffsets = [0, -1, 1, -width, width];
  let chainCount = 0;
  for (const anchor of findAnchors(image)) {
    if (neighborOffsets.some((offset) => claimed[anchor + offset])) continue;
    const [x, y] = getEdgeTangent(image, anchor);
    const origin = locateEdge(image, anchor % width, Math.floor(anchor / width), x * x > y * y);
    if (!origin) continue;
    claimed[origin.index] = 1;
    const chain = followEdge(image, claimed, origin, [-x, -y])
      .reverse()
      .concat(origin, followEdge(image, claimed, origin, [x, y]));
    segments.push(...splitChain(chain.map(({ point }) => point)));
    if (++chainCount === MAX_CHAIN_COUNT) break;
  }
  return segments;
}
