import { FULL_FRAME, limitSize, type Quad } from '../geometry';
import { DETECTION_SIZE, detectCorners } from './detectCorners';
import type { PixelSource } from './types';

/** Finds the page in a photo. Returns null when there is none, or the photo is already cropped. */
export function findPageCorners(source: PixelSource): Quad | null {
  return detectCorners(source.sampleQuad(FULL_FRAME, limitSize(source.size, DETECTION_SIZE)));
}
