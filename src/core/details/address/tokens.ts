import { countDigits, hasDigit, hasLowerCase, hasUpperCase, LETTERS } from '../../text/characters';
import type { TextSpan } from '../../text/spans';
import { createTermPattern, createTermSet } from '../../text/vocabulary';
import type { AnalyzedText } from '../types';
import { ADDRESSEE_PREFIXES, SALUTATIONS, STOP_WORDS } from '../vocabulary/commonWords';
import {
  AMBIGUOUS_STREET_TYPES,
  AMBIGUOUS_UNIT_TYPES,
  LEADING_STREET_TYPES,
  NAME_PARTICLES,
  STREET_SUFFIXES,
  TRAILING_STREET_TYPES,
  UNIT_TYPES,
} from '../vocabulary/streets';

export type TokenKind =
  | 'number'
  | 'name'
  | 'minorWord'
  | 'particle'
  | 'leadingStreetType'
  | 'trailingStreetType'
  | 'compoundStreet'
  | 'unitType'
  | 'ambiguousUnitType'
  | 'lowerCaseWord'
  | 'stopWord';

export interface Token extends TextSpan {
  kind: TokenKind;
  foldedText: string;
  isLowerCase: boolean;
}

const WORD_CHARACTER = String.raw`[${LETTERS}\d°ºª∆]`;
// Where recognition dropped a space: "MillLane", "12MAIN", "Flat3", "WA98052". "Be" is "ße".
const DROPPED_SPACE = String.raw`(?<=[a-z]{2})(?!Be(?![a-z]))[A-Z]|(?<=\d)[A-Za-z]{3}|(?<=[A-Za-z]{3})-?\d|(?<=[A-Z]{2})\d{4}`;
const TOKEN_PATTERN = new RegExp(
  `${WORD_CHARACTER}(?:(?!${DROPPED_SPACE})['/-]?${WORD_CHARACTER}){0,60}`,
  'g',
);

// ZIP+4, and Brazilian and Portuguese postal codes, have more digits than other address numbers.
const LONG_POSTAL_CODE = /^\d{4,5}-\d{3,5}$/;
const MAX_NUMBER_DIGIT_COUNT = 6;
// A zero in place of "O" or "Ö".
const MISREAD_NAME = /^[a-z]{1,2}0[a-z]{2}$/;
// Recognition has no "ß", and puts one or two other letters in its place.
const COMPOUND_STREET = new RegExp(
  `^.{3,40}(?:${createTermPattern(STREET_SUFFIXES)}|stra[^dgnt]{1,2}e)$`,
);
// In a line this short, a capitalised stop word is part of a name: "27 The Ridings".
const MAX_ADDRESS_LINE_LENGTH = 40;
export const LINE_PATTERN = /[^\n\f]{1,5000}/g;

const STOP_WORD_SET = createTermSet(STOP_WORDS);
const AMBIGUOUS_STREET_TYPE_SET = createTermSet(AMBIGUOUS_STREET_TYPES);
const TERM_SETS: [TokenKind, Set<string>][] = [
  ['trailingStreetType', createTermSet(TRAILING_STREET_TYPES)],
  ['leadingStreetType', createTermSet(LEADING_STREET_TYPES)],
  ['stopWord', createTermSet({ ...SALUTATIONS, honorifics: ADDRESSEE_PREFIXES.honorifics })],
  ['unitType', createTermSet(UNIT_TYPES)],
  ['ambiguousUnitType', createTermSet(AMBIGUOUS_UNIT_TYPES)],
];
const PARTICLE_SET = createTermSet(NAME_PARTICLES);

interface LineStyle {
  /** Without any capital in the text, every word that is not a stop word may be a name. */
  isCaseless: boolean;
  isShort: boolean;
}

function classifyWord(word: string, foldedWord: string, style: LineStyle): TokenKind {
  const isLowerCase = hasLowerCase(word) && !hasUpperCase(word);
  const canBeName = !isLowerCase || style.isCaseless;
  const termKind = TERM_SETS.find(([, terms]) => terms.has(foldedWord))?.[0];
  if (termKind) return termKind;
  if (canBeName && COMPOUND_STREET.test(foldedWord)) return 'compoundStreet';
  if (hasDigit(word) && !MISREAD_NAME.test(foldedWord)) {
    const isShort = countDigits(word) <= MAX_NUMBER_DIGIT_COUNT;
    return isShort || LONG_POSTAL_CODE.test(foldedWord) ? 'number' : 'stopWord';
  }
  // Region codes such as "IN", "ON" and "OR".
  if (word.length === 2 && !hasLowerCase(word)) return 'name';
  if (STOP_WORD_SET.has(foldedWord))
    return style.isShort && !isLowerCase ? 'minorWord' : 'stopWord';
  if (isLowerCase && PARTICLE_SET.has(foldedWord)) return 'particle';
  return canBeName ? 'name' : 'lowerCaseWord';
}

export function isAmbiguousStreetType({ foldedText }: Token): boolean {
  return AMBIGUOUS_STREET_TYPE_SET.has(foldedText);
}

export function isUnitType({ kind }: Token): boolean {
  return kind === 'unitType' || kind === 'ambiguousUnitType';
}

export function tokenizeAddressText(
  maskedText: string,
  { text, foldedText }: AnalyzedText,
): Token[] {
  const isCaseless = !hasUpperCase(text);
  return Array.from(maskedText.matchAll(LINE_PATTERN)).flatMap(({ 0: line, index: lineStart }) => {
    const style = { isCaseless, isShort: line.length <= MAX_ADDRESS_LINE_LENGTH };
    return Array.from(line.matchAll(TOKEN_PATTERN), ({ 0: word, index }) => {
      const start = lineStart + index;
      const end = start + word.length;
      const foldedWord = foldedText.slice(start, end);
      const kind = classifyWord(word, foldedWord, style);
      return { start, end, kind, foldedText: foldedWord, isLowerCase: !hasUpperCase(word) };
    });
  });
}
