import type { Detail, HiddenWord, PageRecognition } from '../../model';
import { mergeSpans } from '../../text/spans';
import { buildColumnAndRowLayouts } from '../layout/pageLayout';
import { locateSpan } from '../layout/spanBoxes';
import type { DetailSpan } from '../types';
import { tokenizeText, type Token } from './tokenize';
import { createWordMatcher, type WordMatcher } from './wordMatcher';

/** Compares every run of whole tokens that is about as long as the word. */
function findMatches(text: string, tokens: readonly Token[], matcher: WordMatcher): DetailSpan[] {
  const spans: DetailSpan[] = [];
  tokens.forEach(({ start }, firstIndex) => {
    const spelling = { foldedText: '', shape: '' };
    for (let index = firstIndex; index < tokens.length; index++) {
      const { end } = tokens[index];
      spelling.foldedText += tokens[index].foldedText;
      spelling.shape += tokens[index].shape;
      if (Math.max(spelling.shape.length, index - firstIndex) > matcher.maxShapeLength) break;
      if (matcher.isMatch(spelling, text.slice(start, end))) {
        spans.push({ category: 'customWord', start, end });
      }
    }
  });
  return spans;
}

function findAllMatches(text: string, matchers: readonly WordMatcher[]): DetailSpan[] {
  const tokens = tokenizeText(text);
  const textShape = tokens.map(({ shape }) => shape).join('');
  const spans = matchers
    .filter(({ seeds }) => seeds.some((seed) => textShape.includes(seed)))
    .flatMap((matcher) => findMatches(text, tokens, matcher));
  return mergeSpans(spans);
}

/** Finds whole words and phrases, despite line breaks, accents and slips of recognition. */
export function findHiddenWordSpans(text: string, words: readonly HiddenWord[]): DetailSpan[] {
  return findAllMatches(text, words.map(createWordMatcher));
}

/** A phrase may continue on the line below or in the next cell, so both orders are searched. */
export function findHiddenWords(page: PageRecognition, words: readonly HiddenWord[]): Detail[] {
  if (words.length === 0) return [];
  const matchers = words.map(createWordMatcher);
  const details = buildColumnAndRowLayouts(page).flatMap((layout) =>
    findAllMatches(layout.text, matchers).flatMap((span) => locateSpan(layout, span)),
  );
  const detailsByBox = new Map(details.map((detail) => [JSON.stringify(detail.box), detail]));
  return Array.from(detailsByBox.values());
}
