import { getPolygonArea, type Quad, type Size } from '../geometry';
import { getMedian, getSum } from '../math';
import type { LocatedPage } from './locatePage';
import { getTracedFraction, isCompleteOutline, isFrameSide, type Outline } from './outlines';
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

/** Gray levels. */
const MIN_VISIBLE_STEP = 8;
/** Luma outside the crop, over that of the paper inside it. */
const MAX_DARK_GROUND_RATIO = 0.85;
const MIN_PAPER_GROUND_RATIO = 0.9;
/** Pixels. */
const ADJOINING_DISTANCE = 24;
const HORIZONTAL = createSegment([0, 0], [1, 0]);

interface OutlineFeatures {
  /** No side is the border of the frame. */
  isClosed: boolean;
  isComplete: boolean;
  /** The fragments' reward for each pixel of the perimeter. */
  meanReward: number;
  /** Fractions of the perimeter: traced, traced as a step in color, and as a step up in luma. */
  tracedFraction: number;
  stepFraction: number;
  lightFraction: number;
}

interface Surroundings {
  isDark: boolean;
  hasAdjoiningPrint: boolean;
  /** Cells outside the crop: all, those with detail, and those with detail on a paper-like ground. */
  cellCount: number;
  detailCount: number;
  printCount: number;
}

export interface CropFeatures extends OutlineFeatures {
  /** A fraction of the frame. */
  area: number;
  /** Degrees. */
  tilt: number;
  insidePrintCount: number;
  surroundings: Surroundings;
}

function measureOutline(outline: Outline): OutlineFeatures {
  const fragments = outline.sides.flatMap((side) => side.fragments);
  const steps = fragments.filter(({ step }) => step >= MIN_VISIBLE_STEP);
  const lightSteps = steps.filter(({ lumaStep }) => lumaStep >= MIN_VISIBLE_STEP);
  return {
    isClosed: !outline.sides.some(isFrameSide),
    isComplete: isCompleteOutline(outline),
    meanReward: getSum(fragments.map(({ reward }) => reward)) / outline.perimeter,
    tracedFraction: getTracedFraction(outline),
    stepFraction: getTotalLength(steps) / outline.perimeter,
    lightFraction: getTotalLength(lightSteps) / outline.perimeter,
  };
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

/** The upper quartile, because small print blurs into a gray that is darker than its paper. */
function getPaperLuma(insideCells: readonly Cell[]): number {
  const lumas = insideCells.map((cell) => cell.groundLuma);
  const median = getMedian(lumas);
  return getMedian(lumas.filter((luma) => luma >= median));
}

/** Describes what cropping `frame` to `page` would keep and discard. */
export function measureCrop(page: LocatedPage, cells: readonly Cell[], frame: Size): CropFeatures {
  const [corners] = page.quads;
  const { inside, outside } = partitionCells(cells, corners);
  const paperLuma = getPaperLuma(inside);
  return {
    ...measureOutline(page.outline),
    area: getPolygonArea(corners) / (frame.width * frame.height),
    tilt: getTilt(corners),
    insidePrintCount: countPrintCells(inside),
    surroundings: {
      isDark: getMedian(outside.map((cell) => cell.groundLuma)) < MAX_DARK_GROUND_RATIO * paperLuma,
      hasAdjoiningPrint: hasAdjoiningPrint(outside, corners),
      cellCount: outside.length,
      detailCount: countPrintCells(outside),
      printCount: countPrintCells(
        outside.filter((cell) => cell.groundLuma > MIN_PAPER_GROUND_RATIO * paperLuma),
      ),
    },
  };
}
