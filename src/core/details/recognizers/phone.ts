import { isValidPhoneNumber, type CountryCode } from 'libphonenumber-js/min';
import { countDigits, getDigits } from '../../text/characters';
import { CODE_PATTERN, YEAR_RANGE } from '../text/codes';
import { createPatternRecognizer, isReference } from './patternRecognizer';

const GROUP = String.raw`(?:\(\+?\d{1,5}\)|\d{1,15}(?!\d))`;
const EXTENSION = String.raw`(?: ?(?:x|ext\.?) ?\d{1,6})?`;
const PHONE_PATTERN = new RegExp(
  String.raw`(?<![A-Za-z\d#]|[A-Za-z\d]{2}[/-])(?:\+ ?)?${GROUP}(?:(?: ?[/-] ?|[ .])?${GROUP}){0,7}${EXTENSION}(?![A-Za-z]{0,3}\d)`,
  'g',
);

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;
const MIN_MEAN_GROUP_LENGTH = 1.8;
const OTHER_NUMBERS = [
  YEAR_RANGE,
  // Thousands: "12.345.678", "1 200 000".
  /^[1-9]\d{0,2}(?:\.\d{3}){2,4}$|^[1-9](?: \d{3}){2}$/,
  // A range of round numbers: "4500 - 11000".
  /^[1-9]\d{0,5}00 ?- ?[1-9]\d{0,5}00$/,
  // An item's code beside its quantity.
  /^[1-9] \d{6,14}$|^\d{6,14} \d$/,
];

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
  const [number] = value.split(/ ?e?x/);
  const digits = getDigits(number);
  if (digits.length < MIN_DIGIT_COUNT) return false;
  if (/^\(?\+/.test(number)) return true;
  if (digits.length > MAX_DIGIT_COUNT || OTHER_NUMBERS.some((pattern) => pattern.test(number))) {
    return false;
  }
  if (number === digits) {
    return UNSEPARATED_FORMATS.some(
      ([country, shape]) => shape.test(digits) && isValidPhoneNumber(digits, country),
    );
  }
  const groupCount = number.split(/\D/).filter(Boolean).length;
  return digits.length / groupCount >= MIN_MEAN_GROUP_LENGTH;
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
  validate: (value, labelKinds, { isIdentityDocument }) =>
    !isIdentityDocument && !isReference(labelKinds) && hasPhoneShape(value),
});
