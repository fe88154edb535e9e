import { countDigits, getDigits } from '../../text/characters';
import { findPatternSpans, getSpanText, type TextSpan } from '../../text/spans';
import { CODE_PATTERN, isPeriod } from '../text/codes';
import { getLineContext } from '../text/lineContext';
import type { Recognizer } from '../types';

const MIN_DIGIT_COUNT = 5;
// Document numbers such as "L01X00T47" have few digits.
const MIXED_CODE = /^(?=(?:[A-Z]{0,12}\d){3})[A-Z\d]{7,20}$/;
// A date that lost or gained separators still ends or begins with its year.
const MISREAD_DATE = /^(?:\d{1,5}20[0-5]\d|20[0-5]\d{2,5})$/;
const DIGIT_GROUP = /^(?!19[3-9]|20[0-5])\d{4}$/;
const DAY_MONTH_YEAR = /^(\d\d)(\d\d)(?:20)?(\d\d)$/;

/** A group of a widely spaced number, or its end repeated in a hologram or a perforation. */
function isLoneGroup(text: string, span: TextSpan): boolean {
  const { before, after } = getLineContext(text, span, 1);
  return before + after === '' && DIGIT_GROUP.test(getSpanText(text, span));
}

/** On an identity document, a long number is personal unless it is an issue or expiry date. */
export const unexplainedNumberRecognizer: Recognizer = {
  category: 'idNumber',
  findSpans({ valueText, isIdentityDocument, mrzValues, findDateLabels }) {
    if (!isIdentityDocument) return [];
    return findPatternSpans(valueText, CODE_PATTERN).filter((span) => {
      const code = getSpanText(valueText, span);
      if (isPeriod(code)) return false;
      if (countDigits(code) < MIN_DIGIT_COUNT)
        return MIXED_CODE.test(code) || isLoneGroup(valueText, span);
      const digits = getDigits(code);
      if (digits.replace(DAY_MONTH_YEAR, '$3$2$1') === mrzValues.expiryDate) return false;
      return !(MISREAD_DATE.test(digits) && findDateLabels(span).includes('otherDate'));
    });
  },
};
