import type { RgbaImage } from '../../edges';
import { clamp } from '../../math';
import type { ScanMode } from '../../model';
import {
  blurPlane,
  closePlane,
  createBorderMask,
  erodePlane,
  getLuma,
  getPercentile,
  mapPlane,
  mergeToLuma,
  type Plane,
} from '../plane';
import type { Illumination, Levels } from '../types';
import { createCellGrid, getInkPolarity, type CellGrid } from './cellGrid';
import { estimateFalloff, NO_FALLOFF } from './falloff';
import { findPaper, type Paper } from './findPaper';
import { inpaintPlane } from './inpaint';

/** Enough to see between the lines of small print, and few enough for Hermes. */
export const ANALYSIS_PIXEL_COUNT = 180_000;

/**
 * `textRadius` is half the widest pen stroke, in cells. A background more saturated than `maxCast`
 * is taken for the paper's own colour instead of the lamp's.
 */
const MODE_PROFILES: Record<ScanMode, { textRadius: number; maxCast: number }> = {
  document: { textRadius: 1, maxCast: 0.55 },
  receipt: { textRadius: 2, maxCast: 0.55 },
  card: { textRadius: 3, maxCast: 0.35 },
  id: { textRadius: 4, maxCast: 0 },
};
/** A page with more colour than this is artwork, such as an ID scanned as a document. */
const MAX_COLORED_SHARE = 0.3;

const MAX_LIGHT_INK_POLARITY = 0.9;
const MIN_DARK_INK_POLARITY = 1.2;
const MAX_DARK_STOCK_LUMA = 90;

const PAPER_WHITE_POINT = 0.96;
const DARKEST_INK_PERCENTILE = 0.005;
/** Thin strokes are darker at full size than in the analysed sample. */
const BLACK_POINT_SCALE = 0.6;
const MAX_BLACK_POINT = 0.3;
/** A steep ramp instead of a threshold keeps the edges of letters smooth and pencil visible. */
const PAPER_THRESHOLD: Levels = { blackPoint: 0.6, whitePoint: 0.88 };
const ARTWORK_THRESHOLD: Levels = { blackPoint: 0.45, whitePoint: 0.85 };
/** Between the dark background (0) and the lightest ink (1). */
const LIGHT_INK_THRESHOLD: Levels = { blackPoint: 0.25, whitePoint: 0.5 };

const LIT_PERCENTILE = 0.7;
const DARKEST_BORDER_PERCENTILE = 0.04;
/** Artwork varies in brightness by this much without any shadow. */
const ARTWORK_TOLERANCE = 0.94;
const ARTWORK_TARGET_LEVEL = 215;
const MAX_ARTWORK_EXPOSURE_GAIN = 1.5;
const MIN_ARTWORK_BACKGROUND = 90;

export const UNIFORM_ILLUMINATION: Illumination = {
  background: { width: 1, height: 1, data: new Uint8Array(4).fill(255) },
  levels: { blackPoint: 0, whitePoint: 1 },
  threshold: PAPER_THRESHOLD,
  falloff: NO_FALLOFF,
};

function interleaveChannels(channels: Plane[]): RgbaImage {
  const { width, height } = channels[0];
  const data = new Uint8Array(4 * width * height).fill(255);
  channels.forEach(({ values }, channel) => {
    for (let index = 0; index < values.length; index++) data[4 * index + channel] = values[index];
  });
  return { width, height, data };
}

function rescaleLevels({ blackPoint, whitePoint }: Levels, low: number, high: number): Levels {
  const range = Math.max(high - low, 1 / 255);
  return { blackPoint: low + blackPoint * range, whitePoint: low + whitePoint * range };
}

