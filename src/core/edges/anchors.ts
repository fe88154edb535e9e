import { getColorStep } from './pixels';
import type { RgbaImage } from './types';

const SCANLINE_SPACING = 8;
const MIN_ANCHOR_STEP = 5;
/** Sensor noise, in gray levels. */
const ANCHOR_NOISE_STEP = 4;
const MIN_PROMINENCE = 1;
/** An edge blurs over the nearer pixels, so flatness is measured from 2 to 4 pixels away. */
const NEIGHBORHOOD_RADIUS = 4;

interface Anchor {
  index: number;
  prominence: number;
}

function scanLine(data: Uint8Array, firstIndex: number, stride: number, length: number): Anchor[] {
  const steps = new Int16Array(length + 2 * NEIGHBORHOOD_RADIUS);
  for (let position = 1; position < length - 1; position++) {
    const index = firstIndex + position * stride;
    steps[position + NEIGHBORHOOD_RADIUS] = getColorStep(data, index - stride, index + stride);
  }
  const anchors: Anchor[] = [];
  for (let position = 1; position < length - 1; position++) {
    const center = position + NEIGHBORHOOD_RADIUS;
    const step = steps[center];
    if (step < MIN_ANCHOR_STEP || step <= steps[center - 1] || step < steps[center + 1]) continue;
    const flatSideStep = Math.min(
      Math.max(steps[center - 2], steps[center - 3], steps[center - 4]),
      Math.max(steps[center + 2], steps[center + 3], steps[center + 4]),
    );
    const prominence = step / (flatSideStep + ANCHOR_NOISE_STEP);
    if (prominence >= MIN_PROMINENCE)
      anchors.push({ index: firstIndex + position * stride, prominence });
  }
  return anchors;
}

/**
 * Returns the indices of pixels where a sparse grid of scanlines crosses a color step with one flat
 * side, as a page's margin is, most prominent first. Print and foliage have no flat side.
 */
export function findAnchors({ width, height, data }: RgbaImage): number[] {
  const anchors: Anchor[] = [];
  for (let y = SCANLINE_SPACING / 2; y < height - 1; y += SCANLINE_SPACING) {
    anchors.push(...scanLine(data, y * width, 1, width));
  }
  for (let x = SCANLINE_SPACING / 2; x < width - 1; x += SCANLINE_SPACING) {
    anchors.push(...scanLine(data, x, width, height));
  }
  return anchors.sort((a, b) => b.prominence - a.prominence).map(({ index }) => index);
}
