import type { RgbaImage } from '../edges';
import { scaleQuad, type Point, type Quad } from '../geometry';
import { getMedian } from '../math';
import { getLuminance } from './luminance';

const POSITIONS_ALONG_SIDE = [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8];
const PIXEL_OFFSETS_ACROSS_SIDE = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5];

/** The share of the profile's range that its largest step covers. */
function measureSteepness(profile: number[]): number {
  const range = Math.max(...profile) - Math.min(...profile);
  const steps = profile.slice(1).map((value, index) => Math.abs(value - profile[index]));
  return range === 0 ? 0 : Math.max(...steps) / range;
}

function measureSide(frame: RgbaImage, [startX, startY]: Point, [endX, endY]: Point): number {
  const isHorizontal = Math.abs(endX - startX) > Math.abs(endY - startY);
  const profiles = POSITIONS_ALONG_SIDE.map((position) => {
    const x = startX + (endX - startX) * position;
    const y = startY + (endY - startY) * position;
    return PIXEL_OFFSETS_ACROSS_SIDE.map((offset) =>
      isHorizontal ? getLuminance(frame, x, y + offset) : getLuminance(frame, x + offset, y),
    );
  });
  return getMedian(profiles.map(measureSteepness));
}

/**
 * How sharp the page's outline is, from 0 to 1. Print cannot serve as the measure, because a
 * live frame is too small to resolve it.
 */
export function measureEdgeSharpness(frame: RgbaImage, corners: Quad): number {
  const [top, right, bottom, left] = scaleQuad(corners, frame).map((corner, index, quad) =>
    measureSide(frame, corner, quad[(index + 1) % 4]),
  );
  // A shadow softens one side, but motion blur softens both sides of a pair.
  return Math.min(Math.max(top, bottom), Math.max(left, right));
}
