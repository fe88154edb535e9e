import { countrySpecs, isValidIBAN } from 'ibantools';
import type { TextSpan } from '../../text/spans';
import { countDigits, getAlphanumerics, hasDigit } from '../text/characters';
import type { Recognizer } from '../types';

const START = /(?:(?<![a-z\d])|(?<=iban))([a-z]{2})(?:\d[\do]|o\d)/g;
const GROUPS = /^[a-z\d]{1,34}(?:[ \n.-]{1,2}[a-z\d]{1,34}){0,11}/;
const GROUP = /[a-z\d]{1,34}/g;
const MAX_PRINTED_LENGTH = 60;
/** How many characters recognition may have added or dropped. */
const LENGTH_TOLERANCE = 2;
const MIN_DIGIT_SHARE = 0.55;

/** Takes groups from `start` until they have the length that the country prescribes. */
function findIbanAt(foldedText: string, start: number, length: number): TextSpan[] {
  const [groups = ''] = GROUPS.exec(foldedText.slice(start, start + MAX_PRINTED_LENGTH)) ?? [];
  let end = start;
  let iban = '';
  for (const { 0: group, index } of groups.matchAll(GROUP)) {
    if (iban.length >= length || (iban.length >= length - LENGTH_TOLERANCE && !hasDigit(group))) {
      break;
    }
    end = start + index + group.length;
    iban = getAlphanumerics(foldedText.slice(start, end));
  }
  const looksLikeIban =
    iban.length >= length - LENGTH_TOLERANCE && countDigits(iban) >= MIN_DIGIT_SHARE * iban.length;
  return looksLikeIban || isValidIBAN(iban.toUpperCase()) ? [{ start, end }] : [];
}

export const ibanRecognizer: Recognizer = {
  category: 'account',
  findSpans: ({ foldedText }) =>
    Array.from(foldedText.matchAll(START)).flatMap(({ 1: countryCode, index }) => {
      const length = countrySpecs[countryCode.toUpperCase()]?.chars;
      return length ? findIbanAt(foldedText, index, length) : [];
    }),
};
