import { distance } from 'fastest-levenshtein';
import type { Detail, HiddenWord, PageRecognition } from '../../model';
import { getSpanText, removeOverlaps } from '../../text/spans';
import { buildPageLayout } from '../layout/pageLayout';
import { locateSpan } from '../layout/spanBoxes';
import { mergeLookalikes } from '../text/lookalikes';
import type { DetailSpan } from '../types';
import { tokenizeText } from './tokenize';

function hasSameCase(a: string, b: string): boolean {
  return distance(a, b) === distance(a.toLowerCase(), b.toLowerCase());
}

export function findHiddenWordSpans(text: string, words: readonly HiddenWord[]): DetailSpan[] {
  const tokens = tokenizeText(text);
  const spans: DetailSpan[] = [];
  for (const word of words) {
    const key = tokenizeText(word.text)
      .map((token) => mergeLookalikes(token.foldedText))
      .join('');
    for (const [firstIndex, { start }] of tokens.entries()) {
      let candidate = '';
      for (let index = firstIndex; index < tokens.length && key.startsWith(candidate); index++) {
        candidate += mergeLookalikes(tokens[index].foldedText);
        const span: DetailSpan = { category: 'customWord', start, end: tokens[index].end };
        if (candidate !== key) continue;
        if (!word.caseSensitive || hasSameCase(getSpanText(text, span), word.text))
          spans.push(span);
      }
    }
  }
  return removeOverlaps(spans);
}

export function findHiddenWords(page: PageRecognition, words: readonly HiddenWord[]): Detail[] {
  if (words.length === 0) return [];
  const layout = buildPageLayout(page);
  return findHiddenWordSpans(layout.text, words).flatMap((span) => locateSpan(layout, span));
}
