import { findPatternSpans, getSpanText, type TextSpan } from '../../text/spans';
import { countDigits, hasDigit, hasLowerCase, hasUpperCase, LETTERS } from '../text/characters';
import { STOP_WORDS } from '../vocabulary/commonWords';
import {
  AMBIGUOUS_STREET_TYPES,
  AMBIGUOUS_UNIT_TYPES,
  LEADING_STREET_TYPES,
  NAME_PARTICLES,
  STREET_SUFFIXES,
  TRAILING_STREET_TYPES,
  UNIT_TYPES,
} from '../vocabulary/streets';
import { createTermSet } from '../vocabulary/terms';

export type TokenKind =
  | 'number'
  | 'name'
  | 'particle'
  | 'leadingStreetType'
  | 'trailingStreetType'
  | 'ambiguousStreetType'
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
const TOKEN_PATTERN = new RegExp(`${WORD_CHARACTER}(?:['/-]?${WORD_CHARACTER}){0,60}`, 'g');
/** Web and e-mail addresses. */
export const URL_PATTERN = /(?<!\S)\S{0,80}(?:@|www\.|:\/\/)\S{1,200}/g;

// ZIP+4, and Brazilian and Portuguese postal codes, have more digits than other address numbers.
const LONG_POSTAL_CODE = /^(?:[a-z]{2})?\d{4,5}-\d{3,4}$/;
const MAX_NUMBER_DIGIT_COUNT = 6;
// Recognition has no "ß", and puts one or two other letters in its place.
const COMPOUND_STREET = new RegExp(
  `..(?:${Array.from(createTermSet(STREET_SUFFIXES)).join('|')}|stra[^dgnt]{1,2}e)(?:\\d{1,4}[a-z]?)?$`,
);

const STOP_WORD_SET = createTermSet(STOP_WORDS);
const AMBIGUOUS_STREET_TYPE_SET = createTermSet(AMBIGUOUS_STREET_TYPES);
const TERM_SETS: [TokenKind, Set<string>][] = [
  ['trailingStreetType', createTermSet(TRAILING_STREET_TYPES)],
  ['leadingStreetType', createTermSet(LEADING_STREET_TYPES)],
  ['unitType', createTermSet(UNIT_TYPES)],
  ['ambiguousUnitType', createTermSet(AMBIGUOUS_UNIT_TYPES)],
];
const PARTICLE_SET = createTermSet(NAME_PARTICLES);

function classifyToken(text: string, foldedText: string, isCaseless: boolean): TokenKind {
  if (COMPOUND_STREET.test(foldedText)) return 'compoundStreet';
  if (hasDigit(text)) {
    const isShort = countDigits(text) <= MAX_NUMBER_DIGIT_COUNT;
    return isShort || LONG_POSTAL_CODE.test(foldedText) ? 'number' : 'stopWord';
  }
  const termKind = TERM_SETS.find(([, terms]) => terms.has(foldedText))?.[0];
  if (termKind) return termKind;
  // Initials and region codes such as "IN", "ON" and "OR".
  if (text.length <= 2 && !hasLowerCase(text) && text !== 'I') return 'name';
  if (STOP_WORD_SET.has(foldedText)) return 'stopWord';
  const isLowerCase = hasLowerCase(text) && !hasUpperCase(text);
  if (isLowerCase && PARTICLE_SET.has(foldedText)) return 'particle';
  if (isLowerCase && !isCaseless) return 'lowerCaseWord';
  return AMBIGUOUS_STREET_TYPE_SET.has(foldedText) ? 'ambiguousStreetType' : 'name';
}

/** In text without any capital, every word that is not a stop word may be a name. */
export function tokenizeAddressText(text: string, foldedText: string): Token[] {
  const isCaseless = !hasUpperCase(text);
  return findPatternSpans(text, TOKEN_PATTERN).map((span) => {
    const word = getSpanText(text, span);
    const foldedWord = getSpanText(foldedText, span);
    const kind = classifyToken(word, foldedWord, isCaseless);
    return { ...span, kind, foldedText: foldedWord, isLowerCase: !hasUpperCase(word) };
  });
}
