import { getSum } from '../../math';
import { getDigits } from '../text/characters';
import { createPatternRecognizer, isReference } from './patternRecognizer';

// Recognition confuses these letters with digits.
const DIGIT = String.raw`[\dOIlSB]`;
const GROUPED = String.raw`\d${DIGIT}{3}(?:(?:[ -]{1,2}${DIGIT}{4}){3}(?:[ -]\d{3}\b)?|[ -]${DIGIT}{6}[ -]${DIGIT}{4,5})`;
const TRUNCATED = String.raw`(?:\d{4}[ -]?\d{0,2})?(?:[Xx*•]{2}[ -]?){2,7}[Xx*•]?\d{4}`;
const UNGROUPED = String.raw`\d{12,19}`;
/** Visa, Mastercard, American Express, Discover and UnionPay, at their usual lengths. */
const MAJOR_SCHEME = /^(?:(?:4\d|5[1-5]|2[2-7]|6[025])\d{14}|3[47]\d{13})$/;
const MAX_PRODUCT_CODE_LENGTH = 14;

/** `weigh` receives every second digit from the right, starting with the last but one. */
function hasCheckDigit(digits: string, weigh: (digit: number) => number): boolean {
  const values = Array.from(digits, Number).reverse();
  return getSum(values.map((digit, index) => (index % 2 ? weigh(digit) : digit))) % 10 === 0;
}

function passesLuhnCheck(digits: string): boolean {
  return hasCheckDigit(digits, (digit) => (digit > 4 ? 2 * digit - 9 : 2 * digit));
}

/** The EAN or UPC beside a receipt's item. One in ten passes the Luhn check by chance. */
function isProductCode(digits: string): boolean {
  return digits.length <= MAX_PRODUCT_CODE_LENGTH && hasCheckDigit(digits, (digit) => 3 * digit);
}

export const paymentCardRecognizer = createPatternRecognizer({
  category: 'account',
  pattern: new RegExp(String.raw`(?<![\w+*])(?:${GROUPED}|${TRUNCATED}|${UNGROUPED})(?!\w)`, 'g'),
  validate(value, labelKinds) {
    if (value !== getDigits(value)) return true;
    if (MAJOR_SCHEME.test(value)) return passesLuhnCheck(value) || !isReference(labelKinds);
    if (isReference(labelKinds) || isProductCode(value)) return false;
    return /^[1-6]/.test(value) && passesLuhnCheck(value);
  },
});
