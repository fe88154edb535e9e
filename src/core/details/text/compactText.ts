import { CJK, LETTERS } from '../../text/characters';
import { mergeLookalikes } from '../../text/lookalikes';
import type { TextSpan } from '../../text/spans';

/** Text reduced to what recognition reads reliably: no spaces, punctuation or lookalikes. */
interface CompactText {
  characters: string;
  /** Maps a range of `characters` back to the source text. */
  getSourceSpan(start: number, end: number): TextSpan;
}

// Line breaks and masks are kept, so that no match crosses them.
const KEPT_CHARACTERS = String.raw`${LETTERS}${CJK}\d\n\f\0`;
const KEPT_RUN = new RegExp(`[${KEPT_CHARACTERS}]{1,100}`, 'g');
const DROPPED_CHARACTER = new RegExp(`[^${KEPT_CHARACTERS}]`, 'g');

export function getCompactKey(foldedText: string): string {
  return mergeLookalikes(foldedText.replace(DROPPED_CHARACTER, ''));
}

export function createCompactText(foldedText: string): CompactText {
  const offsets: number[] = [];
  for (const { 0: run, index } of foldedText.matchAll(KEPT_RUN)) {
    for (let offset = index; offset < index + run.length; offset++) offsets.push(offset);
  }
  return {
    characters: getCompactKey(foldedText),
    getSourceSpan: (start, end) => ({ start: offsets[start], end: offsets[end - 1] + 1 }),
  };
}
