/**
 * A number as documents print it: groups that contain digits, joined by separators, with short
 * upper-case groups before, between or after them, as in "ZS 0000177" and "Z E 184226 B".
 */
const DIGIT_GROUP = String.raw`(?:[A-Z]{1,12}|(?<![A-Za-z])[A-Za-z]{1,4})?\d[A-Za-z\d]{0,40}`;
const LETTER_GROUP = '[A-Z]{1,3}';
const SEPARATOR = '(?: ?[./-] ?| )';
const PREFIX = `(?:(?<![A-Za-z])(?!N[OR]\\b)(?:${LETTER_GROUP}[ ./-]){1,2})?`;
const NEXT_GROUP = `${SEPARATOR}(?:[A-Za-z]?${LETTER_GROUP}${SEPARATOR})?${DIGIT_GROUP}`;
const SUFFIX = String.raw`(?:[ -][A-Z](?![\w']| [a-z]))?`;

export const CODE_PATTERN = new RegExp(
  `${PREFIX}${DIGIT_GROUP}(?:${NEXT_GROUP}){0,24}${SUFFIX}`,
  'g',
);

/** "2023-2024", "2023/24". */
export const YEAR_RANGE = /^(?:19|20)\d\d(?:(?: ?[/-] ?| )(?:19|20)\d\d|[/-]\d\d){1,5}$/;
