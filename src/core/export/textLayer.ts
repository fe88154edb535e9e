import { getBoxCorners, getDistance, scaleBox, type Box, type Point } from '../geometry';
import { clamp } from '../math';
import type { TextBlock } from '../model';
import type { Sheet } from './types';

/** Text that fills a rectangle. Lengths are in points, from the sheet's top left. */
export interface TextRun {
  text: string;
  /** The corner that is at the bottom left when the text is read upright. */
  origin: Point;
  /** Radians, clockwise. */
  angle: number;
  width: number;
  height: number;
}

const WORD_GAP_EM = 0.2;
const CAPTION_HEIGHT_POINTS = 3;
const CAPTION_CHARACTER_WIDTH_POINTS = 1.5;

function createRun(text: string, box: Box, quarterTurns: number): TextRun {
  const corners = getBoxCorners(box);
  const [topLeft, topRight, , bottomLeft] = corners.map(
    (_, index) => corners[(index + quarterTurns) % corners.length],
  );
  return {
    text,
    origin: bottomLeft,
    angle: (quarterTurns * Math.PI) / 2,
    width: getDistance(topLeft, topRight),
    height: getDistance(topLeft, bottomLeft),
  };
}

/** Word boxes are padded, and PDF readers join words that touch. */
function separateRun(run: TextRun, nextRun: TextRun): TextRun {
  const maxWidth = getDistance(run.origin, nextRun.origin) - WORD_GAP_EM * run.height;
  return { ...run, width: clamp(maxWidth, run.width / 2, run.width) };
}

function layoutLine({ words, angle }: TextBlock, pageBox: Box): TextRun[] {
  const runs = words
    .filter(({ text, box }) => text && box.w > 0 && box.h > 0)
    .map(({ text, box }) => {
      const { x, y, w, h } = scaleBox(box, { width: pageBox.w, height: pageBox.h });
      return createRun(text, { x: pageBox.x + x, y: pageBox.y + y, w, h }, Math.round(angle / 90));
    });
  return runs.map((run, index) => (runs[index + 1] ? separateRun(run, runs[index + 1]) : run));
}

/**
 * Lays each recognised word over its pixels. `caption` follows once, along the bottom edge, where
 * a screen reader finds it and it does not disturb the selection of the page's own text.
 */
export function layoutTextLayer(sheet: Sheet, caption?: string): TextRun[] {
  const runs = sheet.placements.flatMap(({ page, box }) =>
    page.textBlocks.flatMap((textBlock) => layoutLine(textBlock, box)),
  );
  if (!caption) return runs;
  const w = Math.min(sheet.width, caption.length * CAPTION_CHARACTER_WIDTH_POINTS);
  const h = CAPTION_HEIGHT_POINTS;
  return [...runs, createRun(caption, { x: 0, y: sheet.height - h, w, h }, 0)];
}
