import type { QuarterTurns } from '../geometry';
import { getSum } from '../math';
import type { TextBlock } from '../model';

const ALL_TURNS: readonly QuarterTurns[] = [0, 1, 2, 3];

/** Wraps an angle in degrees into [0, 360). */
export function normalizeAngle(angle: number): number {
  return ((angle % 360) + 360) % 360;
}

/** The line's reading direction, to the nearest quarter turn; 0 is upright. */
export function getTextDirection({ angle }: TextBlock): QuarterTurns {
  return ALL_TURNS[Math.round(angle / 90) % 4];
}

/** The clockwise rotation that makes the page's text upright. */
export function findUprightTurns(textBlocks: readonly TextBlock[]): QuarterTurns {
  const weights = ALL_TURNS.map((direction) =>
    getSum(
      textBlocks
        .filter((block) => getTextDirection(block) === direction)
        .map((block) => block.text.length * block.confidence),
    ),
  );
  return ALL_TURNS[(4 - weights.indexOf(Math.max(...weights))) % 4];
}
