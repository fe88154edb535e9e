import {
  clampBox,
  getBoxArea,
  getCoverage,
  normalizeBox,
  padBox,
  scaleBox,
  type Box,
  type Point,
  type Size,
} from '../geometry';
import type { Detection, TextBlock } from '../model';
import { getUnboxedTextBlocks } from './visibleText';

export interface PageTap {
  /** Normalised to the page. */
  point: Point;
  /** The page's size on the screen, in points. */
  displaySize: Size;
}

/** A word or a line. */
export type PrintedText = Pick<TextBlock, 'text' | 'box' | 'angle'>;

type TapTarget = { detection: Detection } | { word: PrintedText };

const TAP_TOLERANCE_POINTS = 14;
const DUPLICATE_COVERAGE = 0.7;
/** In line heights. Word boxes can clip their first and last letters. */
const PADDING_ALONG_LINE = 0.4;
const PADDING_ACROSS_LINE = 0.18;

function getTapDistance({ x, y, w, h }: Box, { point, displaySize }: PageTap): number {
  return Math.hypot(
    Math.max(x - point[0], 0, point[0] - x - w) * displaySize.width,
    Math.max(y - point[1], 0, point[1] - y - h) * displaySize.height,
  );
}

/** Of nested boxes the smallest wins, because the larger one can be tapped elsewhere. */
export function findNearestTarget<Target extends { box: Box }>(
  targets: readonly Target[],
  tap: PageTap,
): Target | undefined {
  return targets
    .filter(({ box }) => getTapDistance(box, tap) <= TAP_TOLERANCE_POINTS)
    .sort(
      (a, b) =>
        getTapDistance(a.box, tap) - getTapDistance(b.box, tap) ||
        getBoxArea(a.box) - getBoxArea(b.box),
    )[0];
}

/** The nearest detection or word. A detection takes precedence over the words under it. */
export function findTapTarget(
  detections: readonly Detection[],
  textBlocks: readonly TextBlock[],
  tap: PageTap,
): TapTarget | null {
  const boxes = detections.map(({ box }) => box);
  const unboxedWords = getUnboxedTextBlocks(textBlocks, boxes).flatMap(({ words, angle }) =>
    words.map((word) => ({ ...word, angle })),
  );
  const word = findNearestTarget(unboxedWords, tap);
  const detection = findNearestTarget(detections, tap);
  if (!detection) return word ? { word } : null;
  const isWordNearer = word && getTapDistance(word.box, tap) < getTapDistance(detection.box, tap);
  return isWordNearer ? { word } : { detection };
}

/** `detection` and the others with nearly the same box, which a tap cannot tell apart. */
export function listDuplicates(
  detection: Detection,
  detections: readonly Detection[],
): Detection[] {
  return detections.filter(
    ({ box }) =>
      Math.min(getCoverage(box, detection.box), getCoverage(detection.box, box)) >=
      DUPLICATE_COVERAGE,
  );
}

/** The box that hides all of the ink of `text`. */
export function getCoverBox({ box, angle }: PrintedText, pageSize: Size): Box {
  const pixelBox = scaleBox(box, pageSize);
  const isSideways = Math.round(angle / 90) % 2 === 1;
  const paddedBox = isSideways
    ? padBox(pixelBox, PADDING_ACROSS_LINE * pixelBox.w, PADDING_ALONG_LINE * pixelBox.w)
    : padBox(pixelBox, PADDING_ALONG_LINE * pixelBox.h, PADDING_ACROSS_LINE * pixelBox.h);
  return clampBox(normalizeBox(paddedBox, pageSize));
}

/** `word` from its first letter or digit to its last; null when it has none. */
export function trimPunctuation(word: string): string | null {
  return /[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N}])?/u.exec(word)?.[0] ?? null;
}
