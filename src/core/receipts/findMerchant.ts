import { findDates } from '../dates';
import { countDigits, hasUpperCase } from '../text/characters';
import { clamp, getMedian } from '../math';
import type { TextBlock } from '../model';
import {
  countLetters,
  cutAfterLegalForm,
  hasBusinessWord,
  hasLegalForm,
  hasStreetWord,
  isAddressLine,
  isContactLine,
  isGenericName,
  repairMisreadings,
} from '../organizations';
import { findBest, getWeightedScore } from '../scoring';
import { createTermMatcher } from '../text/termMatcher';
import { DECIMAL_AMOUNT } from './amountRows';
import { GREETINGS, HEADER_WORDS } from './vocabulary';

const WEIGHTS = {
  earliness: 3,
  hasLegalForm: 4,
  hasBusinessWord: 2,
  followsGreeting: 3,
  hasRegistrationNumber: 2.5,
  extraHeight: 1.5,
  precedesDetails: 1.5,
  followsAddress: -2.5,
  hasStreetWord: -2,
  isPartOfAddress: -2,
  isLowerCase: -2,
  isShort: -1.5,
  isUncertain: -2,
};
const MIN_SCORE = -2;
const HEADER_BLOCK_COUNT = 16;
const MIN_LETTER_COUNT = 2;
const MAX_SHORT_LETTER_COUNT = 3;
const MIN_CERTAIN_CONFIDENCE = 0.8;
const REGISTRATION_NUMBER = /\([^()]{0,16}(?:\d[A-Z]?){5}.*|[A-Z]{0,2}\d{5,14}-?[A-Z]\)?$/;
// "Company No" and "Inc. Tax" only look like legal forms.
const LABEL = /:|^\W?company\b|\binc\W{0,2}(?:tax|gst|vat)/i;
const BRANCH_NUMBER = /# ?\d+$/;
const DECORATION = /^[\s*=~_<>.:,!-]{1,40}|[\s*=~_<>:,!-]{1,40}$/g;
const LINE_CONTINUATION = /(?:&|\band|\bthe|\([^()]{1,20})\n|\n(?:&|and\b)/i;

const greetings = createTermMatcher(GREETINGS);
const headerWords = createTermMatcher(HEADER_WORDS);

function cleanName(text: string): string {
  const afterGreeting = text.slice(greetings.findSpans(text)[0]?.end ?? 0);
  return cutAfterLegalForm(afterGreeting)
    .replace(REGISTRATION_NUMBER, '')
    .replace(BRANCH_NUMBER, '')
    .replace(DECORATION, '');
}

function canBeName(name: string): boolean {
  if (LABEL.test(name)) return false;
  if (hasLegalForm(name)) return true;
  return (
    countLetters(name) >= Math.max(MIN_LETTER_COUNT, countDigits(name) + 1) &&
    !headerWords.hasTerm(name) &&
    !isAddressLine(name) &&
    !isContactLine(name) &&
    name.search(DECIMAL_AMOUNT) < 0 &&
    findDates(name).length === 0
  );
}

function isOneName(firstLine = '', secondLine = ''): boolean {
  return (
    canBeName(firstLine) &&
    canBeName(secondLine) &&
    (LINE_CONTINUATION.test(`${firstLine}\n${secondLine}`) || isGenericName(secondLine))
  );
}

/** `textBlocks` are those of the first page, in reading order. */
export function findMerchant(textBlocks: readonly TextBlock[]): string {
  const medianHeight = getMedian(textBlocks.map((block) => block.box.h));
  const header = textBlocks.slice(0, HEADER_BLOCK_COUNT);
  const names = header.map((block) => repairMisreadings(cleanName(block.text)));
  const addressIndex = names.findIndex((name, index) => index > 0 && isAddressLine(name));
  const addresses = textBlocks
    .map((block) => block.text)
    .filter((text) => isAddressLine(text) && hasStreetWord(text));
  const candidateIndices = [...names.keys()].filter((index) => canBeName(names[index]));

  function scoreCandidate(index: number): number {
    const { text, box, confidence } = header[index];
    const name = names[index];
    const nextText = header[index + 1]?.text ?? '';
    return getWeightedScore(WEIGHTS, {
      earliness: 1 / (1 + candidateIndices.indexOf(index)),
      hasLegalForm: hasLegalForm(name),
      hasBusinessWord: hasBusinessWord(name) || hasLegalForm(name),
      followsGreeting:
        greetings.hasTerm(text) ||
        (names[index - 1] === '' && greetings.hasTerm(header[index - 1].text)),
      hasRegistrationNumber:
        REGISTRATION_NUMBER.test(text) || nextText.search(REGISTRATION_NUMBER) === 0,
      extraHeight: clamp(box.h / medianHeight - 1, 0, 1),
      precedesDetails: isAddressLine(nextText) || isContactLine(nextText),
      followsAddress: addressIndex >= 0 && index > addressIndex,
      hasStreetWord: hasStreetWord(name),
      isPartOfAddress: addresses.some((address) => address.includes(name)),
      isLowerCase: /[a-z]/.test(name) && !hasUpperCase(name),
      isShort: countLetters(name) <= MAX_SHORT_LETTER_COUNT,
      isUncertain: confidence < MIN_CERTAIN_CONFIDENCE,
    });
  }

  const index = findBest(candidateIndices, scoreCandidate, MIN_SCORE);
  if (index === undefined) return '';
  let start = index;
  while (isOneName(names[start - 1], names[start])) start--;
  const end =
    !hasLegalForm(names[index]) && isOneName(names[index], names[index + 1]) ? index + 1 : index;
  return names.slice(start, end + 1).join(' ');
}
