import { distance } from 'fastest-levenshtein';
import type { HiddenWord } from '../../model';
import { CJK_CHARACTER, hasDigit, LETTERS } from '../text/characters';
import { mergeLookalikes } from '../text/lookalikes';
import { tokenizeText } from './tokenize';

export interface WordMatcher {
  /** The bounds on the length of a matching `foldedText`. */
  minLength: number;
  maxLength: number;
  /** `foldedText` is the joined tokens of `printedText`. */
  isMatch(foldedText: string, printedText: string): boolean;
}

/** Below this length, a slip of recognition cannot be told from a different word. */
const MIN_LOOKALIKE_LENGTH = 4;
/** A word of at least each of these lengths tolerates one more arbitrary edit. */
const EDIT_LENGTHS = [8, 16];
const MIN_CJK_EDIT_LENGTH = 5;
/** "rn" for "m" makes the recognised text longer than the word. */
const MAX_ADDED_LENGTH = 2;

const NON_ASCII_LETTER = /[\u00c0-\u024f]/g;
const ONLY_WORD_CHARACTERS = new RegExp(String.raw`^[${LETTERS}\d]{1,200}$`);
const TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };
// What an engine that lacks these letters reads in their place.
const MISREADINGS: Record<string, string> = { ß: 'b', ł: 't', ñ: 'fi' };
const LETTER_LOOKALIKES: Record<string, string> = { rn: 'm', vv: 'w', c: 'e', q: 'g' };

function foldTokens(text: string): string {
  return tokenizeText(text)
    .map(({ foldedText }) => foldedText)
    .join('');
}

function getShape(foldedText: string): string {
  return mergeLookalikes(foldedText).replace(/rn|vv|[cq]/g, (part) => LETTER_LOOKALIKES[part]);
}

/** "Müller" is also printed as "MUELLER", and read as "Muller" or "Mller". */
function listSpellings(text: string): string[] {
  const lowerCaseText = text.normalize('NFC').toLowerCase();
  const replaceLetters = (getReplacement: (letter: string) => string) =>
    lowerCaseText.replace(NON_ASCII_LETTER, getReplacement);
  const variants = [
    replaceLetters((letter) => TRANSLITERATIONS[letter] ?? letter),
    replaceLetters((letter) => MISREADINGS[letter] ?? letter),
    replaceLetters(() => ''),
    lowerCaseText.replace(/\.(?= |$)/g, ''),
  ].map(foldTokens);
  const longVariants = variants.filter(({ length }) => length >= MIN_LOOKALIKE_LENGTH);
  return Array.from(new Set([foldTokens(text), ...longVariants]));
}

/** A number or a sign that differs in one character is a different number or sign. */
function getMaxEdits(key: string): number {
  if (hasDigit(key)) return 0;
  if (CJK_CHARACTER.test(key)) return key.length >= MIN_CJK_EDIT_LENGTH ? 1 : 0;
  if (!ONLY_WORD_CHARACTERS.test(key)) return 0;
  return EDIT_LENGTHS.filter((length) => key.length >= length).length;
}

/** True when no difference between the two is one of case. */
function hasSameCase(first: string, second: string): boolean {
  const [a, b] = [first, second].map((text) => text.normalize('NFKD'));
  return distance(a, b) === distance(a.toLowerCase(), b.toLowerCase());
}

export function createWordMatcher({ text, caseSensitive }: HiddenWord): WordMatcher {
  const spellings = listSpellings(text);
  const [key] = spellings;
  const shapes = key.length >= MIN_LOOKALIKE_LENGTH ? spellings.map(getShape) : [];
  const maxEdits = getMaxEdits(key);

  function isMisreading(foldedText: string): boolean {
    const shape = getShape(foldedText);
    if (shapes.includes(shape)) return true;
    // A longer word that contains this one is a different word: "Sanderson" for "Anderson".
    return maxEdits > 0 && !shape.includes(shapes[0]) && distance(shape, shapes[0]) <= maxEdits;
  }

  const lengths = spellings.map(({ length }) => length);
  return {
    minLength: Math.min(...lengths, ...shapes.map(({ length }) => length)) - maxEdits,
    maxLength: Math.max(...lengths) + MAX_ADDED_LENGTH,
    isMatch: (foldedText, printedText) =>
      (foldedText === key || isMisreading(foldedText)) &&
      (!caseSensitive || hasSameCase(printedText, text)),
  };
}
