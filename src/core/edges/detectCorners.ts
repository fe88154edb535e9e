import {
  FULL_FRAME,
  getPolygonArea,
  isConvexQuad,
  mapQuad,
  type Point,
  type Quad,
} from '../geometry';
import { getMean } from '../math';
import type { RgbaImage } from './types';

/** The long side, in pixels, of the frame that `detectCorners` expects. */
export const DETECTION_SIZE = 256;
const MIN_CONTRAST = 12;
const MIN_AREA = 0.05;
const MAX_AREA = 0.8;

/** Returns the page's corners (0–1, clockwise from the top left), or null to keep the full frame. */
export function detectCorners({ width, height, data }: RgbaImage): Quad | null {
  const blues = Array.from({ length: width * height }, (_, index) => data[index * 4 + 2]);
  const threshold = getMean(blues) + MIN_CONTRAST;
  const points: Point[] = [];
  blues.forEach((blue, index) => {
    if (blue > threshold)
      points.push([(index % width) / width, Math.floor(index / width) / height]);
  });
  if (points.length === 0) return null;
  const corners = mapQuad(FULL_FRAME, ([cornerX, cornerY]) => {
    const project = ([x, y]: Point) => x * (cornerX - 0.5) * width + y * (cornerY - 0.5) * height;
    return points.reduce((best, point) => (project(point) > project(best) ? point : best));
  });
  const area = getPolygonArea(corners);
  return isConvexQuad(corners) && area > MIN_AREA && area < MAX_AREA ? corners : null;
}
