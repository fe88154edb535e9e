import { getPolygonArea, type Quad } from '../geometry';
import { getMedian, getSum } from '../math';
import type { Fragment } from './fragments';
import { isFrameSide, type Outline } from './outlines';
import { CELL_SIZE, measureCellGrid } from './printCells';
import {
  createSegment,
  getInsideDistance,
  getQuadSides,
  getTotalLength,
  getTurnAngle,
  wrapAngle,
} from './segments';
import type { RgbaImage } from './types';

/** Fractions of the frame. A crop above the last one would only trim a cropped image's border. */
const MAX_FAINT_OUTLINE_AREA = 0.8;
const MAX_CLUTTERED_OUTLINE_AREA = 0.5;
const MAX_INSET_AREA = 0.65;
const MAX_CROP_AREA = 0.95;

/** Fractions of the outline's perimeter. */
const MIN_REWARD = 0.2;
const MIN_COVERAGE = 0.5;
const MIN_CLEAR_REWARD = 0.55;
const MIN_CLEAR_COVERAGE = 0.75;
const MIN_STEP_COVERAGE = 0.45;
const MIN_LIGHT_COVERAGE = 0.75;
/** Gray levels. */
const MIN_VISIBLE_STEP = 8;

/** Degrees. Digital artwork is exactly level, a flatbed scan nearly so, and a photo is not. */
const MAX_ARTWORK_TILT = 0.3;
const MAX_SCAN_TILT = 1;
const MIN_PHOTO_TILT = 3;

/** Luma outside the outline, over luma inside. */
const MAX_DARK_GROUND_RATIO = 0.85;
const MIN_PAPER_GROUND_RATIO = 0.9;

/** Fractions of the cells outside the outline. Detail in nearly all of them is carpet or stone. */
const MIN_TEXTURE_FRACTION = 0.9;
const MAX_CLUTTER_FRACTION = 0.14;
const MAX_PHOTO_CLUTTER_FRACTION = 0.33;
const MAX_STRAY_CELL_COUNT = 2;
/** Print cells outside the outline, over those inside. */
const MAX_OUTSIDE_PRINT_RATIO = 3;

const HORIZONTAL = createSegment([0, 0], [1, 0]);

function getMeanReward({ sides, perimeter }: Outline): number {
  return getSum(sides.flatMap((side) => side.fragments.map(({ reward }) => reward))) / perimeter;
}

function getCoverageBy({ sides, perimeter }: Outline, matches: (fragment: Fragment) => boolean) {
  return getTotalLength(sides.flatMap((side) => side.fragments.filter(matches))) / perimeter;
}

export function isClearOutline(outline: Outline): boolean {
  return (
    getMeanReward(outline) >= MIN_CLEAR_REWARD &&
    outline.tracedLength >= MIN_CLEAR_COVERAGE * outline.perimeter
  );
}

/** The median angle between the sides and the image's axes, so that one slanted side is ignored. */
function getTilt(corners: Quad): number {
  return getMedian(
    getQuadSides(corners).map((side) => Math.abs(wrapAngle(getTurnAngle(HORIZONTAL, side), 90))),
  );
}

function measureSurroundings(image: RgbaImage, corners: Quad) {
  const sides = getQuadSides(corners);
  const cells = measureCellGrid(image);
  const distances = cells.map((cell) => getInsideDistance(sides, cell.center));
  const cellRadius = CELL_SIZE * Math.SQRT1_2;
  const inside = cells.filter((_, index) => distances[index] > cellRadius);
  const outside = cells.filter((_, index) => distances[index] < -cellRadius);
  const paperLuma = getMedian(inside.map((cell) => cell.groundLuma));
  const printed = outside.filter((cell) => cell.hasPrint);
  return {
    isDark: getMedian(outside.map((cell) => cell.groundLuma)) < MAX_DARK_GROUND_RATIO * paperLuma,
    cellCount: outside.length,
    detailCount: printed.length,
    printOnPaperCount: printed.filter(
      (cell) => cell.groundLuma > MIN_PAPER_GROUND_RATIO * paperLuma,
    ).length,
    insidePrintCount: inside.filter((cell) => cell.hasPrint).length,
  };
}

/**
 * Tells a page on a desk from a table, portrait or panel inside an image that is already cropped,
 * by the print that cropping to `corners` (pixels of `image`) would discard. The less `outline`
 * looks like a photographed sheet, the less of that is accepted as clutter on the desk.
 */
export function isSafeCrop(image: RgbaImage, corners: Quad, outline: Outline): boolean {
  const area = getPolygonArea(corners) / (image.width * image.height);
  const isClear = isClearOutline(outline);
  if (area > (isClear ? MAX_CROP_AREA : MAX_FAINT_OUTLINE_AREA)) return false;
  if (
    getMeanReward(outline) < MIN_REWARD ||
    outline.tracedLength < MIN_COVERAGE * outline.perimeter
  )
    return false;

  const { isDark, cellCount, detailCount, printOnPaperCount, insidePrintCount } =
    measureSurroundings(image, corners);
  const isClosed = !outline.sides.some(isFrameSide);
  if (detailCount <= MAX_STRAY_CELL_COUNT) return isClear || isClosed;
  const isClutter = (maxFraction: number) =>
    printOnPaperCount <=
    Math.min(maxFraction * cellCount, MAX_OUTSIDE_PRINT_RATIO * insidePrintCount);

  const tilt = getTilt(corners);
  if (!isClear) {
    return (
      isClosed &&
      tilt > MAX_SCAN_TILT &&
      area <= MAX_CLUTTERED_OUTLINE_AREA &&
      getCoverageBy(outline, ({ step }) => step >= MIN_VISIBLE_STEP) >= MIN_STEP_COVERAGE &&
      isClutter(MAX_CLUTTER_FRACTION)
    );
  }

  const isInset = isClosed && area <= MAX_INSET_AREA;
  if (tilt <= MAX_ARTWORK_TILT && !isInset) return false;
  if (isInset && detailCount >= MIN_TEXTURE_FRACTION * cellCount) return true;
  const isLight =
    getCoverageBy(outline, ({ step, lumaStep }) => Math.min(step, lumaStep) >= MIN_VISIBLE_STEP) >=
    MIN_LIGHT_COVERAGE;
  if (isLight && tilt >= MIN_PHOTO_TILT) return isClutter(MAX_PHOTO_CLUTTER_FRACTION);
  const isSheet = (isDark && (isLight || isInset)) || (isClosed && tilt > MAX_SCAN_TILT);
  return isSheet && isClutter(MAX_CLUTTER_FRACTION);
}
