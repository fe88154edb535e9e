import { countDigits, getAlphanumerics } from '../../text/characters';
import { CODE_PATTERN, isPeriod } from '../text/codes';
import { createPatternRecognizer } from './patternRecognizer';

const MIN_DIGIT_COUNT = 5;
/** A code with letters has fewer digits: "D2H6862M". */
const MIN_MIXED_LENGTH = 6;
const MIN_MIXED_DIGIT_COUNT = 2;
// "12months", "VAT 20", "FOR 2024": a word beside a count or a year.
const WORD_WITH_NUMBER = /[a-z]{4}|^\d{1,2}[A-Z]{5}|^[A-Z ]{1,8} (?:\d{1,3}|(?:19|20)\d\d)$/;

function isIdentifier(value: string): boolean {
  if (countDigits(value) >= MIN_DIGIT_COUNT) return !isPeriod(value);
  return (
    countDigits(value) >= MIN_MIXED_DIGIT_COUNT &&
    getAlphanumerics(value).length >= MIN_MIXED_LENGTH &&
    !WORD_WITH_NUMBER.test(value)
  );
}

export const labeledIdNumberRecognizer = createPatternRecognizer({
  category: 'idNumber',
  pattern: CODE_PATTERN,
  context: ['idNumber', 'identityTitle'],
  validate: isIdentifier,
});

export const labeledAccountRecognizer = createPatternRecognizer({
  category: 'account',
  pattern: CODE_PATTERN,
  context: ['account'],
  validate: isIdentifier,
});
