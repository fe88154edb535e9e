import {
  FULL_FRAME,
  getDistance,
  mapQuad,
  scaleQuad,
  type Point,
  type Quad,
  type Size,
} from '../geometry';
import { getSum } from '../math';

/** A directed line segment, in pixels. On a clockwise outline the page lies to its right. */
export interface Segment {
  start: Point;
  end: Point;
  /** Unit vector from `start` to `end`. */
  direction: Point;
  length: number;
}

export function createSegment(start: Point, end: Point): Segment {
  const length = getDistance(start, end);
  const direction: Point = [(end[0] - start[0]) / length, (end[1] - start[1]) / length];
  return { start, end, direction, length };
}

/** The point `position` pixels along the segment's line and `offset` pixels to its right. */
export function getPointAt({ start, direction }: Segment, position: number, offset = 0): Point {
  return [
    start[0] + direction[0] * position - direction[1] * offset,
    start[1] + direction[1] * position + direction[0] * offset,
  ];
}

/** Signed distance of `point` along the segment's line, from its start. */
export function getPosition({ start, direction }: Segment, point: Point): number {
  return (point[0] - start[0]) * direction[0] + (point[1] - start[1]) * direction[1];
}

/** Signed distance of `point` from the segment's line, positive to its right. */
export function getOffset({ start, direction }: Segment, point: Point): number {
  return (point[1] - start[1]) * direction[0] - (point[0] - start[0]) * direction[1];
}

/** Clockwise rotation from one direction to the other, in degrees from -180 to 180. */
export function getTurnAngle({ direction: from }: Segment, { direction: to }: Segment): number {
  const radians = Math.atan2(from[0] * to[1] - from[1] * to[0], from[0] * to[0] + from[1] * to[1]);
  return (radians * 180) / Math.PI;
}

/** Intersects the lines through two segments, which must not be parallel. */
export function intersectLines(first: Segment, second: Segment): Point {
  const sine = first.direction[0] * second.direction[1] - first.direction[1] * second.direction[0];
  return getPointAt(first, getOffset(second, first.start) / sine);
}

/** Total least squares fit, directed from the first of `points` to the last. */
export function fitSegment(points: readonly Point[]): Segment {
  const count = points.length;
  let sumX = 0;
  let sumY = 0;
  let sumXY = 0;
  let sumSquareDifference = 0;
  for (let index = 0; index < count; index++) {
    const x = points[index][0];
    const y = points[index][1];
    sumX += x;
    sumY += y;
    sumXY += x * y;
    sumSquareDifference += x * x - y * y;
  }
  const angle =
    Math.atan2(
      2 * (count * sumXY - sumX * sumY),
      count * sumSquareDifference - sumX * sumX + sumY * sumY,
    ) / 2;
  const center: Point = [sumX / count, sumY / count];
  const axis = createSegment(center, [center[0] + Math.cos(angle), center[1] + Math.sin(angle)]);
  return createSegment(
    getPointAt(axis, getPosition(axis, points[0])),
    getPointAt(axis, getPosition(axis, points[count - 1])),
  );
}

export function getMidpoint(segment: Segment): Point {
  return getPointAt(segment, segment.length / 2);
}

export function getTotalLength(segments: readonly Segment[]): number {
  return getSum(segments.map(({ length }) => length));
}

/** The sides of `quad`; side `i` starts at corner `i`. */
export function getQuadSides(quad: Quad): Segment[] {
  return quad.map((corner, index) => createSegment(corner, quad[(index + 1) % 4]));
}

/** The inverse of `getQuadSides`, for four lines that need not meet at their ends. */
export function intersectSides(sides: readonly Segment[]): Quad {
  return mapQuad(FULL_FRAME, (_, index) => intersectLines(sides[(index + 3) % 4], sides[index]));
}

/** Signed distance of `point` from the nearest of a clockwise quad's `sides`, positive inside. */
export function getInsideDistance(sides: readonly Segment[], point: Point): number {
  return Math.min(
    getOffset(sides[0], point),
    getOffset(sides[1], point),
    getOffset(sides[2], point),
    getOffset(sides[3], point),
  );
}

/** Signed difference, in degrees, between `angle` and the nearest multiple of `period`. */
export function wrapAngle(angle: number, period: number): number {
  return angle - period * Math.round(angle / period);
}

/** Converts a pixel quad to 0–1 of an image of the given size. */
export function normalizeQuad(quad: Quad, { width, height }: Size): Quad {
  return scaleQuad(quad, { width: 1 / width, height: 1 / height });
}
