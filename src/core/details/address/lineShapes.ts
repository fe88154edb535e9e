import { countDigits, hasDigit, LETTERS } from '../../text/characters';
import { foldCharacters } from '../../text/foldCharacters';
import { createTermPattern } from '../../text/vocabulary';
import { isRunningText } from '../text/lineContext';
import { ADDRESSEE_PREFIXES, NUMBERED_NOUNS, SALUTATIONS } from '../vocabulary/commonWords';

// What a whole line can be in a postal address, judged without knowing its street or its town.

const MAX_LINE_LENGTH = 50;
const MAX_LINE_DIGIT_COUNT = 12;

// A masked label, date or amount; a field of its own; a long number; a question.
const OTHER_CONTENT = /\0|[^\s.]{4} ?:|\d{8}|[?!]$/;
const OTHER_LINE_START = new RegExp(
  String.raw`^(?:${createTermPattern(SALUTATIONS)}\b|${createTermPattern(NUMBERED_NOUNS)} \d)`,
);
const HONORIFIC = createTermPattern({ honorifics: ADDRESSEE_PREFIXES.honorifics });
const ADDRESSEE = new RegExp(
  String.raw`^(?:${HONORIFIC}[.( ]\D{2,50}|(?:[a-z]\.? ){1,3}[a-z'-]{3,30})$`,
);
const NAME_WORD = `(?![a-z])[${LETTERS}'-]{1,20}`;
const PERSON_NAME = new RegExp(`^${NAME_WORD}(?:,? ${NAME_WORD}){1,3}$`);

const WORD = new RegExp(`[${LETTERS}]{3}`);
const NAME = `[${LETTERS}][${LETTERS} .,:'()/-]{2,40}`;
const YEAR = String.raw`(?:19[5-9]|20[0-4])\d(?![\d-])`;
const YEAR_PATTERN = new RegExp(YEAR);
const POSTAL_CODE = String.raw`(?!${YEAR})(?:[A-Z]{1,2}[ -]?)?(?:\d{4,6}|\d{3} \d{2,3}|\d\d-\d{3}|\d{4,5}-\d{3}|\d{5}-\d{4})`;

const POSTAL_LINES = [
  // "100 00 Praha 10 - Strašnice"
  new RegExp(String.raw`^\(?${POSTAL_CODE}[) ,-]{0,3}${NAME}(?:\d{1,2}(?:[ ,-]{1,3}${NAME})?)?$`),
  // "Coorparoo Qld 4151"
  new RegExp(String.raw`^${NAME}${POSTAL_CODE}(?:,? ${NAME})?[.,]?$`),
  // A British or Canadian code with a misread character.
  /^[A-Za-z ,.]{0,40}[A-Z](?:\d[A-Z\d]? ?[A-Zl\d]{3}|[A-Zl] ?\d[A-Z\d]{2})$/,
];
const CLOSING_LINES = [new RegExp(`^${POSTAL_CODE}$`), /^(?:co\. ?|co |county )[a-z]{4,9}\.?$/i];
const STREET_LINES = [
  // "8 Tui Glen"
  new RegExp(
    String.raw`^[1-9][\d/]{0,5}[A-Z]?,? [${LETTERS}]{2,20}(?:,? [${LETTERS}\d']{1,20}){1,6},?$`,
  ),
  // "Crer. de la Marina 114 P03 2"
  new RegExp(
    String.raw`^[${LETTERS}]{1,20}[ ./]{1,2}[${LETTERS} .,'-]{6,40}[ .](?!${YEAR})\d{1,4}(?!\d)`,
  ),
];

/** `line` must have its labels, dates and quantities masked. */
export function canBeInAddress(line: string): boolean {
  return (
    line.length <= MAX_LINE_LENGTH &&
    countDigits(line) <= MAX_LINE_DIGIT_COUNT &&
    !OTHER_CONTENT.test(line) &&
    !isRunningText(line) &&
    !OTHER_LINE_START.test(foldCharacters(line))
  );
}

export function hasWord(line: string): boolean {
  return WORD.test(line);
}

export function hasHouseNumber(line: string): boolean {
  return hasWord(line) && hasDigit(line.replace(YEAR_PATTERN, ''));
}

/** A name after an honorific or initials. */
export function isAddresseeLine(line: string): boolean {
  return ADDRESSEE.test(foldCharacters(line));
}

/** Two to four capitalised words. */
export function isNameLine(line: string): boolean {
  return PERSON_NAME.test(line);
}

/** Several words with a house number before or after them. */
export function isStreetLine(line: string): boolean {
  return STREET_LINES.some((pattern) => pattern.test(line));
}

/** A town with its postal code. */
export function isPostalLine(line: string): boolean {
  return POSTAL_LINES.some((pattern) => pattern.test(line));
}

/** A postal code alone, or an Irish county. */
export function isClosingLine(line: string): boolean {
  return CLOSING_LINES.some((pattern) => pattern.test(line));
}
