import { FULL_FRAME, limitSize, scaleQuad, type Quad } from '../geometry';
import { DETECTION_SIZE, detectPageQuads } from './detectCorners';
import { selectTopSheet } from './piles';
import { refineCorners } from './refineCorners';
import { normalizeQuad } from './segments';
import type { PixelSource } from './types';

/** Finds the page in a photo as `detectCorners` does, then refines it at a higher resolution. */
export function findPageCorners(source: PixelSource): Quad | null {
  const { size } = source;
  const frame = source.sampleQuad(FULL_FRAME, limitSize(size, DETECTION_SIZE));
  const quads = detectPageQuads(frame);
  if (quads.length === 0) return null;
  const corners = quads.length > 1 ? selectTopSheet(source, quads) : quads[0];
  return normalizeQuad(
    refineCorners(source, scaleQuad(corners, size), size.width / frame.width),
    size,
  );
}
