import { isValidPhoneNumber, type CountryCode } from 'libphonenumber-js/min';
import { countDigits, getDigits } from '../../text/characters';
import { CODE_PATTERN, isBareAmount, isPeriod } from '../text/codes';
import { createPatternRecognizer, isReference } from './patternRecognizer';

const GROUP = String.raw`(?:\(\+?\d{1,5}\)|\d{1,15}(?!\d))`;
const EXTENSION = String.raw`(?:,? ?(?:x|[Ee]xt(?:ension|n)?[.:]?) ?\d{1,6})?`;
const PHONE_PATTERN = new RegExp(
  String.raw`(?<![A-Za-z\d#]|[A-Za-z\d]{2}[/-])(?:\+ ?)?${GROUP}(?:(?: ?[/-] ?|[ .])?${GROUP}){0,7}${EXTENSION}(?![A-Za-z]{0,3}\d)`,
  'g',
);

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;
const MIN_DIALABLE_DIGIT_COUNT = 9;
const DIALING_PREFIX = /^(?:[+(]|0[1-9]|(?:1[ .-]?)?[2-9]\d\d[ .-])/;
const MIN_MEAN_GROUP_LENGTH = 1.8;

/** Where a number is commonly written without separators, with the shape it has there. */
const UNSEPARATED_FORMATS: [CountryCode, RegExp][] = [
  ['US', /^[2-9]\d{9}$/],
  ['IN', /^[6-9]\d{9}$/],
  ['GB', /^0[127]\d{9}$/],
  ['FR', /^0[67]\d{8}$/],
  ['DE', /^01[5-7]\d{8,9}$/],
  ['TR', /^05\d{9}$/],
  ['CN', /^1[3-9]\d{9}$/],
  ['JP', /^0[789]0\d{8}$/],
];

function hasPhoneShape(value: string): boolean {
  const [number] = value.split(/,? ?e?x/i);
  const digits = getDigits(number);
  if (digits.length < MIN_DIGIT_COUNT) return false;
  if (/^\(?\+/.test(number)) return true;
  if (digits.length > MAX_DIGIT_COUNT) return false;
  if (isPeriod(number) || isBareAmount(number)) return false;
  if (number === digits) {
    return UNSEPARATED_FORMATS.some(
      ([country, shape]) => shape.test(digits) && isValidPhoneNumber(digits, country),
    );
  }
  const groupCount = number.split(/\D/).filter(Boolean).length;
  return digits.length / groupCount >= MIN_MEAN_GROUP_LENGTH;
}

/** A receipt is full of grouped codes, and prints a phone number whole, with its area code. */
function isDialable(value: string): boolean {
  return countDigits(value) >= MIN_DIALABLE_DIGIT_COUNT && DIALING_PREFIX.test(value);
}

export const labeledPhoneRecognizer = createPatternRecognizer({
  category: 'phone',
  pattern: PHONE_PATTERN,
  context: ['phone'],
  validate: (value) => countDigits(value) >= MIN_DIGIT_COUNT,
});

/** A labelled number in which some digits were read as letters. */
export const misreadPhoneRecognizer = createPatternRecognizer({
  category: 'phone',
  pattern: CODE_PATTERN,
  context: ['phone'],
  validate: (value) => countDigits(value.replace(/[OoIlSB]/g, '0')) >= MIN_DIGIT_COUNT,
});

export const unlabeledPhoneRecognizer = createPatternRecognizer({
  category: 'phone',
  pattern: PHONE_PATTERN,
  // An identity document's numbers are left to `unexplainedNumberRecognizer`.
  validate: (value, labelKinds, { isIdentityDocument, isReceipt }) =>
    !isIdentityDocument &&
    (!isReceipt || isDialable(value)) &&
    !isReference(labelKinds) &&
    hasPhoneShape(value),
});
