import type { Size } from '../../geometry';
import { getMean } from '../../math';
import { dilatePlane, erodePlane, getLuma, getPercentile, mergeToLuma, type Plane } from '../plane';
import { findRegions, growRegion } from '../regions';
import type { CellGrid } from './cellGrid';

/** Brightness ratio across a cell's neighbours above which the cell lies on an edge. */
const MAX_SMOOTH_RATIO = 1.07;
const NOISE_LEVEL = 1;
/** Relative to the paper's brightness. Anything darker is print. */
const MIN_SHADOW_LEVEL = 0.2;
const MIN_BLANK_SHADOW_LEVEL = 0.32;
/** The facets of a folded letter are rectangles, but are never as dark as a printed band. */
const MIN_FACET_LEVEL = 0.62;
/** Spread of the channels' ratios to the paper's colour. Shade is lit by another light, so it may differ more. */
const MAX_LIT_TINT = 0.12;
const MAX_SHADOW_TINT = 0.45;
const MAX_INK_LEVEL = 0.75;
const MIN_INK_SHARE = 0.04;
const MIN_INNER_SHADOW_AREA = 0.03;
/** Cropping can leave a sliver of the desk, so a region this close to the border touches it. */
const BORDER_MARGIN = 3;
const MIN_STRAIGHT_SIDE_SHARE = 0.7;

type Color = [red: number, green: number, blue: number];

export interface Paper {
  /** Set for the cells that show paper, lit or shaded. */
  mask: Uint8Array;
  /** Where it is lit. */
  color: Color;
  /** The share of the page that is of another colour. */
  coloredShare: number;
}

function describeShape(region: number[], { width, height }: Size) {
  const axes = [
    { coordinates: region.map((index) => index % width), length: width },
    { coordinates: region.map((index) => Math.floor(index / width)), length: height },
  ].map(({ coordinates, length }) => {
    const min = coordinates.reduce((a, b) => Math.min(a, b));
    const max = coordinates.reduce((a, b) => Math.max(a, b));
    // A side is measured one cell in, which allows for a slight skew.
    const innerSides = [
      ...(min > BORDER_MARGIN ? [Math.min(min + 1, max)] : []),
      ...(max < length - 1 - BORDER_MARGIN ? [Math.max(max - 1, min)] : []),
    ];
    const sideLengths = innerSides.map(
      (side) => coordinates.filter((value) => value === side).length,
    );
    return { extent: max - min + 1, sideLengths };
  });
  const sideShares = axes.flatMap(({ sideLengths }, axis) =>
    sideLengths.map((length) => length / axes[1 - axis].extent),
  );
  return {
    touchesBorder: sideShares.length < 4,
    isRectangle: sideShares.every((share) => share >= MIN_STRAIGHT_SIDE_SHARE),
  };
}

/** A shadow comes in from the border at any angle; printed blocks are upright or lie inside. */
function isShadedPaper(region: number[], level: number, { minLuma, maxLuma }: CellGrid): boolean {
  const inkCells = region.filter(
    (cell) => minLuma.values[cell] < MAX_INK_LEVEL * maxLuma.values[cell],
  );
  const hasInk = inkCells.length >= MIN_INK_SHARE * region.length;
  const { touchesBorder, isRectangle } = describeShape(region, maxLuma);
  if (!touchesBorder) {
    return hasInk && !isRectangle && region.length >= MIN_INNER_SHADOW_AREA * maxLuma.values.length;
  }
  return hasInk || level >= (isRectangle ? MIN_FACET_LEVEL : MIN_BLANK_SHADOW_LEVEL);
}

function findSmoothCells(luma: Plane): Uint8Array {
  const minima = erodePlane(luma, 1).values;
  return dilatePlane(luma, 1).values.map((maximum, cell) =>
    Number(maximum <= MAX_SMOOTH_RATIO * minima[cell] + NOISE_LEVEL),
  );
}

/** Marks the cells whose colour is that of the paper under more or less light. */
function findPaperColoredCells(channels: Plane[], luma: Plane, paperColor: Color): Uint8Array {
  const [red, green, blue] = channels.map(({ values }) => values);
  const paperLuma = getLuma(...paperColor);
  return luma.values.map((value, cell) => {
    const level = Math.min(1, value / paperLuma);
    const redRatio = red[cell] / paperColor[0];
    const greenRatio = green[cell] / paperColor[1];
    const blueRatio = blue[cell] / paperColor[2];
    const tint =
      1 - Math.min(redRatio, greenRatio, blueRatio) / Math.max(redRatio, greenRatio, blueRatio);
    return Number(
      level >= MIN_SHADOW_LEVEL && tint <= level * MAX_LIT_TINT + (1 - level) * MAX_SHADOW_TINT,
    );
  });
}

/** The median colour of the brighter part of the page. */
function estimatePaperColor(channels: Plane[], luma: Plane): Color {
  const threshold = getPercentile(luma, 0.5);
  const isBright = luma.values.map((value) => Number(value >= threshold));
  const [red, green, blue] = channels.map((channel) =>
    Math.max(1, getPercentile(channel, 0.5, isBright)),
  );
  return [red, green, blue];
}

/**
 * Tells paper, lit or shaded, from pictures, logos and bands. `channels` is `grid` with its text
 * removed.
 */
export function findPaper(channels: Plane[], grid: CellGrid): Paper {
  const luma = mergeToLuma(channels);
  const color = estimatePaperColor(channels, luma);
  const isPaperColored = findPaperColoredCells(channels, luma, color);
  const isSmooth = findSmoothCells(luma);
  const paperLuma = getLuma(...color);
  const paperCells = findRegions(
    luma,
    isSmooth.map((value, cell) => value & isPaperColored[cell]),
  )
    .filter((region) =>
      isShadedPaper(region, getMean(region.map((cell) => luma.values[cell])) / paperLuma, grid),
    )
    .flat();

  // An edge that is brighter than the paper beside it is a penumbra, since print is darker.
  const mask = new Uint8Array(luma.values.length);
  growRegion(
    luma,
    paperCells,
    mask,
    (cell, fromCell) =>
      !isSmooth[cell] && isPaperColored[cell] === 1 && luma.values[cell] >= luma.values[fromCell],
  );
  const coloredShare = 1 - isPaperColored.filter(Boolean).length / mask.length;
  return { mask, color, coloredShare };
}
