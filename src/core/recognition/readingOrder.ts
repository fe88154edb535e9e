import { getBoxCenter } from '../geometry';
import type { TextBlock } from '../model';

function groupIntoRows(textBlocks: readonly TextBlock[]): TextBlock[][] {
  const getCenterY = (block: TextBlock) => getBoxCenter(block.box)[1];
  const rows: TextBlock[][] = [];
  for (const block of [...textBlocks].sort((a, b) => getCenterY(a) - getCenterY(b))) {
    const row = rows.at(-1);
    if (
      row?.every(
        (other) => getCenterY(block) - getCenterY(other) < Math.min(block.box.h, other.box.h) / 2,
      )
    )
      row.push(block);
    else rows.push([block]);
  }
  return rows.map((row) => row.sort((a, b) => a.box.x - b.box.x));
}

export function sortInReadingOrder(textBlocks: readonly TextBlock[]): TextBlock[] {
  return groupIntoRows(textBlocks).flat();
}

/** One line of text for each printed row. */
export function getPageText(textBlocks: readonly TextBlock[]): string {
  return groupIntoRows(textBlocks.filter((block) => block.text !== ''))
    .map((row) => row.map((block) => block.text).join(' '))
    .join('\n');
}
