import { mapQuad, type Quad } from '../geometry';
import { getMedianStep, sampleAlong, type Fragment } from './fragments';
import { measureCell } from './printCells';
import {
  createSegment,
  getMidpoint,
  getOffset,
  getPointAt,
  getPosition,
  getQuadSides,
  getTotalLength,
  getTurnAngle,
  intersectLines,
  type Segment,
} from './segments';
import type { RgbaImage } from './types';

const MAX_BAND_ANGLE = 6;
/** A band's depth: at least this many pixels, and at most this fraction of the rest of the page. */
const MIN_BAND_DEPTH = 5;
const MAX_BAND_DEPTH_RATIO = 0.6;
/** Pixels by which pieces of a band's outer edge may miss its line, and pass its ends. */
const MAX_BAND_OFFSET = 1.5;
const MAX_BAND_OVERRUN = 5;
const MIN_BAND_COVERAGE = 0.65;
/** An outer edge with a smaller step, in gray levels, may be wood grain. */
const MIN_BAND_STEP = 70;
/** A band's color, sampled this many pixels inside its edges, varies by few gray levels. */
const BAND_MARGIN = 2;
const MAX_BAND_VARIATION = 24;
const PRINT_SAMPLE_FRACTIONS = [0.15, 0.25, 0.35, 0.45, 0.55, 0.65, 0.75, 0.85];
const MIN_PRINT_SAMPLE_COUNT = 2;

function countPrintSamples(image: RgbaImage, edge: Segment, offset: number): number {
  return PRINT_SAMPLE_FRACTIONS.filter(
    (fraction) => measureCell(image, getPointAt(edge, edge.length * fraction, offset)).hasPrint,
  ).length;
}

/** True when `fragments` trace most of `edge` and stop at its ends, unlike a line on the desk. */
function isTraced(edge: Segment, fragments: readonly Fragment[]): boolean {
  const pieces = fragments.filter(({ start, end }) =>
    [start, end].every((point) => Math.abs(getOffset(edge, point)) <= MAX_BAND_OFFSET),
  );
  return (
    getTotalLength(pieces) >= MIN_BAND_COVERAGE * edge.length &&
    pieces.every(
      ({ start, end }) =>
        getPosition(edge, start) >= -MAX_BAND_OVERRUN &&
        getPosition(edge, end) <= edge.length + MAX_BAND_OVERRUN,
    )
  );
}

function hasUniformColor(image: RgbaImage, edge: Segment, depth: number): boolean {
  const outerMargin = sampleAlong(image, edge, BAND_MARGIN);
  const innerMargin = sampleAlong(image, edge, depth - BAND_MARGIN).reverse();
  return getMedianStep(image, outerMargin, innerMargin) <= MAX_BAND_VARIATION;
}

function findBandEdge(
  image: RgbaImage,
  corners: Quad,
  sideIndex: number,
  fragments: readonly Fragment[],
): Segment | null {
  const sides = getQuadSides(corners);
  const side = sides[sideIndex];
  const previousSide = sides[(sideIndex + 3) % 4];
  const nextSide = sides[(sideIndex + 1) % 4];
  const parallelFragments = fragments.filter(
    (fragment) => Math.abs(getTurnAngle(side, fragment)) <= MAX_BAND_ANGLE,
  );
  for (const fragment of parallelFragments) {
    const depth = -getOffset(side, getMidpoint(fragment));
    if (depth < MIN_BAND_DEPTH || depth > MAX_BAND_DEPTH_RATIO * nextSide.length) continue;
    const edge = createSegment(
      intersectLines(previousSide, fragment),
      intersectLines(fragment, nextSide),
    );
    if (!isTraced(edge, parallelFragments) || !hasUniformColor(image, edge, depth)) continue;
    const printSampleCount =
      countPrintSamples(image, edge, depth / 2) - countPrintSamples(image, edge, -depth / 2);
    if (fragment.step >= MIN_BAND_STEP || printSampleCount >= MIN_PRINT_SAMPLE_COUNT) return edge;
  }
  return null;
}

/**
 * Moves sides outward over adjoining color bands. The inner edge of a card's band is often clearer
 * than the card's own edge, and the band tends to hold the company's name.
 */
export function includeColorBands(
  image: RgbaImage,
  corners: Quad,
  fragments: readonly Fragment[],
): Quad {
  return corners.reduce((extended: Quad, _, sideIndex) => {
    const edge = findBandEdge(image, extended, sideIndex, fragments);
    if (!edge) return extended;
    return mapQuad(extended, (corner, index) => {
      if (index === sideIndex) return edge.start;
      return index === (sideIndex + 1) % 4 ? edge.end : corner;
    });
  }, corners);
}
