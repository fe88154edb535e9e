import { findPatternSpans, type TextSpan } from '../../text/spans';
import { createTermPattern } from '../../text/vocabulary';
import { CURRENCY_CODES, UNIT_NAMES } from '../vocabulary/commonWords';

const CURRENCY_CODE = createTermPattern(CURRENCY_CODES);
const UNIT_NAME = createTermPattern(UNIT_NAMES);
const NUMBER_START = String.raw`(?<!\d[.,-]?|\d\.[a-z]\.)`;
const NUMBER_END = String.raw`(?![.,/-]?\d|[a-z]{1,3}\d)`;
const INTEGER = String.raw`(?:\d{1,3}(?:[ ,.']\d{3}){1,4}|\d{1,7})`;
const NUMBER = String.raw`${INTEGER}(?:[.,]\d{1,3})?`;

const QUANTITY_PATTERNS = [
  String.raw`${NUMBER_START}${INTEGER}[.,]\d\d${NUMBER_END}`,
  String.raw`${NUMBER_START}(?<![a-z])\d{1,2}[.,](?!19\d\d|20\d\d)\d{1,4}${NUMBER_END}`,
  String.raw`(?:[$€£¥₹₺₩₽] ?|\b${CURRENCY_CODE} )${NUMBER}${NUMBER_END}`,
  String.raw`${NUMBER_START}${NUMBER}(?: ?[%元円원]|(?: ?[€₺₽]| (?:${CURRENCY_CODE}|${UNIT_NAME})\b)(?! ?\d))`,
  String.raw`(?<!\d)[0-2]?\d:[0-5]\d(?::[0-5]\d)?(?!\d)`,
].map((source) => new RegExp(source, 'g'));

/** Amounts, measures and times of day, which stay readable. The spans may overlap. */
export function findQuantities(foldedText: string): TextSpan[] {
  return QUANTITY_PATTERNS.flatMap((pattern) => findPatternSpans(foldedText, pattern));
}
