import { getPolygonArea, type Quad, type Size } from '../geometry';
import { getMedian, getSum } from '../math';
import type { Fragment } from './fragments';
import type { LocatedPage } from './locatePage';
import { getTracedFraction, isFrameSide, type Outline } from './outlines';
import { countPrintCells, isPrintedRegion, partitionCells, type Cell } from './printCells';
import {
  createSegment,
  getOffset,
  getPosition,
  getQuadSides,
  getTotalLength,
  getTurnAngle,
  wrapAngle,
} from './segments';

/** Fractions of the frame. A crop above the last one would only trim a cropped image's border. */
const MIN_TURNED_AREA = 0.17;
const MAX_CLUTTERED_OUTLINE_AREA = 0.5;
const MAX_INSET_AREA = 0.65;
const MAX_FAINT_AREA = 0.75;
const MAX_CROP_AREA = 0.95;

/** Fractions of the outline's perimeter. */
const MIN_REWARD = 0.15;
const MIN_COVERAGE = 0.5;
const MIN_CLEAR_REWARD = 0.55;
const MIN_COMPLETE_COVERAGE = 0.75;
const MIN_STEP_COVERAGE = 0.45;
const MIN_LIGHT_COVERAGE = 0.75;
/** Gray levels. */
const MIN_VISIBLE_STEP = 8;

/** Degrees. Digital artwork is exactly level, a flatbed scan nearly so, and a photo is not. */
const MAX_ARTWORK_TILT = 0.3;
const MAX_SCAN_TILT = 1;
const MIN_PHOTO_TILT = 3;
/** A page that fills the frame is not turned this far, and neither is a picture on it. */
const MIN_TURNED_TILT = 12;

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

/** Pixels. */
const ADJOINING_DISTANCE = 24;

const HORIZONTAL = createSegment([0, 0], [1, 0]);

function getMeanReward({ sides, perimeter }: Outline): number {
  return getSum(sides.flatMap((side) => side.fragments.map(({ reward }) => reward))) / perimeter;
}

function getCoverageBy({ sides, perimeter }: Outline, matches: (fragment: Fragment) => boolean) {
  return getTotalLength(sides.flatMap((side) => side.fragments.filter(matches))) / perimeter;
}

export function isCompleteOutline(outline: Outline): boolean {
  return getTracedFraction(outline) >= MIN_COMPLETE_COVERAGE;
}

/** The median angle between the sides and the image's axes, so that one slanted side is ignored. */
function getTilt(corners: Quad): number {
  return getMedian(
    getQuadSides(corners).map((side) => Math.abs(wrapAngle(getTurnAngle(HORIZONTAL, side), 90))),
  );
}

/** True when print continues just past a side, as it does when that side is a line on the page. */
function hasAdjoiningPrint(outsideCells: readonly Cell[], corners: Quad): boolean {
  return getQuadSides(corners).some((side) => {
    const isAdjoining = ({ center }: Cell) => {
      const position = getPosition(side, center);
      return (
        Math.abs(getOffset(side, center)) <= ADJOINING_DISTANCE &&
        position >= 0 &&
        position <= side.length
      );
    };
    return isPrintedRegion(
      outsideCells.filter(isAdjoining),
      outsideCells.filter((cell) => !isAdjoining(cell)),
    );
  });
}

function measureSurroundings(cells: readonly Cell[], corners: Quad) {
  const { inside, outside } = partitionCells(cells, corners);
  const insideLumas = inside.map((cell) => cell.groundLuma);
  const medianLuma = getMedian(insideLumas);
  // The upper quartile, because small print blurs into a gray that is darker than its paper.
  const paperLuma = getMedian(insideLumas.filter((luma) => luma >= medianLuma));
  const printed = outside.filter((cell) => cell.hasPrint);
  return {
    isDark: getMedian(outside.map((cell) => cell.groundLuma)) < MAX_DARK_GROUND_RATIO * paperLuma,
    cellCount: outside.length,
    detailCount: printed.length,
    printOnPaperCount: printed.filter(
      (cell) => cell.groundLuma > MIN_PAPER_GROUND_RATIO * paperLuma,
    ).length,
    insidePrintCount: countPrintCells(inside),
    isAdjoining: hasAdjoiningPrint(outside, corners),
  };
}

/**
 * Tells a page on a desk from a table, portrait or panel inside an image that is already cropped,
 * by the print that cropping to `corners` (pixels of `image`) would discard. The less `outline`
 * looks like a photographed sheet, the less of that is accepted as clutter on the desk.
 */
export function isSafeCrop(
  { corners, outline }: LocatedPage,
  cells: readonly Cell[],
  frame: Size,
): boolean {
  const area = getPolygonArea(corners) / (frame.width * frame.height);
  const isClear = isCompleteOutline(outline) && getMeanReward(outline) >= MIN_CLEAR_REWARD;
  if (area > (isClear ? MAX_CROP_AREA : MAX_FAINT_AREA)) return false;
  if (
    getMeanReward(outline) < MIN_REWARD ||
    outline.tracedLength < MIN_COVERAGE * outline.perimeter
  )
    return false;

  const { isAdjoining, isDark, cellCount, detailCount, printOnPaperCount, insidePrintCount } =
    measureSurroundings(cells, corners);
  const isClosed = !outline.sides.some(isFrameSide);
  if (detailCount <= MAX_STRAY_CELL_COUNT) return isClear || isClosed;
  if (isAdjoining && !(isClear && isDark)) return false;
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

  if (isClosed && tilt >= MIN_TURNED_TILT && area >= MIN_TURNED_AREA) return true;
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
