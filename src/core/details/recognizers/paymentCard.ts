import { getDigits } from '../../text/characters';
import { isProductCode, passesLuhnCheck } from '../text/checkDigits';
import { createPatternRecognizer, isReference } from './patternRecognizer';

// Recognition confuses these letters with digits.
const DIGIT = String.raw`[\dOIlSB]`;
const GROUPED = String.raw`\d${DIGIT}{3}(?:(?:[ -]{1,2}${DIGIT}{4}){3}(?:[ -]\d{1,3}(?![\w/]))?|[ -]${DIGIT}{6}[ -]${DIGIT}{4,5})`;
const TRUNCATED = String.raw`(?:\d{4}[ -]?\d{0,2})?(?:[Xx*•]{2}[ -]?){2,7}[Xx*•]?\d{4}`;
const UNGROUPED = String.raw`\d{12,19}`;
/** Visa, Mastercard, American Express, Discover and UnionPay, at their usual lengths. */
const MAJOR_SCHEME = /^(?:(?:4\d|5[1-5]|2[2-7]|6[025])\d{14}|3[47]\d{13})$/;

export const paymentCardRecognizer = createPatternRecognizer({
  category: 'account',
  pattern: new RegExp(String.raw`(?<![\w+*])(?:${GROUPED}|${TRUNCATED}|${UNGROUPED})(?!\w)`, 'g'),
  validate(value, labelKinds, { isReceipt }) {
    if (value !== getDigits(value)) return true;
    if (MAJOR_SCHEME.test(value)) return passesLuhnCheck(value) || !isReference(labelKinds);
    if (isReference(labelKinds) || (isReceipt && isProductCode(value))) return false;
    return /^[1-6]/.test(value) && passesLuhnCheck(value);
  },
});
