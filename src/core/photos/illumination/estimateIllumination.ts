import type { RgbaImage } from '../../edges';
import type { ScanMode } from '../../model';
import { closePlane, erodePlane, getLuma, getPercentile, mapPlane, type Plane } from '../plane';
import type { Illumination } from '../types';
import { createCellGrid, getInkPolarity, type CellGrid } from './cellGrid';
import {
  createArtworkCorrection,
  createDarkStockCorrection,
  createPaperCorrection,
  UNIFORM_ILLUMINATION,
} from './corrections';
import { findPaper, type Paper } from './findPaper';
import { inpaintPlane } from './inpaint';

/** Enough to see between the lines of small print, and few enough for Hermes. */
export const ANALYSIS_PIXEL_COUNT = 180_000;

interface ModeProfile {
  /** Half the widest pen stroke, in cells. */
  textRadius: number;
  /** A background this saturated is taken for the paper's own colour instead of the lamp's. */
  maxCast: number;
  /** The stock is not white if part of the page is lighter than it by this ratio. */
  maxHighlight: number;
  /** Whether a sharp-edged area without dark text may be a shadow. On a card it is a panel. */
  allowsBlankShadows: boolean;
}

const MODE_PROFILES: Record<ScanMode, ModeProfile> = {
  document: { textRadius: 1, maxCast: 0.55, maxHighlight: 2.2, allowsBlankShadows: true },
  receipt: { textRadius: 2, maxCast: 0.55, maxHighlight: 2.2, allowsBlankShadows: true },
  card: { textRadius: 3, maxCast: 0.35, maxHighlight: 1.12, allowsBlankShadows: false },
  id: { textRadius: 4, maxCast: 0, maxHighlight: 1, allowsBlankShadows: false },
};
/** A page with more colour than this is artwork, such as an ID scanned as a document. */
const MAX_COLORED_SHARE = 0.3;

const MAX_LIGHT_INK_POLARITY = 0.9;
const MIN_DARK_INK_POLARITY = 1.2;
const MAX_DIM_LUMA = 90;
const LIGHTEST_INK_PERCENTILE = 0.997;
const MIN_LIGHT_INK_CONTRAST = 1.3;

/**
 * Each cell holds its brightest pixel, which moves a shadow's edge inwards and would leave a dark
 * outline. This fraction of an erosion moves it back.
 */
const EDGE_CORRECTION = 0.6;

/** Continues the paper's level under pictures and bands. */
function estimateBackground(channel: Plane, paper: Paper): Plane {
  const filled = mapPlane(inpaintPlane(channel, paper.mask), (value, cell) =>
    Math.max(value, channel.values[cell]),
  );
  const eroded = erodePlane(filled, 1).values;
  return mapPlane(filled, (value, cell) =>
    Math.round(value + EDGE_CORRECTION * (eroded[cell] - value)),
  );
}

/** A dim page counts as underexposed white paper only if its print is clearly dark. */
function hasLightInk(grid: CellGrid, paper: Paper): boolean {
  const isDim = getLuma(...paper.color) < MAX_DIM_LUMA;
  return getInkPolarity(grid) < (isDim ? MIN_DARK_INK_POLARITY : MAX_LIGHT_INK_POLARITY);
}

/** Measures the light on a straightened page of at most `ANALYSIS_PIXEL_COUNT` pixels. */
export function estimateIllumination(page: RgbaImage, mode: ScanMode): Illumination {
  const { textRadius, maxCast, maxHighlight, allowsBlankShadows } = MODE_PROFILES[mode];
  const grid = createCellGrid(page);
  const channels = grid.channels.map((channel) => closePlane(channel, textRadius));
  const paper = findPaper(channels, grid, allowsBlankShadows);

  const stockLuma = getPercentile(grid.minLuma, 0.5);
  const lightestLuma = getPercentile(grid.maxLuma, LIGHTEST_INK_PERCENTILE);
  if (lightestLuma > MIN_LIGHT_INK_CONTRAST * stockLuma && hasLightInk(grid, paper)) {
    return createDarkStockCorrection(stockLuma, lightestLuma);
  }
  if (!paper.mask.includes(1)) return UNIFORM_ILLUMINATION;

  const background = channels.map((channel) => estimateBackground(channel, paper));
  const cast = 1 - Math.min(...paper.color) / Math.max(...paper.color);
  const highlight = lightestLuma / getLuma(...paper.color);
  const isWhitePaper =
    cast < maxCast && highlight < maxHighlight && paper.coloredShare < MAX_COLORED_SHARE;
  return isWhitePaper
    ? createPaperCorrection(background, grid)
    : createArtworkCorrection(background);
}
