import { getMedian } from '../math';
import {
  getColorDirection,
  getColorStep,
  getLuma,
  getPixelIndex,
  type ColorDirection,
} from './pixels';
import { createSegment, getPointAt, type Segment } from './segments';
import type { RgbaImage } from './types';

/** Linking takes time quadratic in the fragment count. */
const MAX_FRAGMENT_COUNT = 100;
const MAX_SEGMENT_COUNT = 140;
/** Fractions of a segment's length at which its surroundings are sampled. */
const SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];
/** Distances from a segment, in pixels, that span a page's margin. */
const NEAR_OFFSET = 2;
const FAR_OFFSET = 4;
/** Sensor noise, in gray levels. */
const NOISE_STEP = 4;
const MARGIN_NOISE_WEIGHT = 2;
/** Paper is usually the lighter side of its edge. */
const DARK_SIDE_WEIGHT = 0.7;
/** A line with one color on both sides is a printed rule, a cable or a joint between tiles. */
const THIN_LINE_WEIGHT = 0.2;

/** A segment read as a piece of a clockwise page outline. */
export interface Fragment extends Segment {
  /** Its length, discounted by how little it resembles the edge of a sheet. */
  reward: number;
  /** The index of a typical pixel of the margin on its right. */
  marginIndex: number;
  /** The color step across it, in gray levels; near 0 for a thin line. */
  step: number;
  /** How much lighter its right side is than its left, in gray levels. */
  lumaStep: number;
  gradientColor: ColorDirection;
}

/** Returns the indices of a few pixels along `segment`, `offset` pixels to its right. */
export function sampleAlong(image: RgbaImage, segment: Segment, offset: number): number[] {
  return SAMPLE_FRACTIONS.map((fraction) =>
    getPixelIndex(image, getPointAt(segment, segment.length * fraction, offset)),
  );
}

export function getMedianStep(
  { data }: RgbaImage,
  indices: number[],
  otherIndices: number[],
): number {
  return getMedian(indices.map((index, sample) => getColorStep(data, index, otherIndices[sample])));
}

/** Returns a fragment for each direction, since the page may lie on either side of `segment`. */
function createFragments(image: RgbaImage, segment: Segment): Fragment[] {
  const { data } = image;
  const directions = [segment, createSegment(segment.end, segment.start)];
  const near = directions.map((directed) => sampleAlong(image, directed, NEAR_OFFSET));
  const far = directions.map((directed) => sampleAlong(image, directed, FAR_OFFSET));
  // Pairs up the samples that face each other.
  near[1].reverse();
  far[1].reverse();
  const step = Math.min(
    getMedianStep(image, near[0], near[1]),
    getMedianStep(image, far[0], far[1]),
  );
  const peakStep = Math.max(1, step, getMedianStep(image, sampleAlong(image, segment, 0), near[0]));
  const profileWeight = THIN_LINE_WEIGHT + ((1 - THIN_LINE_WEIGHT) * step) / peakStep;
  const forwardLumaStep = getMedian(
    near[0].map((index, sample) => getLuma(data, index) - getLuma(data, near[1][sample])),
  );

  return directions.map(({ start, end, direction, length }, side) => {
    const marginNoise = MARGIN_NOISE_WEIGHT * getMedianStep(image, near[side], far[side]);
    const clarity = peakStep / (peakStep + NOISE_STEP + marginNoise);
    const lumaStep = side === 0 ? forwardLumaStep : -forwardLumaStep;
    const polarityWeight = lumaStep < -peakStep / 2 ? DARK_SIDE_WEIGHT : 1;
    const reward = length * clarity * profileWeight * polarityWeight;
    const margin = [...near[side]].sort((a, b) => getLuma(data, a) - getLuma(data, b));
    const marginIndex = margin[Math.floor(margin.length / 2)];
    const gradientColor = getColorDirection(data, near[1 - side], near[side]);
    return { start, end, direction, length, reward, marginIndex, step, lumaStep, gradientColor };
  });
}

/** Returns the fragments most likely to belong to a page's outline, best first. */
export function selectFragments(image: RgbaImage, segments: readonly Segment[]): Fragment[] {
  return [...segments]
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_SEGMENT_COUNT)
    .flatMap((segment) => createFragments(image, segment))
    .sort((a, b) => b.reward - a.reward)
    .slice(0, MAX_FRAGMENT_COUNT);
}
