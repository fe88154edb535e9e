import { clampBox, normalizeBox, padBox, uniteBoxes, type Box, type Size } from '../../geometry';
import { getSum } from '../../math';
import type { Detail } from '../../model';
import { CJK_CHARACTER } from '../../text/characters';
import { findOverlappingSpans, type TextSpan } from '../../text/spans';
import type { DetailSpan } from '../types';
import { convertToPage, sliceSkewedBox } from './frame';
import { UNREADABLE_TEXT } from './lines';
import type { LayoutLine, PageLayout } from './pageLayout';

/** In line heights. Word boxes can clip their first and last letters. */
const PADDING_X = 0.4;
const PADDING_Y = 0.18;
/** In line heights. A position inside a word is only estimated. */
const WORD_SPLIT_MARGIN = 0.25;

/** In line heights. */
const MISSED_CHARACTER_WIDTH = 0.45;
const MISSED_HOUSE_NUMBER_WIDTH = 2.2;

/** As a fraction of a line's area. Only a long line that is skewed by several degrees exceeds it. */
const MAX_EXCESS_AREA = 0.9;

const NARROW_CHARACTER = /[ijlftrI.,:;'|!/()-]/;
const LOWER_CASE_LETTER = /[a-z]/;

/** Relative to a digit. */
function estimateCharacterWidth(character: string): number {
  if (CJK_CHARACTER.test(character)) return 1.8;
  if (NARROW_CHARACTER.test(character)) return 0.6;
  return LOWER_CASE_LETTER.test(character) ? 0.9 : 1;
}

function estimateTextWidth(text: string): number {
  return getSum(Array.from(text, estimateCharacterWidth));
}

function getWordPartBox(word: LayoutLine['words'][number], span: TextSpan): Box {
  const { text, box } = word;
  const getOffset = (position: number) =>
    (box.w * estimateTextWidth(text.slice(0, position - word.start))) / estimateTextWidth(text);
  const margin = WORD_SPLIT_MARGIN * box.h;
  const left = span.start > word.start ? Math.max(0, getOffset(span.start) - margin) : 0;
  const right = span.end < word.end ? Math.min(box.w, getOffset(span.end) + margin) : box.w;
  return { ...box, x: box.x + left, w: right - left };
}

/** The part of `line` that `span` covers, in the line's text frame. */
export function getSpanBox(line: LayoutLine, span: TextSpan): Box {
  const words = findOverlappingSpans(line.words, span);
  return words.length > 0 ? uniteBoxes(words.map((word) => getWordPartBox(word, span))) : line.box;
}

export function padTextBox(box: Box, lineHeight = box.h): Box {
  return padBox(box, PADDING_X * lineHeight, PADDING_Y * lineHeight);
}

export function normalizeFrameBox(frameBox: Box, angle: number, pageSize: Size): Box {
  return clampBox(normalizeBox(convertToPage(frameBox, angle), pageSize));
}

/** Padded details for each line that `span` touches. `extension` is in line heights. */
export function locateSpan(
  layout: PageLayout,
  span: DetailSpan,
  extension = { before: 0, after: 0 },
): Detail[] {
  return findOverlappingSpans(layout.lines, span).flatMap((line) => {
    const { x, y, w, h } = getSpanBox(line, span);
    const { before, after } = extension;
    const paddedBox = padTextBox({ x: x - before * h, y, w: w + (before + after) * h, h });
    const text = layout.text.slice(Math.max(span.start, line.start), Math.min(span.end, line.end));
    return sliceSkewedBox(paddedBox, line.angle, MAX_EXCESS_AREA).map((slice) => ({
      category: span.category,
      box: normalizeFrameBox(slice, line.angle, layout.size),
      matchedText: text.split(UNREADABLE_TEXT).join('').trim() || null,
    }));
  });
}

/** Security print makes engines miss the end of a value, so its box reaches further. */
export function locateIdentitySpan(layout: PageLayout, span: DetailSpan): Detail[] {
  const after = span.category === 'address' ? MISSED_HOUSE_NUMBER_WIDTH : MISSED_CHARACTER_WIDTH;
  return locateSpan(layout, span, { before: MISSED_CHARACTER_WIDTH, after });
}
