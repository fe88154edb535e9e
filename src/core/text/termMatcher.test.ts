import { expect, it } from 'vitest';
import { getSpanText } from './spans';
import { createTermMatcher } from './termMatcher';

const matcher = createTermMatcher({ all: 'total, sub total, café, *vertrag, s.a, 合计' });

it.each([
  ['case and accents are ignored', 'CAFE', ['CAFE']],
  ['only whole words match', 'totally', []],
  ['a digit ends a word', 'TOTAL15.00', ['TOTAL']],
  ['the longest term wins', 'Sub-total', ['Sub-total']],
  ['a phrase may lose its space', 'SUBTOTAL', ['SUBTOTAL']],
  ['letters may be misread as digits', 'T0TA1', ['T0TA1']],
  ['a wildcard matches a compound', 'Mietvertrag', ['Mietvertrag']],
  ['a full stop is literal', 'spa S.A', ['S.A']],
  ['Chinese matches inside a run of text', '价税合计金额', ['合计']],
])('%s', (_, text, expected) => {
  expect(matcher.findSpans(text).map((span) => getSpanText(text, span))).toEqual(expected);
});
