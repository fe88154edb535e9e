import { countrySpecs, isValidIBAN } from 'ibantools';
import { countDigits, getAlphanumerics, hasDigit } from '../../text/characters';
import type { TextSpan } from '../../text/spans';
import type { Recognizer } from '../types';

// A country code and check digits, also where the space before them was dropped: "KontoDE89".
const START = /(?:(?:(?<![A-Z\d])|(?<=IBAN))[A-Z]{2}|\b[a-z]{2})(?:\d[\dO]|O\d)/g;
const GROUPS = /^[a-z\d]{1,40}(?:[ \n.-]{1,2}[a-z\d]{1,34}){0,11}/;
const GROUP = /[a-z\d]{1,40}/g;
const MAX_PRINTED_LENGTH = 60;
/** How many characters recognition may have dropped. */
const LENGTH_TOLERANCE = 2;
const MIN_DIGIT_SHARE = 0.55;

/** The leading groups of `foldedText`, up to `length` characters without their separators. */
function takeGroups(foldedText: string, length: number): string {
  const [groups = ''] = GROUPS.exec(foldedText) ?? [];
  let end = 0;
  let missingCount = length;
  for (const { 0: group, index } of groups.matchAll(GROUP)) {
    if (missingCount <= (hasDigit(group) ? 0 : LENGTH_TOLERANCE)) break;
    end = index + group.length;
    missingCount -= group.length;
  }
  return groups.slice(0, end);
}

function looksLikeIban(iban: string, length: number): boolean {
  return (
    iban.length >= length - LENGTH_TOLERANCE && countDigits(iban) >= MIN_DIGIT_SHARE * iban.length
  );
}

/** On one line the shape is enough. Only a valid checksum joins two lines into one IBAN. */
function findIbanAt(foldedText: string, start: number, length: number): TextSpan[] {
  const printed = takeGroups(foldedText.slice(start, start + MAX_PRINTED_LENGTH), length);
  if (isValidIBAN(getAlphanumerics(printed).toUpperCase())) {
    return [{ start, end: start + printed.length }];
  }
  const [firstLine] = printed.split('\n');
  const isIban = looksLikeIban(getAlphanumerics(firstLine), length);
  return isIban ? [{ start, end: start + firstLine.length }] : [];
}

export const ibanRecognizer: Recognizer = {
  category: 'account',
  findSpans: ({ text, foldedText }) =>
    Array.from(text.matchAll(START)).flatMap(({ 0: prefix, index }) => {
      const length = countrySpecs[prefix.slice(0, 2).toUpperCase()]?.chars;
      return length ? findIbanAt(foldedText, index, length) : [];
    }),
};
