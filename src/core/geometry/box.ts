import { clamp } from '../math';
import type { Box, Point, Quad, QuarterTurns, Size } from './types';

export function getBoxArea(box: Box): number {
  return box.w * box.h;
}

export function getBoxCenter({ x, y, w, h }: Box): Point {
  return [x + w / 2, y + h / 2];
}

export function getBoxCorners({ x, y, w, h }: Box): Quad {
  return [
    [x, y],
    [x + w, y],
    [x + w, y + h],
    [x, y + h],
  ];
}

export function getBoundingBox(points: readonly Point[]): Box {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
}

export function uniteBoxes(boxes: readonly Box[]): Box {
  return getBoundingBox(boxes.flatMap(getBoxCorners));
}

export function getIntersectionArea(a: Box, b: Box): number {
  const width = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
  return Math.max(0, width) * Math.max(0, height);
}

/** The fraction of `target` that lies inside `cover`. */
export function getCoverage(target: Box, cover: Box): number {
  const area = getBoxArea(target);
  return area > 0 ? getIntersectionArea(target, cover) / area : 0;
}

export function containsPoint(box: Box, [x, y]: Point): boolean {
  return x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h;
}

export function padBox(box: Box, paddingX: number, paddingY = paddingX): Box {
  return {
    x: box.x - paddingX,
    y: box.y - paddingY,
    w: box.w + 2 * paddingX,
    h: box.h + 2 * paddingY,
  };
}

/** Clips a normalised box to its image. */
export function clampBox(box: Box): Box {
  const x = clamp(box.x, 0, 1);
  const y = clamp(box.y, 0, 1);
  return { x, y, w: clamp(box.x + box.w, 0, 1) - x, h: clamp(box.y + box.h, 0, 1) - y };
}

/** Converts a normalised box to pixels. */
export function scaleBox({ x, y, w, h }: Box, { width, height }: Size): Box {
  return { x: x * width, y: y * height, w: w * width, h: h * height };
}

/** Converts a pixel box to 0–1 of an image of the given size. */
export function normalizeBox({ x, y, w, h }: Box, { width, height }: Size): Box {
  return { x: x / width, y: y / height, w: w / width, h: h / height };
}

/** Returns the position of a normalised box after its image is rotated clockwise. */
export function rotateBox(box: Box, quarterTurns: QuarterTurns): Box {
  let rotated = box;
  for (let turn = 0; turn < quarterTurns; turn++) {
    rotated = { x: 1 - rotated.y - rotated.h, y: rotated.x, w: rotated.h, h: rotated.w };
  }
  return rotated;
}
