import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findSnippet, parseSearchTerms, splitAtMatches } from '.';

const listMatches = (text, query) =>
  splitAtMatches(text, parseSearchTerms(query))
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);

it('takes the line with the most terms', () => {
  expect(findSnippet(['Boiler\nBoiler service\nService'], ['service', 'boiler'])).toBe(
    'Boiler service',
  );
});

it('starts a long line at a word shortly before the match', () => {
  expect(
    findSnippet(['Please quote the following reference number 4471 when paying'], ['4471']),
  ).toBe('…number 4471 when paying');
});

it('has no snippet when no text matches', () => {
  expect(findSnippet(['Boiler'], ['invoice'])).toBeNull();
});

it.each([
  ['Große Straße Café', 'cafe strasse', ['Straße', 'Café']],
  ['INV-4471', '4471', ['4471']],
  ['房屋租赁合同', '租赁', ['租赁']],
  ['😀 ﬁle (a+b)', '(a+b)', ['(a+b)']],
])('marks the printed characters of %j that match %j', (text, query, expected) => {
  expect(listMatches(text, query)).toEqual(expected);
});

it('keeps every character when it splits a text', () => {
  const text = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(text, text, (prefix, query) => {
      const segments = splitAtMatches(prefix + query, parseSearchTerms(query));
      return segments.map((segment) => segment.text).join('') === prefix + query;
    }),
    { seed: 1 },
  );
});
