import { FULL_FRAME, limitSize, scaleQuad, type Quad } from '../geometry';
import { DETECTION_SIZE, detectCorners } from './detectCorners';
import { refineCorners } from './refineCorners';
import { normalizeQuad } from './segments';
import type { PixelSource } from './types';

/** Runs `detectCorners` on a photo, and refines its result at a higher resolution. */
export function findPageCorners(source: PixelSource): Quad | null {
  const { size } = source;
  const frame = source.sampleQuad(FULL_FRAME, limitSize(size, DETECTION_SIZE));
  const corners = detectCorners(frame);
  if (!corners) return null;
  return normalizeQuad(
    refineCorners(source, scaleQuad(corners, size), size.width / frame.width),
    size,
  );
}
