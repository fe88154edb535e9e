import { getMean } from '../../math';
import { getPercentile, type Plane } from '../plane';
import type { Falloff } from '../types';

export const NO_FALLOFF: Falloff = { slopeX: 0, slopeY: 0, offset: 0 };

/** Relative to the brightest paper. Anything darker lies in a cast shadow. */
const MIN_LIT_LEVEL = 0.85;
const BRIGHTEST_PERCENTILE = 0.9;
const SAMPLE_STEP = 4;
/** Keeps the slope small along an axis on which the lit area is narrow. */
const RIDGE_PENALTY = 0.003;
/** The falloff is zero at this fraction of the way from the centre to the brighter side. */
const ZERO_CROSSING = 0.5;

/** Fits a plane to the lit part of `background` by least squares. */
export function estimateFalloff(background: Plane): Falloff {
  const { width, height, values } = background;
  const brightest = Math.max(1, getPercentile(background, BRIGHTEST_PERCENTILE));
  const samples: Record<'x' | 'y' | 'loss', number>[] = [];
  for (let y = 0; y < height; y += SAMPLE_STEP) {
    for (let x = 0; x < width; x += SAMPLE_STEP) {
      const level = values[y * width + x] / brightest;
      if (level >= MIN_LIT_LEVEL) samples.push({ x: x / width, y: y / height, loss: 1 - level });
    }
  }
  const getCovariance = (a: 'x' | 'y', b: 'x' | 'y' | 'loss') =>
    getMean(samples.map((sample) => sample[a] * sample[b])) -
    getMean(samples.map((sample) => sample[a])) * getMean(samples.map((sample) => sample[b]));

  const xx = getCovariance('x', 'x') + RIDGE_PENALTY;
  const yy = getCovariance('y', 'y') + RIDGE_PENALTY;
  const xy = getCovariance('x', 'y');
  const xLoss = getCovariance('x', 'loss');
  const yLoss = getCovariance('y', 'loss');
  const slopeX = (yy * xLoss - xy * yLoss) / (xx * yy - xy * xy);
  const slopeY = (xx * yLoss - xy * xLoss) / (xx * yy - xy * xy);
  const offset = (ZERO_CROSSING * Math.hypot(slopeX, slopeY) - slopeX - slopeY) / 2;
  return { slopeX, slopeY, offset };
}
