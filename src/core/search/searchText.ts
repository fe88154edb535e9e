import { CJK, normalizeSigns } from '../text/characters';
import { foldText } from '../text/foldText';

// Chinese and Japanese have no word spaces, so a gap is a line break or letter spacing.
const CJK_GAP = new RegExp(String.raw`([${CJK}])\s+(?=[${CJK}])`, 'g');
// Phone keyboards replace straight quotes with these as the user types.
const TYPOGRAPHIC_QUOTES = /[“”„]/g;
// Keeps a pasted page within SQLite's limits on patterns and expressions.
const MAX_QUERY_LENGTH = 500;

export function foldSearchText(text: string): string {
  return foldText(normalizeSigns(text)).replace(TYPOGRAPHIC_QUOTES, '"');
}

export function removeCjkGaps(text: string): string {
  return text.replace(CJK_GAP, '$1');
}

function listDistinctWords(text: string): string[] {
  return [...new Set(foldSearchText(text).split(/[\s\0]+/))].filter(Boolean);
}

/** A scan matches when each term is a substring of its index text. */
export function parseSearchTerms(query: string): string[] {
  return listDistinctWords(query.slice(0, MAX_QUERY_LENGTH));
}

/** No term contains whitespace, so storing each distinct word once loses no match. */
export function buildIndexText(texts: readonly string[]): string {
  return listDistinctWords(texts.map(removeCjkGaps).join(' ')).join(' ');
}
