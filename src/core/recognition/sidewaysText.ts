import { getCoverage } from '../geometry';
import type { TextBlock } from '../model';
import { countReadableCharacters, getTextDirection } from './orientation';

const MIN_DUPLICATE_COVERAGE = 0.6;

function isSamePrint(a: TextBlock, b: TextBlock): boolean {
  return Math.max(getCoverage(a.box, b.box), getCoverage(b.box, a.box)) >= MIN_DUPLICATE_COVERAGE;
}

/**
 * Adds the sideways lines among `candidates`, which come from a pass over the rotated page. Where
 * both passes found the same print, the reading with more readable characters is kept.
 */
export function addSidewaysBlocks(
  textBlocks: readonly TextBlock[],
  candidates: readonly TextBlock[],
): TextBlock[] {
  let merged = [...textBlocks];
  for (const candidate of candidates.filter((block) => getTextDirection(block) % 2 === 1)) {
    const duplicates = merged.filter((block) => isSamePrint(block, candidate));
    if (
      duplicates.length === 0 ||
      countReadableCharacters([candidate]) > countReadableCharacters(duplicates)
    ) {
      merged = [...merged.filter((block) => !duplicates.includes(block)), candidate];
    }
  }
  return merged;
}
