import { getMean } from '../../math';
import {
  dilatePlane,
  erodePlane,
  getLuma,
  getPercentile,
  mapPlane,
  mergeToLuma,
  type Plane,
} from '../plane';
import { findRegions, growRegion } from '../regions';
import type { CellGrid } from './cellGrid';
import { findEnclosedCells, getRegionShape } from './regionShape';

/** Brightness ratio across a cell's neighbours above which the cell lies on an edge. */
const MAX_SMOOTH_RATIO = 1.07;
const NOISE_LEVEL = 1;

// Levels are relative to the lit paper's brightness.
const MIN_LIT_LEVEL = 0.92;
/** The facets of a folded letter are rectangles, but are never as dark as a printed band. */
const MIN_FACET_LEVEL = 0.62;
const MIN_BLANK_SHADOW_LEVEL = 0.32;
const MIN_SHADOW_LEVEL = 0.2;

/** Tint is the spread of the channels' ratios to the paper's colour. */
const MAX_LIT_TINT = 0.12;
/** Shade is lit by another source, so its tint may differ more. */
const MAX_SHADOW_TINT = 0.45;

const MAX_DARK_INK_RATIO = 0.75;
const MIN_DARK_INK_SHARE = 0.04;
const MIN_LIGHT_INK_RATIO = 1.2;
const MIN_LIGHT_INK_CELL_COUNT = 20;
const MIN_ENCLOSING_CELL_COUNT = 150;
const MIN_LARGE_REGION_SHARE = 0.03;

type Color = [red: number, green: number, blue: number];

export interface Paper {
  /** Set for the cells that show paper, lit or shaded. */
  mask: Uint8Array;
  /** Where it is lit. */
  color: Color;
  /** The share of the page that is of another colour. */
  coloredShare: number;
}

/** The median colour of the brighter half of the page. */
function estimatePaperColor(channels: Plane[], luma: Plane): Color {
  const median = getPercentile(luma, 0.5);
  const isBright = mapPlane(luma, (value) => Number(value >= median)).values;
  const [red, green, blue] = channels.map((channel) =>
    Math.max(1, getPercentile(channel, 0.5, isBright)),
  );
  return [red, green, blue];
}

/** Marks the cells whose colour is that of the paper under more or less light. */
function findPaperColoredCells([red, green, blue]: Plane[], luma: Plane, color: Color): Uint8Array {
  const paperLuma = getLuma(...color);
  return mapPlane(luma, (value, cell) => {
    const level = Math.min(1, value / paperLuma);
    const redRatio = red.values[cell] / color[0];
    const greenRatio = green.values[cell] / color[1];
    const blueRatio = blue.values[cell] / color[2];
    const tint =
      1 - Math.min(redRatio, greenRatio, blueRatio) / Math.max(redRatio, greenRatio, blueRatio);
    const maxTint = level * MAX_LIT_TINT + (1 - level) * MAX_SHADOW_TINT;
    return Number(level >= MIN_SHADOW_LEVEL && tint <= maxTint);
  }).values;
}

function findSmoothCells(luma: Plane): Uint8Array {
  const minima = erodePlane(luma, 1).values;
  return mapPlane(dilatePlane(luma, 1), (maximum, cell) =>
    Number(maximum <= MAX_SMOOTH_RATIO * minima[cell] + NOISE_LEVEL),
  ).values;
}

function hasDarkInk(region: number[], { minLuma, maxLuma }: CellGrid): boolean {
  const isInk = (cell: number) => minLuma.values[cell] < MAX_DARK_INK_RATIO * maxLuma.values[cell];
  return region.filter(isInk).length >= MIN_DARK_INK_SHARE * region.length;
}

/** A shadow encloses nothing lighter than itself, whereas a band may carry white text. */
function enclosesLightInk(region: number[], luma: Plane): boolean {
  if (region.length < MIN_ENCLOSING_CELL_COUNT) return false;
  const regionLuma = region.reduce((max, cell) => Math.max(max, luma.values[cell]), 0);
  const isInk = (cell: number) => luma.values[cell] > MIN_LIGHT_INK_RATIO * regionLuma;
  return findEnclosedCells(region, luma).filter(isInk).length >= MIN_LIGHT_INK_CELL_COUNT;
}

/** A shadow comes in from the border at any angle; a printed block is upright or lies inside. */
function classifyRegion(
  region: number[],
  luma: Plane,
  grid: CellGrid,
  paperLuma: number,
): 'paper' | 'blankShadow' | 'print' {
  const level = getMean(region.map((cell) => luma.values[cell])) / paperLuma;
  const isLarge = region.length >= MIN_LARGE_REGION_SHARE * luma.values.length;
  if (isLarge && level >= MIN_LIT_LEVEL) return 'paper';
  const { touchesBorder, isRectangle } = getRegionShape(region, luma);
  if (hasDarkInk(region, grid))
    return touchesBorder || (isLarge && !isRectangle) ? 'paper' : 'print';
  const minLevel = isRectangle ? MIN_FACET_LEVEL : MIN_BLANK_SHADOW_LEVEL;
  if (!touchesBorder || level < minLevel || enclosesLightInk(region, luma)) return 'print';
  return 'blankShadow';
}

/** Tells paper from pictures, logos and bands. `channels` are those of `grid`, without the text. */
export function findPaper(channels: Plane[], grid: CellGrid, allowsBlankShadows: boolean): Paper {
  const luma = mergeToLuma(channels);
  const color = estimatePaperColor(channels, luma);
  const isPaperColored = findPaperColoredCells(channels, luma, color);
  const isSmooth = findSmoothCells(luma);
  const isCandidate = isSmooth.map((value, cell) => value & isPaperColored[cell]);
  const paperCells = findRegions(luma, isCandidate)
    .filter((region) => {
      const kind = classifyRegion(region, luma, grid, getLuma(...color));
      return kind === 'paper' || (kind === 'blankShadow' && allowsBlankShadows);
    })
    .flat();

  // An edge that is brighter than the paper beside it is a penumbra, since print is darker.
  const isPenumbra = (cell: number, paperCell: number) =>
    !isSmooth[cell] && isPaperColored[cell] === 1 && luma.values[cell] >= luma.values[paperCell];
  const mask = new Uint8Array(luma.values.length);
  growRegion(luma, paperCells, mask, isPenumbra);
  return { mask, color, coloredShare: 1 - isPaperColored.filter(Boolean).length / mask.length };
}
