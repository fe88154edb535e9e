import { convertToFrame } from '../details/layout/frame';
import { getBoxCenter, scaleBox, uniteBoxes, type Box } from '../geometry';
import { getMedian } from '../math';
import type { PageRecognition, TextWord } from '../model';
import { findBest } from '../scoring';
import { normalizeSigns } from '../text/characters';

/** A run of text that belongs together, with its box in pixels. */
export interface CardLine {
  text: string;
  box: Box;
  fontSize: number;
  confidence: number;
}

// A page with more lines is not a card, and the limit bounds the pairwise comparisons.
const MAX_LINE_COUNT = 60;
const MAX_LINE_LENGTH = 160;
// These three are in multiples of the font size.
const MIN_COLUMN_GAP = 1.8;
const MAX_LINE_GAP = 1.3;
const MAX_ALIGNMENT_ERROR = 1.2;
const SEPARATOR = /\s*[|•●▪■]\s*| [·/] /;
const SPACED_LETTERS = /(?<!\S)(?:[A-Za-z] ){3,}[A-Za-z](?!\S)/g;

/** A part of `line`, with a box that assumes characters of equal width. */
export function sliceLine(line: CardLine, text: string): CardLine {
  const characterWidth = line.box.w / line.text.length;
  const x = line.box.x + line.text.indexOf(text) * characterWidth;
  return { ...line, text: text.trim(), box: { ...line.box, x, w: text.length * characterWidth } };
}

/** `words` have pixel boxes in the frame in which the card's text is horizontal. */
function splitIntoColumns(words: readonly TextWord[], confidence: number): CardLine[] {
  const { w, h } = uniteBoxes(words.map((word) => word.box));
  // A vertical line's font size is its width.
  const fontSize = Math.min(w, h, Math.max(...words.map((word) => word.box.h)));
  const columns: TextWord[][] = [];
  for (const [index, word] of words.entries()) {
    const previous = words[index - 1]?.box;
    const gap = previous ? word.box.x - previous.x - previous.w : Infinity;
    if (gap > MIN_COLUMN_GAP * fontSize) columns.push([word]);
    else columns[columns.length - 1].push(word);
  }
  return columns.map((column) => ({
    text: normalizeSigns(column.map((word) => word.text).join(' '))
      .slice(0, MAX_LINE_LENGTH)
      .replace(SPACED_LETTERS, (letters) => letters.replaceAll(' ', '')),
    box: uniteBoxes(column.map((word) => word.box)),
    fontSize,
    confidence,
  }));
}

/** The card's lines from top to bottom. A card whose edges were not found may lie at an angle. */
export function listCardLines(page: PageRecognition): CardLine[] {
  const angle = findBest(page.textBlocks, (block) => block.text.length)?.angle ?? 0;
  const straightenWord = ({ text, box }: TextWord) => ({
    text,
    box: convertToFrame(scaleBox(box, page), angle),
  });
  return page.textBlocks
    .flatMap(({ words, confidence }) => splitIntoColumns(words.map(straightenWord), confidence))
    .flatMap((line) => line.text.split(SEPARATOR).map((text) => sliceLine(line, text)))
    .filter((line) => line.text !== '')
    .slice(0, MAX_LINE_COUNT)
    .sort((a, b) => a.box.y - b.box.y);
}

export function getRelativeSize({ fontSize }: CardLine, lines: readonly CardLine[]): number {
  return fontSize / getMedian(lines.map((line) => line.fontSize));
}

function isAligned(a: Box, b: Box, tolerance: number): boolean {
  return [0, 0.5, 1].some(
    (anchor) => Math.abs(a.x + a.w * anchor - b.x - b.w * anchor) <= tolerance,
  );
}

export function isDirectlyBelow(line: CardLine, upper: CardLine): boolean {
  const fontSize = Math.max(line.fontSize, upper.fontSize);
  const upperBottom = upper.box.y + upper.box.h;
  return (
    getBoxCenter(line.box)[1] > upperBottom &&
    line.box.y - upperBottom <= MAX_LINE_GAP * fontSize &&
    isAligned(line.box, upper.box, MAX_ALIGNMENT_ERROR * fontSize)
  );
}

/** Whether `line` continues the row of `left`, at most `maxGap` font sizes after it. */
export function isRightOf(line: CardLine, left: CardLine, maxGap: number): boolean {
  const [centerX, centerY] = getBoxCenter(line.box);
  const leftEnd = left.box.x + left.box.w;
  return (
    centerY > left.box.y &&
    centerY < left.box.y + left.box.h &&
    centerX > leftEnd &&
    line.box.x - leftEnd <= maxGap * Math.max(line.fontSize, left.fontSize)
  );
}

/** `lines` run from top to bottom, so the first line below is the nearest. */
export function findLineBelow(lines: readonly CardLine[], upper: CardLine): CardLine | undefined {
  return lines.find((line) => isDirectlyBelow(line, upper));
}

/** One line, or several that may be read as one field. */
export interface Phrase extends CardLine {
  lines: CardLine[];
}

export function createPhrase(lines: CardLine[]): Phrase {
  return {
    lines,
    text: lines.map((line) => line.text).join(' '),
    box: uniteBoxes(lines.map((line) => line.box)),
    fontSize: Math.max(...lines.map((line) => line.fontSize)),
    confidence: Math.min(...lines.map((line) => line.confidence)),
  };
}

/** Each line alone, with its neighbour on the right, and with the one or two lines below it. */
export function listPhrases(lines: readonly CardLine[]): Phrase[] {
  return lines.flatMap((line) => {
    const right = lines.find((other) => isRightOf(other, line, MIN_COLUMN_GAP));
    const second = findLineBelow(lines, line);
    const third = second && findLineBelow(lines, second);
    const groups = [[line]];
    if (right) groups.push([line, right]);
    if (second) groups.push([line, second]);
    if (second && third) groups.push([line, second, third]);
    return groups.map(createPhrase);
  });
}

/** The smallest font size of the phrase's lines over the largest. */
export function getSizeUniformity({ lines, fontSize }: Phrase): number {
  return Math.min(...lines.map((line) => line.fontSize)) / fontSize;
}
