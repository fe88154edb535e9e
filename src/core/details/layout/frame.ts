import {
  getBoundingBox,
  getBoxArea,
  getBoxCenter,
  getBoxCorners,
  type Box,
  type Point,
} from '../../geometry';
import { clamp } from '../../math';

// A text frame is the page's pixel space, rotated so that the text runs left to right.

// Nearer to 45° than this, a bounding box no longer determines the size of its content.
const MIN_DETERMINANT = 0.3;
const MAX_SLICE_COUNT = 6;

function getRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function rotatePoint([x, y]: Point, degrees: number): Point {
  const cos = Math.cos(getRadians(degrees));
  const sin = Math.sin(getRadians(degrees));
  return [x * cos - y * sin, x * sin + y * cos];
}

/** Recovers the rectangle of text that runs at `angle` from its axis-aligned `pageBox`. */
export function convertToFrame(pageBox: Box, angle: number): Box {
  const cos = Math.abs(Math.cos(getRadians(angle)));
  const sin = Math.abs(Math.sin(getRadians(angle)));
  const determinant = cos * cos - sin * sin;
  const w = (pageBox.w * cos - pageBox.h * sin) / determinant;
  const h = (pageBox.h * cos - pageBox.w * sin) / determinant;
  if (Math.abs(determinant) < MIN_DETERMINANT || w <= 0 || h <= 0) {
    return convertToPage(pageBox, -angle);
  }
  const [x, y] = rotatePoint(getBoxCenter(pageBox), -angle);
  return { x: x - w / 2, y: y - h / 2, w, h };
}

export function convertToPage(frameBox: Box, angle: number): Box {
  return getBoundingBox(getBoxCorners(frameBox).map((corner) => rotatePoint(corner, angle)));
}

/**
 * Stored boxes are upright, and one around a long skewed line would also cover its neighbours.
 * `maxExcessArea` is what a slice's upright box may add, as a fraction of the slice.
 */
export function sliceSkewedBox(box: Box, angle: number, maxExcessArea: number): Box[] {
  const excessArea = getBoxArea(convertToPage(box, angle)) / getBoxArea(box) - 1;
  const sliceCount = clamp(Math.ceil(excessArea / maxExcessArea), 1, MAX_SLICE_COUNT);
  const w = box.w / sliceCount;
  return Array.from({ length: sliceCount }, (_, index) => ({ ...box, x: box.x + index * w, w }));
}

/** Negative for boxes that are apart. */
export function getHorizontalOverlap(a: Box, b: Box): number {
  return Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
}

/** Negative for boxes that are apart. */
export function getVerticalOverlap(a: Box, b: Box): number {
  return Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
}
