import { countDigits } from '../../text/characters';
import { findPatternSpans, getSpanText, type TextSpan } from '../../text/spans';
import { isProductCode } from '../text/checkDigits';
import { CODE_PATTERN, isBareAmount, isPeriod } from '../text/codes';
import { getLineContext } from '../text/lineContext';
import type { Recognizer } from '../types';
import { isReference } from './patternRecognizer';

const LONG_NUMBER = new RegExp(
  [
    // Seven digits in a row, or six after a letter, with the groups that are joined to them.
    String.raw`(?<![\dA-Z/=_]|\d[.,])(?:[A-Z\d]{1,8}[/-]){0,3}(?:[A-Z\d]{0,7}[A-Z]|\d)\d{6,29}[A-Z]{0,2}(?:[/-][A-Z\d]{1,10}){0,3}`,
    // "D447-1209-8311"
    String.raw`\b[A-Z]{1,3}(?:-?\d){9,20}`,
    // Six digits in groups, after a sign for "number".
    String.raw`(?<=(?:#|\b[Nn][or°]\.?:?) ?)\d(?:[ /-]?\d){5,29}`,
  ].join('|'),
  'g',
);
const UNSEPARATED_DATE = /^(?:20[0-4]\d[01]\d[0-3]\d|[0-3]\d[ ./-]?[0-3]\d[ ./-]?20[0-4]\d)$/;

const MIN_FIELD_DIGIT_COUNT = 6;
/** With a letter or a zero in front, or after a word for "number", fewer digits are no amount. */
const MIN_MARKED_DIGIT_COUNT = 5;
const NUMBER_CAPTION = /(?:n[uú]m[bm]?[eé]ro?|nr|\bn[o°]|code|ref|#)[.: ]{0,3}$/i;
const MAX_CAPTION_LENGTH = 40;
const MAX_CAPTION_WORD_COUNT = 4;
/** More numbers than this in one format are a column of item or transaction codes. */
const MAX_SAME_FORMAT_COUNT = 4;

function isDateOrAmount(code: string): boolean {
  return UNSEPARATED_DATE.test(code) || isPeriod(code) || isBareAmount(code);
}

/** True for a code that follows a colon, or ends a line that has at most a caption before it. */
function isFieldValue(text: string, span: TextSpan): boolean {
  const value = getSpanText(text, span);
  const { before, after } = getLineContext(text, span, MAX_CAPTION_LENGTH);
  const caption = before.trim();
  const isMarkedAsCode = NUMBER_CAPTION.test(caption) || /^[A-Z0]/.test(value);
  if (countDigits(value) < (isMarkedAsCode ? MIN_MARKED_DIGIT_COUNT : MIN_FIELD_DIGIT_COUNT))
    return false;
  if (caption.endsWith(':')) return true;
  if (caption.includes('://')) return false;
  return after === '' && caption.split(' ').length <= MAX_CAPTION_WORD_COUNT;
}

/** One number in ten has a valid product check digit, so the item's name must follow too. */
function isItemCode(text: string, span: TextSpan): boolean {
  const { before, after } = getLineContext(text, span, 1);
  return before === '' && after === ' ' && isProductCode(getSpanText(text, span));
}

function removeColumns(text: string, spans: TextSpan[]): TextSpan[] {
  const getFormat = (span: TextSpan) => getSpanText(text, span).replace(/\d/g, '0');
  const valuesByFormat = new Map<string, Set<string>>();
  for (const span of spans) {
    const values = valuesByFormat.get(getFormat(span)) ?? new Set();
    valuesByFormat.set(getFormat(span), values.add(getSpanText(text, span)));
  }
  return spans.filter(
    (span) => (valuesByFormat.get(getFormat(span))?.size ?? 0) <= MAX_SAME_FORMAT_COUNT,
  );
}

/** On a letter or a bill, a long number whose label is unknown most often names the customer. */
export const longNumberRecognizer: Recognizer = {
  category: 'account',
  findSpans({ text, valueText, isReceipt, isIdentityDocument, findNumberLabels }) {
    if (isReceipt || isIdentityDocument) return [];
    const spans = [
      ...findPatternSpans(valueText, CODE_PATTERN).filter((span) => isFieldValue(text, span)),
      ...findPatternSpans(valueText, LONG_NUMBER),
    ].filter(
      (span) =>
        !isDateOrAmount(getSpanText(text, span)) &&
        !isItemCode(text, span) &&
        !isReference(findNumberLabels(span)),
    );
    return removeColumns(text, spans);
  },
};
