import type { Size } from '../../geometry';
import { clamp } from '../../math';
import { createPlane, mapPlane, type Plane } from '../plane';

/** Averages the known values of each 2 × 2 block. */
function halvePlane({ width, height, values }: Plane, isKnown: Uint8Array) {
  const size: Size = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const sums = new Uint16Array(size.width * size.height);
  const counts = new Uint8Array(sums.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (!isKnown[y * width + x]) continue;
      const block = (y >> 1) * size.width + (x >> 1);
      sums[block] += values[y * width + x];
      counts[block]++;
    }
  }
  const plane = mapPlane(createPlane(size), (_, block) =>
    Math.round(sums[block] / Math.max(1, counts[block])),
  );
  return { plane, isKnown: counts };
}

/** Interpolates the half-size `plane` at a pixel of the full-size one. */
function sampleHalfPlane({ width, height, values }: Plane, x: number, y: number): number {
  const nearColumn = x >> 1;
  const farColumn = clamp(nearColumn + (x % 2 ? 1 : -1), 0, width - 1);
  const nearRow = (y >> 1) * width;
  const farRow = clamp((y >> 1) + (y % 2 ? 1 : -1), 0, height - 1) * width;
  const near = 3 * values[nearRow + nearColumn] + values[nearRow + farColumn];
  const far = 3 * values[farRow + nearColumn] + values[farRow + farColumn];
  return Math.round((3 * near + far) / 16);
}

/** Fills the unknown values smoothly from the known ones, by pull-push interpolation. */
export function inpaintPlane(plane: Plane, isKnown: Uint8Array): Plane {
  if (plane.values.length === 1 || !isKnown.includes(0)) return plane;
  const half = halvePlane(plane, isKnown);
  const filledHalf = inpaintPlane(half.plane, half.isKnown);
  return mapPlane(plane, (value, index) =>
    isKnown[index]
      ? value
      : sampleHalfPlane(filledHalf, index % plane.width, Math.floor(index / plane.width)),
  );
}
