import { getBoxCenter } from '../geometry';
import { getMedian } from '../math';
import type { TextBlock } from '../model';

/** The blocks that share a baseline, from left to right. */
export type Row = TextBlock[];

/** Two blocks share a row when their centers differ by less than this share of the text height. */
const MAX_CENTER_OFFSET = 0.5;
/** A line that spans less of the page's width gives an unreliable slope. */
const MIN_SLOPE_SPAN = 0.15;

/** The typical rise of a line across the page, measured between its first and last word. */
function estimateSlope(textBlocks: readonly TextBlock[]): number {
  const slopes = textBlocks.flatMap(({ words }) => {
    if (words.length < 2) return [];
    const [firstX, firstY] = getBoxCenter(words[0].box);
    const [lastX, lastY] = getBoxCenter(words[words.length - 1].box);
    return lastX - firstX >= MIN_SLOPE_SPAN ? [(lastY - firstY) / (lastX - firstX)] : [];
  });
  return getMedian(slopes);
}

/** Taken from the words, because the box of a slanted line grows with its length. */
function getTextHeight({ words, box }: TextBlock): number {
  return words.length > 0 ? getMedian(words.map((word) => word.box.h)) : box.h;
}

/** Groups upright blocks into rows, from the top, allowing for a slanted page. */
export function groupIntoRows(textBlocks: readonly TextBlock[]): Row[] {
  const slope = estimateSlope(textBlocks);
  const entries = textBlocks.map((block) => {
    const [x, y] = getBoxCenter(block.box);
    return { block, y: y - slope * x, height: getTextHeight(block) };
  });

  const rows: (typeof entries)[] = [];
  for (const entry of entries.sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (
      row?.every(({ y, height }) => entry.y - y < (MAX_CENTER_OFFSET * (entry.height + height)) / 2)
    )
      row.push(entry);
    else rows.push([entry]);
  }
  return rows.map((row) => row.map(({ block }) => block).sort((a, b) => a.box.x - b.box.x));
}
