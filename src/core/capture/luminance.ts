import type { RgbaImage } from '../edges';
import { clamp } from '../math';

/** The green channel of the pixel at `x`, `y`, which is close enough to its luminance. */
export function getLuminance({ width, height, data }: RgbaImage, x: number, y: number): number {
  const column = clamp(Math.floor(x), 0, width - 1);
  const row = clamp(Math.floor(y), 0, height - 1);
  return data[(row * width + column) * 4 + 1];
}
