import type { QuarterTurns } from '../geometry';
import type { TextBlock } from '../model';
import { separateColumns } from './columns';
import { getTextDirection, normalizeTurns } from './orientation';
import { rotateBlocks } from './regions';
import { groupIntoRows, type Row } from './rows';

/** Upright text first, then sideways print, then anything upside down. */
const DIRECTION_ORDER: readonly QuarterTurns[] = [0, 3, 1, 2];

function getRowsInDirection(textBlocks: readonly TextBlock[], direction: QuarterTurns): Row[] {
  const blocks = textBlocks.filter((block) => getTextDirection(block) === direction);
  const uprightBlocks = rotateBlocks(blocks, normalizeTurns(-direction));
  return separateColumns(groupIntoRows(uprightBlocks)).map((row) =>
    row.map((uprightBlock) => blocks[uprightBlocks.indexOf(uprightBlock)]),
  );
}

function getRows(textBlocks: readonly TextBlock[]): Row[] {
  return DIRECTION_ORDER.flatMap((direction) => getRowsInDirection(textBlocks, direction));
}

export function sortInReadingOrder(textBlocks: readonly TextBlock[]): TextBlock[] {
  return getRows(textBlocks).flat();
}

/** One line of text for each printed row, however the engine split that row into blocks. */
export function getPageText(textBlocks: readonly TextBlock[]): string {
  return getRows(textBlocks.filter((block) => block.text !== ''))
    .map((row) => row.map((block) => block.text).join(' '))
    .join('\n');
}
