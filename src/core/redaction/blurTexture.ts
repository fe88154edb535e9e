import type { RgbaImage } from '../edges';
import { containsPoint, padBox, type Box, type Point, type Size } from '../geometry';
import { clamp, getMedian } from '../math';

const SAMPLE_OFFSET_PIXELS = 4;
const SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];
/** Used when every sample point is hidden or outside the page. */
const FALLBACK_COLOR = [235, 235, 235];
const CELLS_ACROSS_SHORT_SIDE = 4;
const MAX_CELLS_PER_SIDE = 256;
const EDGE_BRIGHTNESS = 0.88;
const MIN_BRIGHTNESS = 0.4;
const BRIGHTNESS_RANGE = 0.4;

/** Pixel positions around `box` that are on the page and outside all of `hiddenBoxes`. */
export function listSamplePoints(box: Box, hiddenBoxes: readonly Box[], size: Size): Point[] {
  const { x, y, w, h } = padBox(box, SAMPLE_OFFSET_PIXELS);
  const page = { x: 0, y: 0, w: size.width - 1, h: size.height - 1 };
  return SAMPLE_FRACTIONS.flatMap((fraction): Point[] => {
    const column = Math.round(x + w * fraction);
    const row = Math.round(y + h * fraction);
    return [
      [column, y],
      [column, y + h],
      [x, row],
      [x + w, row],
    ];
  }).filter(
    (point) =>
      containsPoint(page, point) && !hiddenBoxes.some((hidden) => containsPoint(hidden, point)),
  );
}

/** Deterministic noise in [0, 1). */
function getNoise(x: number, y: number): number {
  const hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1);
  return (Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32;
}

/**
 * A small opaque image that looks like blurred print when it is stretched over `box`. A real blur
 * can be reversed, so this depends only on the box's position and on the colours around it.
 */
export function createBlurTexture(box: Box, samples: readonly ArrayLike<number>[]): RgbaImage {
  const colors = samples.length > 0 ? samples : [FALLBACK_COLOR];
  const background = [0, 1, 2].map((channel) => getMedian(colors.map((color) => color[channel])));
  const cellSize = Math.min(box.w, box.h) / CELLS_ACROSS_SHORT_SIDE;
  const width = clamp(Math.round(box.w / cellSize), 1, MAX_CELLS_PER_SIDE);
  const height = clamp(Math.round(box.h / cellSize), 1, MAX_CELLS_PER_SIDE);

  const data = new Uint8Array(width * height * 4);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const isEdge = row === 0 || column === 0 || row === height - 1 || column === width - 1;
      const brightness = isEdge
        ? EDGE_BRIGHTNESS
        : MIN_BRIGHTNESS + BRIGHTNESS_RANGE * getNoise(box.x + column, box.y + row);
      data.set([...background.map((value) => value * brightness), 255], (row * width + column) * 4);
    }
  }
  return { width, height, data };
}
