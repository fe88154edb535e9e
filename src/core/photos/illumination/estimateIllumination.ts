import type { RgbaImage } from '../../edges';
import type { ScanMode } from '../../model';
import { closePlane, createPlane } from '../plane';

export const ANALYSIS_PIXEL_COUNT = 50_000;

const MIN_LEVEL = 128;

/** Returns the colour that blank paper has at each position of `page`. */
export function estimateIllumination(page: RgbaImage, mode: ScanMode): RgbaImage {
  const data = new Uint8Array(page.data.length).fill(255);
  if (mode === 'id' || mode === 'card') return { ...page, data };
  for (let channel = 0; channel < 3; channel++) {
    const plane = createPlane(page);
    plane.values = plane.values.map((_, index) => page.data[index * 4 + channel]);
    closePlane(plane, 6).values.forEach((value, index) => {
      data[index * 4 + channel] = Math.max(MIN_LEVEL, value);
    });
  }
  return { ...page, data };
}
