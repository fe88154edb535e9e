import { getSum } from '../math';
import { findBest } from '../scoring';
import { removeOverlaps, type TextSpan } from '../text/spans';
import { foldSearchText, removeCjkGaps } from './searchText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const LEADING_CONTEXT_LENGTH = 16;
const SNIPPET_LENGTH = 90;

/** The first occurrence of each term. Folding changes lengths, so offsets are mapped back. */
function findTermSpans(text: string, terms: readonly string[]): TextSpan[] {
  let foldedText = '';
  const sourceSpans: TextSpan[] = [];
  let start = 0;
  for (const character of text) {
    foldedText += foldSearchText(character);
    const end = start + character.length;
    while (sourceSpans.length < foldedText.length) sourceSpans.push({ start, end });
    start = end;
  }
  const longestFirst = [...terms].sort((a, b) => b.length - a.length);
  return removeOverlaps(
    longestFirst.flatMap((term) => {
      const index = foldedText.indexOf(term);
      if (index < 0) return [];
      return { start: sourceSpans[index].start, end: sourceSpans[index + term.length - 1].end };
    }),
  );
}

/** Splits `text` into the parts that match a term and the parts between them. */
export function splitAtMatches(text: string, terms: readonly string[]): TextSegment[] {
  if (terms.length === 0) return [{ text, isMatch: false }];
  const segments: TextSegment[] = [];
  let position = 0;
  for (const { start, end } of findTermSpans(text, terms)) {
    segments.push({ text: text.slice(position, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    position = end;
  }
  segments.push({ text: text.slice(position), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

function findBestLine(texts: readonly string[], terms: readonly string[]): string | undefined {
  const text = texts.map(removeCjkGaps).join('\n');
  const foldedLines = foldSearchText(text).split('\n');
  return findBest(text.split('\n'), (_, index) =>
    getSum(terms.map((term) => (foldedLines[index].includes(term) ? term.length : 0))),
  );
}

/** An excerpt of the line that matches the most of the query, starting shortly before its first match. */
export function findSnippet(texts: readonly string[], terms: readonly string[]): string | null {
  const line = findBestLine(texts, terms);
  if (line === undefined) return null;
  const matchStart = findTermSpans(line, terms)[0]?.start ?? 0;
  const prefix = Array.from(line.slice(0, matchStart));
  const rest = Array.from(line.slice(matchStart)).slice(0, SNIPPET_LENGTH).join('');
  if (prefix.length <= LEADING_CONTEXT_LENGTH) return prefix.join('') + rest;
  const context = prefix.slice(-LEADING_CONTEXT_LENGTH).join('');
  return `…${context.slice(context.indexOf(' ') + 1)}${rest}`;
}
