import { scaleBox, uniteBoxes, type Box } from '../../geometry';
import { getMedian } from '../../math';
import type { PageRecognition, TextBlock, TextWord } from '../../model';
import { splitWhere } from '../splitWhere';
import { convertToFrame, getHorizontalOverlap } from './frame';
import { createNeighborIndex, groupChains } from './neighbors';

/** Words in a row with no column gap between them. Boxes are in the text frame of `angle`. */
export interface Line {
  words: TextWord[];
  box: Box;
  angle: number;
}

/** Stands for a line that an engine saw and could not read. */
export const UNREADABLE_TEXT = '\ufffd';

/** In line heights. */
const MAX_WORD_GAP = 1.6;
const MAX_JOIN_GAP = 0.8;
// Payment cards set their groups far apart.
const MAX_DIGIT_GROUP_GAP = 2.2;
const DIGIT_GROUP = /^\d{4}$/;

const MAX_JOIN_HEIGHT_RATIO = 1.7;
const MIN_SKEW_DEGREES = 1;

function getPageSkew(textBlocks: readonly TextBlock[]): number {
  const skew = getMedian(textBlocks.map(({ angle }) => ((angle + 45) % 90) - 45));
  return Math.abs(skew) < MIN_SKEW_DEGREES ? 0 : skew;
}

function createLine(words: TextWord[], angle: number): Line {
  return { words, angle, box: uniteBoxes(words.map(({ box }) => box)) };
}

function isWithinGap(left: TextWord, right: TextWord, maxGap: number): boolean {
  const isGroupedNumber = DIGIT_GROUP.test(left.text) && DIGIT_GROUP.test(right.text);
  const gap = -getHorizontalOverlap(left.box, right.box) / Math.max(left.box.h, right.box.h);
  return gap <= (isGroupedNumber ? MAX_DIGIT_GROUP_GAP : maxGap);
}

function canJoin(left: Line, right: Line): boolean {
  const heights = [left.box.h, right.box.h];
  return (
    isWithinGap(left.words[left.words.length - 1], right.words[0], MAX_JOIN_GAP) &&
    getHorizontalOverlap(left.box, right.box) <= Math.min(...heights) &&
    Math.max(...heights) <= MAX_JOIN_HEIGHT_RATIO * Math.min(...heights)
  );
}

/** Regroups words by position, since each engine splits and joins the cells of a row differently. */
export function buildLines(page: PageRecognition): Line[] {
  const skew = getPageSkew(page.textBlocks);
  const fragments = page.textBlocks.flatMap((block) => {
    const angle = skew + (Math.round((block.angle - skew) / 90) % 4) * 90;
    const words = (block.words.length > 0 ? block.words : [block]).map(({ text, box }) => ({
      text: text || UNREADABLE_TEXT,
      box: convertToFrame(scaleBox(box, page), angle),
    }));
    return splitWhere(words, (left, right) => !isWithinGap(left, right, MAX_WORD_GAP)).map(
      (group) => createLine(group, angle),
    );
  });

  const neighbors = createNeighborIndex(fragments);
  const chains = groupChains(fragments, (fragment) => {
    const next = neighbors.findRight(fragment);
    return next && canJoin(fragment, next) ? next : undefined;
  });
  return chains.map((chain) =>
    createLine(
      chain.flatMap(({ words }) => words),
      chain[0].angle,
    ),
  );
}
