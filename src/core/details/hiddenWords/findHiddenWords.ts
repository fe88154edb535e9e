import type { Detail, HiddenWord, PageRecognition } from '../../model';
import { mergeSpans } from '../../text/spans';
import { buildPageLayout, buildRowLayout } from '../layout/pageLayout';
import { locateSpan } from '../layout/spanBoxes';
import type { DetailSpan } from '../types';
import { tokenizeText, type Token } from './tokenize';
import { createWordMatcher, type WordMatcher } from './wordMatcher';

/** Compares every run of whole tokens that is about as long as the word. */
function findMatches(text: string, tokens: readonly Token[], matcher: WordMatcher): DetailSpan[] {
  const spans: DetailSpan[] = [];
  tokens.forEach(({ start }, firstIndex) => {
    let foldedText = '';
    for (let index = firstIndex; index < tokens.length; index++) {
      const { end } = tokens[index];
      foldedText += tokens[index].foldedText;
      if (Math.max(foldedText.length, index - firstIndex) > matcher.maxLength) break;
      if (foldedText.length < matcher.minLength) continue;
      if (matcher.isMatch(foldedText, text.slice(start, end))) {
        spans.push({ category: 'customWord', start, end });
      }
    }
  });
  return spans;
}

/** Finds whole words and phrases, despite line breaks, accents and slips of recognition. */
export function findHiddenWordSpans(text: string, words: readonly HiddenWord[]): DetailSpan[] {
  if (words.length === 0) return [];
  const tokens = tokenizeText(text);
  return mergeSpans(words.flatMap((word) => findMatches(text, tokens, createWordMatcher(word))));
}

/** A phrase may continue on the line below or in the next cell, so both orders are searched. */
export function findHiddenWords(page: PageRecognition, words: readonly HiddenWord[]): Detail[] {
  if (words.length === 0) return [];
  const details = [buildPageLayout(page), buildRowLayout(page)].flatMap((layout) =>
    findHiddenWordSpans(layout.text, words).flatMap((span) => locateSpan(layout, span)),
  );
  const detailsByBox = new Map(details.map((detail) => [JSON.stringify(detail.box), detail]));
  return Array.from(detailsByBox.values());
}
