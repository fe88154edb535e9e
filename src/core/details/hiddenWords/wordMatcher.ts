import { distance } from 'fastest-levenshtein';
import type { HiddenWord } from '../../model';
import { CJK_CHARACTER, hasDigit, LETTERS } from '../../text/characters';
import { tokenizeText, type Token } from './tokenize';

/** One or more tokens, joined. */
type Spelling = Pick<Token, 'foldedText' | 'shape'>;

export interface WordMatcher {
  /** The shape of every match contains at least one of these. */
  seeds: string[];
  maxShapeLength: number;
  isMatch(spelling: Spelling, printedText: string): boolean;
}

/** Below this length, a slip of recognition cannot be told from a different word. */
const MIN_LOOKALIKE_LENGTH = 4;
/** A word of at least each of these lengths tolerates one more arbitrary edit. */
const EDIT_LENGTHS = [8, 16];
const MIN_CJK_EDIT_LENGTH = 5;

const NON_ASCII_LETTER = /[\u00c0-\u024f]/g;
const ONLY_WORD_CHARACTERS = new RegExp(String.raw`^[${LETTERS}\d]{1,200}$`);
const TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };
// What an engine that lacks these letters reads in their place.
const MISREADINGS: Record<string, string> = { ß: 'b', ł: 't', ñ: 'fi' };

function getSpelling(text: string): Spelling {
  const tokens = tokenizeText(text);
  return {
    foldedText: tokens.map(({ foldedText }) => foldedText).join(''),
    shape: tokens.map(({ shape }) => shape).join(''),
  };
}

function allowsLookalikes({ foldedText }: Spelling): boolean {
  return foldedText.length >= MIN_LOOKALIKE_LENGTH;
}

/** "Müller" is also printed as "MUELLER", and read as "Muller" or "Mller". */
function listVariants(text: string): Spelling[] {
  const lowerCaseText = text.normalize('NFC').toLowerCase();
  const replaceLetters = (getReplacement: (letter: string) => string) =>
    lowerCaseText.replace(NON_ASCII_LETTER, getReplacement);
  return [
    replaceLetters((letter) => TRANSLITERATIONS[letter] ?? letter),
    replaceLetters((letter) => MISREADINGS[letter] ?? letter),
    replaceLetters(() => ''),
    lowerCaseText.replace(/\.(?= |$)/g, ''),
  ].map(getSpelling);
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

/** With `maxEdits` edits, one of `maxEdits + 1` pieces is unchanged. */
function splitIntoSeeds(shape: string, maxEdits: number): string[] {
  const length = Math.ceil(shape.length / (maxEdits + 1));
  return Array.from({ length: maxEdits + 1 }, (_, index) =>
    shape.slice(index * length, (index + 1) * length),
  );
}

export function createWordMatcher({ text, caseSensitive }: HiddenWord): WordMatcher {
  const word = getSpelling(text);
  const shapes = [word, ...listVariants(text)].filter(allowsLookalikes).map(({ shape }) => shape);
  const maxEdits = getMaxEdits(word.foldedText);

  function isMisreading(shape: string): boolean {
    if (shapes.includes(shape)) return true;
    if (maxEdits === 0 || Math.abs(shape.length - word.shape.length) > maxEdits) return false;
    // A longer word that contains this one is a different word: "Sanderson" for "Anderson".
    return !shape.includes(word.shape) && distance(shape, word.shape) <= maxEdits;
  }

  return {
    seeds: [...shapes, ...splitIntoSeeds(word.shape, maxEdits)],
    maxShapeLength: Math.max(word.shape.length + maxEdits, ...shapes.map(({ length }) => length)),
    isMatch: ({ foldedText, shape }, printedText) =>
      (foldedText === word.foldedText || isMisreading(shape)) &&
      (!caseSensitive || hasSameCase(printedText, text)),
  };
}
