import { CJK_CHARACTER, countDigits, getAlphanumerics, hasDigit } from '../text/characters';
import { createTermMatcher } from '../text/termMatcher';
import {
  BUSINESS_WORDS,
  INSTITUTION_WORDS,
  LEGAL_FORMS,
  SHORT_LEGAL_FORMS,
  STREET_WORDS,
} from './vocabulary';

const legalForms = createTermMatcher(LEGAL_FORMS);
const institutionWords = createTermMatcher(INSTITUTION_WORDS);
const businessWords = createTermMatcher(BUSINESS_WORDS);
const streetWords = createTermMatcher(STREET_WORDS);

const POSTAL_CODE = /(?<!\d)\d{5,6}(?!\d)|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]\b/;
const WEB_OR_EMAIL_ADDRESS = /\S@|\bwww\b|https?:|[a-z]\.(?:com|org|net|edu|gov)\b/i;
const MIN_PHONE_DIGIT_COUNT = 7;

export function hasLegalForm(text: string): boolean {
  const words = text.replace(/\.$/, '').split(' ');
  return (
    legalForms.hasTerm(text) ||
    (words.length > 1 && SHORT_LEGAL_FORMS.includes(words[words.length - 1]))
  );
}

export function hasInstitutionWord(text: string): boolean {
  return institutionWords.hasTerm(text);
}

export function hasBusinessWord(text: string): boolean {
  return businessWords.hasTerm(text);
}

/** True for "Trading Ltd" or "University": words that end a name begun on the line before. */
export function isGenericName(text: string): boolean {
  const rest = [legalForms, institutionWords, businessWords].reduce(
    (masked, matcher) => matcher.maskTerms(masked),
    text.replace(/(?!^)\([^()]{1,20}\)?|^\(\w{1,3}\)|\b(?:and|co)\b/gi, ' '),
  );
  return getAlphanumerics(rest) === '';
}

/** Drops the registration number, branch number or address that follows a legal form. */
export function cutAfterLegalForm(text: string): string {
  const legalForm = legalForms.findSpans(text).find(({ start }) => start > 0);
  if (!legalForm || !hasDigit(text.slice(legalForm.end))) return text;
  return text.slice(0, legalForm.end + (text[legalForm.end] === '.' ? 1 : 0));
}

export function hasStreetWord(text: string): boolean {
  return streetWords.hasTerm(text);
}

export function isAddressLine(text: string): boolean {
  return hasDigit(text) && (hasStreetWord(text) || POSTAL_CODE.test(text));
}

export function isContactLine(text: string): boolean {
  return WEB_OR_EMAIL_ADDRESS.test(text) || countDigits(text) >= MIN_PHONE_DIGIT_COUNT;
}

/** A Chinese, Japanese or Korean character carries about as much as two letters. */
export function countLetters(text: string): number {
  const letterCount = getAlphanumerics(text).length - countDigits(text);
  return CJK_CHARACTER.test(text) ? letterCount * 2 : letterCount;
}
