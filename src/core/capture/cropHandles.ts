import { getPolygonArea, isConvexQuad, type Point, type Quad } from '../geometry';

// A handle moves one corner, or the two corners of a side. The worklets run on the UI thread during
// a drag, where they can call only other worklets.

const MIN_CROP_AREA = 0.005;

/** A coordinate that edge detection put outside the photo may stay there, but moves no further out. */
function moveCoordinate(value: number, offset: number): number {
  'worklet';
  return Math.min(Math.max(value + offset, Math.min(0, value)), Math.max(1, value));
}

export function getHandlePoint(corners: Quad, cornerIndexes: readonly number[]): Point {
  'worklet';
  const [startX, startY] = corners[cornerIndexes[0]];
  const [endX, endY] = corners[cornerIndexes[cornerIndexes.length - 1]];
  return [(startX + endX) / 2, (startY + endY) / 2];
}

/** A side moves only across its own direction. */
function constrainOffset(corners: Quad, cornerIndexes: readonly number[], offset: Point): Point {
  'worklet';
  if (cornerIndexes.length === 1) return offset;
  const [start, end] = cornerIndexes.map((index) => corners[index]);
  const isHorizontal = Math.abs(end[0] - start[0]) > Math.abs(end[1] - start[1]);
  return isHorizontal ? [0, offset[1]] : [offset[0], 0];
}

export function moveHandle(corners: Quad, cornerIndexes: readonly number[], offset: Point): Quad {
  'worklet';
  const [offsetX, offsetY] = constrainOffset(corners, cornerIndexes, offset);
  const moveCorner = (index: number): Point => {
    const [x, y] = corners[index];
    if (!cornerIndexes.includes(index)) return [x, y];
    return [moveCoordinate(x, offsetX), moveCoordinate(y, offsetY)];
  };
  return [moveCorner(0), moveCorner(1), moveCorner(2), moveCorner(3)];
}

export function isValidCrop(corners: Quad): boolean {
  return isConvexQuad(corners) && getPolygonArea(corners) >= MIN_CROP_AREA;
}
