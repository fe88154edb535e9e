import { scaleBox, uniteBoxes, type Box } from '../../geometry';
import { getMedian } from '../../math';
import type { PageRecognition, TextBlock, TextWord } from '../../model';
import { convertToFrame, getHorizontalOverlap } from './frame';
import { createNeighborIndex, groupChains } from './neighbors';

/** Words in a row with no column gap between them. Boxes are in the text frame of `angle`. */
export interface Line {
  words: TextWord[];
  box: Box;
  angle: number;
}

/** In line heights. */
const MAX_WORD_GAP = 1.6;
const MAX_JOIN_GAP = 0.9;
const MAX_JOIN_HEIGHT_RATIO = 1.7;
const MIN_SKEW_DEGREES = 1;

function getPageSkew(textBlocks: readonly TextBlock[]): number {
  const skew = getMedian(textBlocks.map(({ angle }) => ((angle + 45) % 90) - 45));
  return Math.abs(skew) < MIN_SKEW_DEGREES ? 0 : skew;
}

function createLine(words: TextWord[], angle: number): Line {
  return { words, angle, box: uniteBoxes(words.map(({ box }) => box)) };
}

function splitAtColumnGaps(words: readonly TextWord[]): TextWord[][] {
  const groups: TextWord[][] = [];
  for (const [index, word] of words.entries()) {
    const gap = index === 0 ? Infinity : -getHorizontalOverlap(words[index - 1].box, word.box);
    if (gap <= MAX_WORD_GAP * word.box.h) groups[groups.length - 1].push(word);
    else groups.push([word]);
  }
  return groups;
}

function canJoin({ box: left }: Line, { box: right }: Line): boolean {
  const minHeight = Math.min(left.h, right.h);
  return (
    Math.abs(getHorizontalOverlap(left, right)) <= MAX_JOIN_GAP * minHeight &&
    Math.max(left.h, right.h) <= MAX_JOIN_HEIGHT_RATIO * minHeight
  );
}

/** Regroups words by position, since each engine splits and joins the cells of a row differently. */
export function buildLines(page: PageRecognition): Line[] {
  const skew = getPageSkew(page.textBlocks);
  const fragments = page.textBlocks.flatMap((block) => {
    const angle = skew + (Math.round((block.angle - skew) / 90) % 4) * 90;
    const words = (block.words.length > 0 ? block.words : [block])
      .filter(({ text }) => text.trim() !== '')
      .map(({ text, box }) => ({ text, box: convertToFrame(scaleBox(box, page), angle) }));
    return splitAtColumnGaps(words).map((group) => createLine(group, angle));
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
