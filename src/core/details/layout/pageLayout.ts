import type { Size } from '../../geometry';
import type { PageRecognition, TextWord } from '../../model';
import type { TextSpan } from '../../text/spans';
import { getVerticalOverlap } from './frame';
import { buildLines, type Line } from './lines';
import { createNeighborIndex, groupChains, type NeighborIndex } from './neighbors';

export interface LayoutLine extends Line, TextSpan {
  words: (TextWord & TextSpan)[];
}

/** A page as one string, so that text rules run on it, with the position of every word. */
export interface PageLayout {
  /** Lines end with a line feed, and paragraphs with a form feed. */
  text: string;
  lines: LayoutLine[];
  neighbors: NeighborIndex<LayoutLine>;
  size: Size;
}

/** In line heights. */
const MAX_LINE_GAP = 1.5;
const MAX_ALIGNMENT_OFFSET = 2;
const MAX_HEIGHT_RATIO = 2.2;

function isSameParagraph({ box: upper }: Line, { box: lower }: Line): boolean {
  const height = Math.max(upper.h, lower.h);
  const leftOffset = lower.x - upper.x;
  const rightOffset = leftOffset + lower.w - upper.w;
  const offsets = [leftOffset, rightOffset, (leftOffset + rightOffset) / 2];
  return (
    -getVerticalOverlap(upper, lower) <= MAX_LINE_GAP * height &&
    height <= MAX_HEIGHT_RATIO * Math.min(upper.h, lower.h) &&
    offsets.some((offset) => Math.abs(offset) <= MAX_ALIGNMENT_OFFSET * height)
  );
}

function groupParagraphs(lines: readonly Line[]): Line[][] {
  const neighbors = createNeighborIndex(lines);
  return groupChains(lines, (line) => {
    const next = neighbors.findBelow(line);
    return next && isSameParagraph(line, next) ? next : undefined;
  });
}

function createLayout(paragraphs: Line[][], { width, height }: Size): PageLayout {
  const lines: LayoutLine[] = [];
  let position = 0;
  for (const line of paragraphs.flat()) {
    const start = position;
    const words = line.words.map(({ text, box }) => {
      const word = { text, box, start: position, end: position + text.length };
      position = word.end + 1;
      return word;
    });
    lines.push({ ...line, words, start, end: position - 1 });
  }

  const getLineText = ({ words }: Line) => words.map((word) => word.text).join(' ');
  const text = paragraphs.map((group) => group.map(getLineText).join('\n')).join('\f');
  return { text, lines, neighbors: createNeighborIndex(lines), size: { width, height } };
}

/** Paragraph by paragraph: a column is read to its end before the one beside it. */
export function buildPageLayout(page: PageRecognition): PageLayout {
  return createLayout(groupParagraphs(buildLines(page)), page);
}

/** The same lines in two orders: as `buildPageLayout` reads them, and as `page.textBlocks` does. */
export function buildColumnAndRowLayouts(page: PageRecognition): PageLayout[] {
  const lines = buildLines(page);
  return [groupParagraphs(lines), [lines]].map((paragraphs) => createLayout(paragraphs, page));
}
