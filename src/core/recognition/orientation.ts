import { scaleBox, type QuarterTurns, type Size } from '../geometry';
import { getSum } from '../math';
import type { TextBlock } from '../model';

const ALL_TURNS: readonly QuarterTurns[] = [0, 1, 2, 3];
/** Shorter runs, such as "96" or "NO", also read as text when upside down. */
const READABLE_RUN_PATTERN = /[\p{L}\p{N}]{3,}/gu;
const MIN_READABLE_CONFIDENCE = 0.5;
const MIN_READABLE_CHARACTER_COUNT = 6;
const MIN_CONCLUSIVE_CHARACTER_COUNT = 150;
const MIN_CONCLUSIVE_SHARE = 0.5;
/** How far another direction must outweigh the upright text for the page to be rotated. */
const MIN_WEIGHT_RATIO = 1.5;

/** Wraps an angle in degrees into [0, 360). */
export function normalizeAngle(angle: number): number {
  return ((angle % 360) + 360) % 360;
}

export function normalizeTurns(turnCount: number): QuarterTurns {
  return ALL_TURNS[((turnCount % 4) + 4) % 4];
}

/** The line's reading direction, to the nearest quarter turn; 0 is upright. */
export function getTextDirection({ angle }: TextBlock): QuarterTurns {
  return normalizeTurns(Math.round(angle / 90));
}

export function countReadableCharacters(textBlocks: readonly TextBlock[]): number {
  return textBlocks
    .filter((block) => block.confidence >= MIN_READABLE_CONFIDENCE)
    .flatMap((block) => block.text.match(READABLE_RUN_PATTERN) ?? [])
    .join('').length;
}

/**
 * Whether one pass read enough to be the page's main text. A pass in the wrong direction gives
 * fragments, or only the page's sideways print.
 */
export function isConclusivePass(textBlocks: readonly TextBlock[]): boolean {
  const characterCount = getSum(textBlocks.map((block) => block.text.length));
  const minCount = Math.max(MIN_CONCLUSIVE_CHARACTER_COUNT, MIN_CONCLUSIVE_SHARE * characterCount);
  return countReadableCharacters(textBlocks) >= minCount;
}

/** Characters count by their size, which discounts small print in a margin. */
function getBlockWeight(block: TextBlock, pageSize: Size): number {
  const { w, h } = scaleBox(block.box, pageSize);
  const characterPitch = Math.max(w, h) / Math.max(1, block.text.length);
  return countReadableCharacters([block]) * block.confidence * characterPitch;
}

/** The clockwise rotation that makes the page's main text upright. */
export function findUprightTurns(textBlocks: readonly TextBlock[], pageSize: Size): QuarterTurns {
  const weights = ALL_TURNS.map((direction) => {
    const blocks = textBlocks.filter((block) => getTextDirection(block) === direction);
    if (countReadableCharacters(blocks) < MIN_READABLE_CHARACTER_COUNT) return 0;
    return getSum(blocks.map((block) => getBlockWeight(block, pageSize)));
  });
  const maxWeight = Math.max(...weights);
  return maxWeight > MIN_WEIGHT_RATIO * weights[0]
    ? normalizeTurns(-weights.indexOf(maxWeight))
    : 0;
}
