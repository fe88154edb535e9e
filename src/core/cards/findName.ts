import { CJK, hasLowerCase, hasUpperCase, LETTERS } from '../text/characters';
import { clamp } from '../math';
import { hasBusinessWord, hasInstitutionWord, hasLegalForm, hasStreetWord } from '../organizations';
import { findBest, getWeightedScore } from '../scoring';
import { getDomainSimilarity, getMailboxSimilarity } from './addressSimilarity';
import {
  findLineBelow,
  getRelativeSize,
  getSizeUniformity,
  isRightOf,
  listPhrases,
  type CardLine,
  type Phrase,
} from './cardLines';
import { containsCommonName, departmentWords, jobAreas, jobTitles, proseWords } from './lineTraits';
import { isSurnameParticle, removeCredentials, splitPersonName } from './personName';
import type { CardContext } from './types';
import { CJK_SURNAME_INITIALS } from './vocabulary/commonNames';

const WEIGHTS = {
  isNameShaped: 2,
  mailboxSimilarity: 7,
  hasCommonName: 3.5,
  hasHonorificOrDegree: 3.5,
  hasInitial: 1.5,
  isNextToTitle: 3,
  extraSize: 2,
  domainSimilarity: -2.5,
  isSingleWord: -4,
  isLong: -2.5,
  hasLowerCaseWord: -2,
  spansLines: -1.5,
  hasTitleWord: -8,
  hasOrganizationWord: -6,
  hasOtherWord: -3.5,
};
const MIN_SCORE = 1;
const MAX_USUAL_WORD_COUNT = 3;
const MAX_WORD_COUNT = 5;
const MIN_SIZE_UNIFORMITY = 0.7;
// In multiples of the font size.
const MAX_TITLE_GAP = 4;
const NAME_WORD = new RegExp(String.raw`^["(]?[${LETTERS}][${LETTERS}.'-]*[,")]?$`);
const CJK_NAME = new RegExp(`^(?:[${CJK}] ?){2,5}$`);
const INITIAL = /(?:^| )[A-Z](?:\.| )/;
const CONNECTOR = /\b(?:the|of|and|for|in)\b/i;

/** The name without honorifics, degrees and particles. */
function listNameWords(text: string): string[] {
  const { givenName, familyName } = splitPersonName(removeCredentials(text));
  return `${givenName} ${familyName}`
    .split(' ')
    .filter(
      (word, index, words) =>
        word !== '' && (index === 0 || index === words.length - 1 || !isSurnameParticle(word)),
    );
}

export function isNameShaped(text: string): boolean {
  if (hasLegalForm(text)) return false;
  const words = listNameWords(text);
  return (
    CJK_NAME.test(text) ||
    (words.length <= MAX_WORD_COUNT && words.every((word) => NAME_WORD.test(word)))
  );
}

/** A name may be set on two lines of one size, of which one is a single word. */
function canBeName(phrase: Phrase): boolean {
  const { lines, text } = phrase;
  if (lines.length === 1) return isNameShaped(text);
  return (
    lines.length === 2 &&
    isNameShaped(text) &&
    getSizeUniformity(phrase) >= MIN_SIZE_UNIFORMITY &&
    lines.some((line) => !line.text.includes(' '))
  );
}

function isNextToTitle(phrase: Phrase, lines: readonly CardLine[]): boolean {
  const isCjkName = CJK_NAME.test(phrase.text);
  return lines
    .filter((line) => jobTitles.hasTerm(line.text))
    .some(
      (title) =>
        findLineBelow(lines, phrase) === title ||
        isRightOf(title, phrase, MAX_TITLE_GAP) ||
        // Japanese cards put the title first.
        (isCjkName &&
          (findLineBelow(lines, title) === phrase.lines[0] ||
            isRightOf(phrase, title, MAX_TITLE_GAP))),
    );
}

function scoreName(phrase: Phrase, { lines, email, domainOwners }: CardContext): number {
  const text = removeCredentials(phrase.text);
  const isCjkName = CJK_NAME.test(text);
  const words = isCjkName ? [] : listNameWords(text);
  const hasCommonName = isCjkName
    ? CJK_SURNAME_INITIALS.includes(text[0])
    : containsCommonName(text);
  return getWeightedScore(WEIGHTS, {
    isNameShaped: true,
    mailboxSimilarity: getMailboxSimilarity(words.join(' '), email),
    hasCommonName,
    hasHonorificOrDegree: text !== phrase.text || splitPersonName(text).prefix !== '',
    hasInitial: INITIAL.test(text),
    isNextToTitle: isNextToTitle(phrase, lines),
    extraSize: clamp(getRelativeSize(phrase, lines) - 1, 0, 1),
    domainSimilarity: hasCommonName ? 0 : getDomainSimilarity(text, domainOwners),
    isSingleWord: words.length === 1,
    isLong: words.length > MAX_USUAL_WORD_COUNT,
    hasLowerCaseWord: hasUpperCase(text) && words.some((word) => hasLowerCase(word[0])),
    spansLines:
      phrase.lines.length > 1 &&
      !(isCjkName && phrase.lines.every((line) => line.text.length <= 2)),
    hasTitleWord: jobTitles.hasTerm(isCjkName || words.length < 2 ? text : words.join(' ')),
    hasOrganizationWord:
      hasInstitutionWord(text) || hasBusinessWord(text) || departmentWords.hasTerm(text),
    hasOtherWord:
      jobAreas.hasTerm(text) ||
      proseWords.hasTerm(text) ||
      hasStreetWord(text) ||
      CONNECTOR.test(text),
  });
}

export function findName(context: CardContext): Phrase | undefined {
  // Longer phrases come first, so that a tie keeps both halves of a widely spaced name.
  const phrases = listPhrases(context.descriptiveLines)
    .filter(canBeName)
    .sort((a, b) => b.lines.length - a.lines.length);
  return findBest(phrases, (phrase) => scoreName(phrase, context), MIN_SCORE);
}
