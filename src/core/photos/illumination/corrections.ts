import { clamp } from '../../math';
import {
  blurPlane,
  createBorderMask,
  getPercentile,
  mapPlane,
  mergeToImage,
  mergeToLuma,
  type Plane,
} from '../plane';
import type { Illumination, Levels } from '../types';
import type { CellGrid } from './cellGrid';
import { estimateFalloff, NO_FALLOFF } from './falloff';

const MIN_WHITE_LUMA = 250;
const MIN_UNSHADED_LUMA = 235;
const PAPER_WHITE_POINT = 0.96;
const DARKEST_INK_PERCENTILE = 0.005;
/** Cells this close to the border may show the desk instead of ink. */
const DESK_MARGIN = 6;
/** Thin strokes are darker at full size than in the analysed sample. */
const BLACK_POINT_SCALE = 0.6;
const MAX_BLACK_POINT = 0.3;

/** A steep ramp instead of a step keeps the edges of letters smooth and pencil visible. */
const PAPER_THRESHOLD: Levels = { blackPoint: 0.6, whitePoint: 0.88 };
const ARTWORK_THRESHOLD: Levels = { blackPoint: 0.45, whitePoint: 0.85 };
/** Between the dark background (0) and the lightest ink (1). */
const LIGHT_INK_THRESHOLD: Levels = { blackPoint: 0.25, whitePoint: 0.5 };

const LIT_PERCENTILE = 0.7;
const SHADED_PERCENTILE = 0.04;
/** Artwork varies in brightness by this ratio without any shadow. */
const ARTWORK_TOLERANCE = 0.94;
const HIGHLIGHT_PERCENTILE = 0.97;
const HIGHLIGHT_TARGET_LEVEL = 240;
const MAX_EXPOSURE_GAIN = 1.5;
const MAX_TOTAL_GAIN = 2.8;

export const UNIFORM_ILLUMINATION: Illumination = {
  background: { width: 1, height: 1, data: new Uint8Array(4).fill(255) },
  levels: { blackPoint: 0, whitePoint: 1 },
  threshold: { blackPoint: 0.25, whitePoint: 0.6 },
  falloff: NO_FALLOFF,
};

/** Maps levels that are relative to the range `minLuma`–`maxLuma` onto the full range. */
function rescaleLevels(
  { blackPoint, whitePoint }: Levels,
  minLuma: number,
  maxLuma: number,
): Levels {
  const rescale = (level: number) => (minLuma + level * Math.max(1, maxLuma - minLuma)) / 255;
  return { blackPoint: rescale(blackPoint), whitePoint: rescale(whitePoint) };
}

function isEvenlyWhite(background: Plane): boolean {
  return (
    getPercentile(background, 0.5) >= MIN_WHITE_LUMA &&
    getPercentile(background, SHADED_PERCENTILE) >= MIN_UNSHADED_LUMA
  );
}

/** Makes the paper white in each channel, which also removes the lamp's cast. */
export function createPaperCorrection(background: Plane[], { minLuma }: CellGrid): Illumination {
  const luma = mergeToLuma(background);
  // Stretching a flatbed scan or a screenshot only thins faint print, which harms recognition.
  if (isEvenlyWhite(luma)) return { ...UNIFORM_ILLUMINATION, threshold: PAPER_THRESHOLD };
  const reflectance = mapPlane(minLuma, (value, cell) =>
    Math.min(255, (255 * value) / luma.values[cell]),
  );
  const isInterior = createBorderMask(luma, DESK_MARGIN).map((isBorder) => 1 - isBorder);
  const darkestInk = getPercentile(reflectance, DARKEST_INK_PERCENTILE, isInterior) / 255;
  const blackPoint = Math.min(MAX_BLACK_POINT, BLACK_POINT_SCALE * darkestInk);
  return {
    background: mergeToImage(background),
    levels: { blackPoint, whitePoint: PAPER_WHITE_POINT },
    threshold: PAPER_THRESHOLD,
    falloff: estimateFalloff(luma),
  };
}

/** Lifts shadows to the level of the lit part with one gain for all channels, which keeps hues. */
export function createArtworkCorrection(background: Plane[]): Illumination {
  const [red, green, blue] = background;
  const brightness = mapPlane(red, (value, cell) =>
    Math.max(value, green.values[cell], blue.values[cell]),
  );
  const litLevel = Math.max(1, ARTWORK_TOLERANCE * getPercentile(brightness, LIT_PERCENTILE));
  // A shadow crosses the border, so whatever is darker than all of the border is a portrait.
  const shadowLevel = getPercentile(brightness, SHADED_PERCENTILE, createBorderMask(brightness, 1));
  const highlightLevel = getPercentile(brightness, HIGHLIGHT_PERCENTILE);
  const exposureGain = clamp(HIGHLIGHT_TARGET_LEVEL / highlightLevel, 1, MAX_EXPOSURE_GAIN);
  const shading = mapPlane(brightness, (value) => {
    const shadowGain = litLevel / clamp(value, shadowLevel, litLevel);
    return 255 / Math.min(MAX_TOTAL_GAIN, exposureGain * shadowGain);
  });
  const smoothShading = blurPlane(shading, 1);
  const correctedLuma = exposureGain * getPercentile(mergeToLuma(background), LIT_PERCENTILE);
  return {
    ...UNIFORM_ILLUMINATION,
    background: mergeToImage([smoothShading, smoothShading, smoothShading]),
    threshold: rescaleLevels(ARTWORK_THRESHOLD, 0, correctedLuma),
  };
}

/** Light print on dark stock shows no paper to measure the light on, so it is left as it is. */
export function createDarkStockCorrection(stockLuma: number, inkLuma: number): Illumination {
  return {
    ...UNIFORM_ILLUMINATION,
    threshold: rescaleLevels(LIGHT_INK_THRESHOLD, stockLuma, inkLuma),
  };
}
