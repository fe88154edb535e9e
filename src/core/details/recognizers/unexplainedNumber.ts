import { countDigits, getDigits } from '../../text/characters';
import { findPatternSpans, getSpanText } from '../../text/spans';
import { CODE_PATTERN } from '../text/codes';
import type { Recognizer } from '../types';

const MIN_DIGIT_COUNT = 5;
// Document numbers such as "L01X00T47" have few digits.
const MIXED_CODE = /^(?=(?:[A-Z]{0,12}\d){3})[A-Z\d]{7,20}$/;
// A date that lost or gained separators still ends or begins with its year.
const MISREAD_DATE = /^(?:\d{1,5}20[0-5]\d|20[0-5]\d{2,5})$/;
const DAY_MONTH_YEAR = /^(\d\d)(\d\d)(?:20)?(\d\d)$/;

/** On an identity document, a long number is personal unless it is an issue or expiry date. */
export const unexplainedNumberRecognizer: Recognizer = {
  category: 'idNumber',
  findSpans({ valueText, isIdentityDocument, mrzValues, findDateLabels }) {
    if (!isIdentityDocument) return [];
    return findPatternSpans(valueText, CODE_PATTERN).filter((span) => {
      const code = getSpanText(valueText, span);
      if (countDigits(code) < MIN_DIGIT_COUNT) return MIXED_CODE.test(code);
      const digits = getDigits(code);
      if (digits.replace(DAY_MONTH_YEAR, '$3$2$1') === mrzValues.expiryDate) return false;
      return !(MISREAD_DATE.test(digits) && findDateLabels(span).includes('otherDate'));
    });
  },
};
