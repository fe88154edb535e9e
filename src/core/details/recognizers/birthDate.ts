import { countDigits } from '../../text/characters';
import { findPatternSpans, getSpanText } from '../../text/spans';
import type { Recognizer } from '../types';

// What remains of a date that was misread, cut off or printed without separators.
const DATE_FRAGMENT =
  /[OIl]?\d[\dOIl年月 ,./-]{0,14}(?:(?:st|nd|rd|th) )?(?:[A-Za-z][A-Za-z/]{2,11}[ ./-]{0,2}\d{2,4}(?!\d))?(?<=\d)/g;
const MIN_FRAGMENT_DIGIT_COUNT = 4;
const MAX_FRAGMENT_DIGIT_COUNT = 10;
// In a sentence, "born in 1977" is not a date of birth.
const YEAR = /^\d{4}$/;

export const birthDateRecognizer: Recognizer = {
  category: 'birthDate',
  findSpans({ valueText, dates, isIdentityDocument, findDateLabels, findNumberLabels }) {
    const fragments = findPatternSpans(valueText, DATE_FRAGMENT).filter((span) => {
      const fragment = getSpanText(valueText, span);
      return (
        countDigits(fragment) >= MIN_FRAGMENT_DIGIT_COUNT &&
        countDigits(fragment) <= MAX_FRAGMENT_DIGIT_COUNT &&
        (isIdentityDocument || !YEAR.test(fragment)) &&
        findNumberLabels(span).length === 0
      );
    });
    return [...dates, ...fragments].filter((span) => findDateLabels(span).includes('birthDate'));
  },
};
