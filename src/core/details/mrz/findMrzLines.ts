import { findPatternSpans, getSpanText, type TextSpan } from '../../text/spans';

export interface MrzLine extends TextSpan {
  /** In upper case, without spaces, and with "<" as the only filler. */
  text: string;
}

// Recognition reads the filler as several other signs, and as ">" in a line it took for inverted.
const FILLER_LOOKALIKE = /[>«‹〈く≤]/g;
const RUN = /[A-Za-z\d<>«‹〈く≤]{1,90}(?: (?![A-Z]?[a-z]{2})[A-Za-z\d<>«‹〈く≤]{1,90}){0,12}/g;

const MIN_LENGTH = 8;
const MAX_LOWER_CASE_SHARE = 0.25;
// A decorated heading, ">>> THANK YOU <<<", or a test result, "GLUCOSE<100MGDL".
const LOOKALIKE_LINE = /^<\D{1,200}<$|^[A-Z]{6,40}<\d{1,4}[A-Z]{0,8}$/;
const MRZ_SIGNS = [
  /[A-Z\d]{2}<<[A-Z\d<]|<<<\d/,
  /^(?=.{12}).{0,44}(?:[A-Z\d]{6}<[A-Z\d]|[A-Z\d]<[A-Z\d]{6})/,
  // Document code, issuing state, name.
  /^[PVIAC]<[A-Z]{6}/,
  // Birth date, check digit, sex, expiry date.
  /\d{7}[MFX]\d{7}|^\d\d[01]\d[0-3]\d\d[MF]\d\d[01]|[A-Z]{3}\d{7}[MFX]\d{3}/,
  // Document number, check digit, nationality, birth date.
  /^[A-Z\d]{9}\d[A-Z]{3}\d\d[01]\d[0-3]\d/,
  // The single line of a European driving licence.
  /^D1[A-Z]{3}[A-Z\d]{20}/,
];

function normalizeMrzLine(text: string): string {
  return text.replace(/ /g, '').replace(FILLER_LOOKALIKE, '<').toUpperCase();
}

function isMrzLine(text: string): boolean {
  if (text.length < MIN_LENGTH) return false;
  const lowerCaseCount = text.replace(/[^a-z]/g, '').length;
  if (lowerCaseCount > MAX_LOWER_CASE_SHARE * text.length) return false;
  // A lone sign between spaces is a comparison: "CHOLESTEROL < 200".
  const line = normalizeMrzLine(text.replace(/(?<![<>]) [<>](?![<>])/g, ' '));
  return !LOOKALIKE_LINE.test(line) && MRZ_SIGNS.some((sign) => sign.test(line));
}

/** Finds machine-readable lines by their look alone. Check digits play no part. */
export function findMrzLines(text: string): MrzLine[] {
  return findPatternSpans(text, RUN)
    .filter((span) => isMrzLine(getSpanText(text, span)))
    .map((span) => ({ ...span, text: normalizeMrzLine(getSpanText(text, span)) }));
}