/**
 * Each cell holds its brightest pixel, which moves a shadow's edge inwards and would leave a dark
 * outline. This much erosion moves it back.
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

function isDarkStock(grid: CellGrid, paper: Paper): boolean {
  const isDim = getLuma(...paper.color) < MAX_DARK_STOCK_LUMA;
  return getInkPolarity(grid) < (isDim ? MIN_DARK_INK_POLARITY : MAX_LIGHT_INK_POLARITY);
}

/** Makes the paper white in each channel, which also removes the lamp's cast. */
function describePaper(background: Plane[], { minLuma }: CellGrid): Illumination {
  const luma = mergeToLuma(background);
  const reflectance = mapPlane(minLuma, (value, cell) =>
    Math.min(255, (255 * value) / luma.values[cell]),
  );
  const darkestInk = getPercentile(reflectance, DARKEST_INK_PERCENTILE) / 255;
  return {
    background: interleaveChannels(background),
    levels: {
      blackPoint: Math.min(MAX_BLACK_POINT, BLACK_POINT_SCALE * darkestInk),
      whitePoint: PAPER_WHITE_POINT,
    },
    threshold: PAPER_THRESHOLD,
    falloff: estimateFalloff(luma),
  };
}

/** Lifts shadows to the level of the lit part with one gain for all channels, which keeps the hues. */
function describeArtwork(background: Plane[]): Illumination {
  const [red, green, blue] = background;
  const brightness = mapPlane(red, (value, cell) =>
    Math.max(value, green.values[cell], blue.values[cell]),
  );
  const litLevel = Math.max(1, ARTWORK_TOLERANCE * getPercentile(brightness, LIT_PERCENTILE));
  const exposureGain = clamp(ARTWORK_TARGET_LEVEL / litLevel, 1, MAX_ARTWORK_EXPOSURE_GAIN);
  // A shadow crosses the border, so whatever is darker than all of the border is a portrait.
  const shadowLevel = getPercentile(
    brightness,
    DARKEST_BORDER_PERCENTILE,
    createBorderMask(brightness),
  );
  const shading = blurPlane(
    mapPlane(brightness, (value) =>
      Math.max(
        MIN_ARTWORK_BACKGROUND,
        (255 * Math.min(1, Math.max(value, shadowLevel) / litLevel)) / exposureGain,
      ),
    ),
    1,
  );
  const paperLevel = (exposureGain * getPercentile(mergeToLuma(background), LIT_PERCENTILE)) / 255;
  return {
    ...UNIFORM_ILLUMINATION,
    background: interleaveChannels([shading, shading, shading]),
    threshold: rescaleLevels(ARTWORK_THRESHOLD, 0, paperLevel),
  };
}

/** Light print on dark stock shows no paper to measure the light on, so it is left as it is. */
function describeDarkStock({ minLuma, maxLuma }: CellGrid): Illumination {
  const stockLevel = getPercentile(minLuma, 0.5) / 255;
  const inkLevel = getPercentile(maxLuma, 1 - DARKEST_INK_PERCENTILE) / 255;
  return {
    ...UNIFORM_ILLUMINATION,
    threshold: rescaleLevels(LIGHT_INK_THRESHOLD, stockLevel, inkLevel),
  };
}

/** Measures the light on a straightened page of at most `ANALYSIS_PIXEL_COUNT` pixels. */
export function estimateIllumination(page: RgbaImage, mode: ScanMode): Illumination {
  const { textRadius, maxCast } = MODE_PROFILES[mode];
  const grid = createCellGrid(page);
  const channels = grid.channels.map((channel) => closePlane(channel, textRadius));
  const paper = findPaper(channels, grid);
  if (!paper.mask.includes(1) || isDarkStock(grid, paper)) return describeDarkStock(grid);

  const background = channels.map((channel) => estimateBackground(channel, paper));
  const cast = 1 - Math.min(...paper.color) / Math.max(...paper.color);
  const isWhitePaper = cast < maxCast && paper.coloredShare < MAX_COLORED_SHARE;
  return isWhitePaper ? describePaper(background, grid) : describeArtwork(background);
}
