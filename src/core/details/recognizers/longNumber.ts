import { findPatternSpans, getSpanText } from '../../text/spans';
import { isProductCode } from '../text/checkDigits';
import type { Recognizer } from '../types';
import { isReference } from './patternRecognizer';

// Eight digits in a row, or in groups after a sign for "number".
const LONG_NUMBER =
  /(?<![\w/=.,])(?:[A-Z\d]{0,7}[A-Z])?\d{8,30}[A-Z]{0,2}(?:[/-]\d{1,10}){0,3}|(?<=(?:#|\bN[or°]\.?:?) ?)\d(?:[ /-]?\d){7,29}/g;
const UNSEPARATED_DATE = /^(?:20[0-4]\d[01]\d[0-3]\d|[0-3]\d[0-3]\d20[0-4]\d)$/;
const ROUND_AMOUNT = /^[1-9]\d{3,5}0000$/;
// More than this are a column of item codes.
const MAX_DISTINCT_COUNT = 6;

/** On a letter or a bill, a long number whose label is unknown most often names the customer. */
export const longNumberRecognizer: Recognizer = {
  category: 'account',
  findSpans({ valueText, isReceipt, findNumberLabels }) {
    if (isReceipt) return [];
    const spans = findPatternSpans(valueText, LONG_NUMBER).filter((span) => {
      const value = getSpanText(valueText, span);
      if (UNSEPARATED_DATE.test(value) || ROUND_AMOUNT.test(value)) return false;
      return !isProductCode(value) && !isReference(findNumberLabels(span));
    });
    const values = new Set(spans.map((span) => getSpanText(valueText, span)));
    return values.size <= MAX_DISTINCT_COUNT ? spans : [];
  },
};
