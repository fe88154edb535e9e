/**
 * A number as documents print it: groups that contain digits, joined by separators, with short
 * upper-case groups before, between or after them, as in "ZS 0000177" and "Z E 184226 B".
 */
const DIGIT_GROUP = String.raw`(?:[A-Z]{1,12}|(?<![A-Za-z])[A-Za-z]{1,4})?\d[A-Za-z\d]{0,40}`;
const LETTER_GROUP = '[A-Z]{1,3}';
const SEPARATOR = '(?: ?[./-] ?| )';
const PREFIX = `(?:(?<![A-Za-z])(?!N[OR]\\b)(?:${LETTER_GROUP}[ ./-]){1,2})?`;
const NEXT_GROUP = `${SEPARATOR}(?:[A-Za-z]?${LETTER_GROUP}${SEPARATOR})?${DIGIT_GROUP}`;
const SUFFIX = String.raw`(?:(?: ?- ?[A-Z]{1,2}| [A-Z]{2}(?![^\n\f])| [A-Z])(?![\w']| [a-z])|(?:/[A-Z]{1,4}\b){1,3})?`;

export const CODE_PATTERN = new RegExp(
  `${PREFIX}${DIGIT_GROUP}(?:${NEXT_GROUP}){0,24}${SUFFIX}`,
  'g',
);

const MAX_PREFIX_LENGTH = 3;
const JOINED_PREFIX = new RegExp(String.raw`\b[A-Z]{1,${MAX_PREFIX_LENGTH}}$`);

const PERIODS = [
  // "2023-2024", "2023/24".
  /^(?:19|20)\d\d(?:(?: ?[/-] ?| )(?:19|20)\d\d|[/-]\d\d){1,5}$/,
  // "08/2028".
  /^(?:0[1-9]|1[0-2]) ?[./-] ?20\d\d$/,
];
const AMOUNTS = [
  // A row of counts, and an item's code beside its quantity.
  /^\d(?: \d){2,24}$|^[1-9] \d{6,14}$|^\d{12,14} \d$/,
  // Thousands: "12.345.678", "1 200 000", "120 500".
  /^[1-9]\d{0,2}(?:\.\d{3}){1,4}$|^(?:[1-9] \d{3}|[1-9]\d\d) \d{3}$/,
  // A round number, or a range of two: "4500 - 11000".
  /^[1-9]\d{1,6}000$|^[1-9]\d{0,5}00 ?- ?[1-9]\d{0,5}00$/,
];

/** Moves `start` back over first letters that happen to spell a label: "EMP044712". */
export function getCodeStart(text: string, start: number): number {
  const textBefore = text.slice(Math.max(0, start - MAX_PREFIX_LENGTH - 1), start);
  return start - (JOINED_PREFIX.exec(textBefore)?.[0].length ?? 0);
}

export function isPeriod(code: string): boolean {
  return PERIODS.some((pattern) => pattern.test(code));
}

/** True for an amount that has neither decimals nor a currency to show it. */
export function isBareAmount(code: string): boolean {
  return AMOUNTS.some((pattern) => pattern.test(code));
}
