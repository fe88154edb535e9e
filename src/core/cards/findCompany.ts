import { hasDigit } from '../text/characters';
import { clamp } from '../math';
import {
  countLetters,
  hasBusinessWord,
  hasInstitutionWord,
  hasLegalForm,
  hasStreetWord,
  isGenericName,
} from '../organizations';
import { findBest, getWeightedScore } from '../scoring';
import { getDomainSimilarity } from './addressSimilarity';
import {
  createPhrase,
  getRelativeSize,
  getSizeUniformity,
  isDirectlyBelow,
  listPhrases,
  type CardLine,
  type Phrase,
} from './cardLines';
import {
  departmentWords,
  getComparisonKey,
  hasSameScript,
  jobTitles,
  listWordKeys,
  proseWords,
} from './lineTraits';
import type { CardContext } from './types';

const WEIGHTS = {
  isCandidate: 1,
  domainSimilarity: 6,
  hasLegalForm: 5,
  hasInstitutionWord: 4,
  hasBusinessWord: 2.5,
  extraSize: 2.5,
  joinedLineCount: 0.2,
  hasOtherScript: -2,
  isGeneric: -3,
  isDepartment: -3,
  isTagline: -1.5,
  hasTitleWord: -3,
  isProse: -3,
  isPlace: -2,
  isFragment: -1.5,
  isUncertain: -2,
};
const MIN_SCORE = 0.5;
// Below this score, the name in the card's domain is a better guess than any line.
const MIN_SCORE_WITH_DOMAIN = 2;
const MIN_SIZE_UNIFORMITY = 0.75;
// Relative to the card's median font size.
const MIN_LOGO_SIZE = 1.2;
const MAX_LOGO_LINE_WORD_COUNT = 2;
const MAX_FRAGMENT_LETTER_COUNT = 2;
const MIN_CERTAIN_CONFIDENCE = 0.75;
const REGION_CODE = /, [A-Z]{2,3}$/;
const OPEN_JOINT = /(?:&|\b(?:the|of|and|for|de))\n|\n(?:&|(?:of|and)\b)/i;

/** Whether `second` continues the name that `first` begins, as in a logo set on two lines. */
function isOneName(first: CardLine, second: CardLine, context: CardContext): boolean {
  const pair = createPhrase([first, second]);
  const secondInitials = listWordKeys(second.text)
    .map((word) => word[0])
    .join('');
  const isRepeated = [getComparisonKey(second.text), secondInitials].some((key) =>
    key.startsWith(getComparisonKey(first.text)),
  );
  if (hasLegalForm(first.text) || !hasSameScript(first.text, second.text) || isRepeated)
    return false;

  const [firstSimilarity, secondSimilarity, pairSimilarity] = [first, second, pair].map(
    ({ text }) => getDomainSimilarity(text, context.domainOwners),
  );
  const isLogo =
    getSizeUniformity(pair) >= MIN_SIZE_UNIFORMITY &&
    pair.lines.every(
      (line) =>
        getRelativeSize(line, context.lines) >= MIN_LOGO_SIZE &&
        listWordKeys(line.text).length <= MAX_LOGO_LINE_WORD_COUNT,
    );
  return (
    isLogo ||
    OPEN_JOINT.test(`${first.text}\n${second.text}`) ||
    (isGenericName(second.text) && !hasInstitutionWord(first.text)) ||
    (firstSimilarity > 0 &&
      secondSimilarity > 0 &&
      pairSimilarity > Math.max(firstSimilarity, secondSimilarity))
  );
}

function isPlaceName(text: string): boolean {
  return hasStreetWord(text) || REGION_CODE.test(text) || (hasDigit(text) && text.includes(' '));
}

function isBelowLogo(phrase: Phrase, { descriptiveLines }: CardContext): boolean {
  return descriptiveLines.some(
    (line) =>
      isDirectlyBelow(phrase.lines[0], line) && line.fontSize >= MIN_LOGO_SIZE * phrase.fontSize,
  );
}

function scoreCompany(phrase: Phrase, name: Phrase | undefined, context: CardContext): number {
  const { text } = phrase;
  const isLegalName = hasLegalForm(text);
  const isLarge = getRelativeSize(phrase, context.lines) >= MIN_LOGO_SIZE;
  const isInstitution = !isLegalName && hasInstitutionWord(text);
  return getWeightedScore(WEIGHTS, {
    isCandidate: true,
    domainSimilarity: getDomainSimilarity(text, context.domainOwners),
    hasLegalForm: isLegalName,
    hasInstitutionWord: isInstitution,
    hasBusinessWord: !isLegalName && !isInstitution && hasBusinessWord(text),
    extraSize: clamp(getRelativeSize(phrase, context.lines) - 1, 0, 1),
    joinedLineCount: phrase.lines.length - 1,
    hasOtherScript: name !== undefined && !hasSameScript(text, name.text),
    isGeneric: isGenericName(text),
    isDepartment: departmentWords.hasTerm(text),
    isTagline: !isLegalName && !isInstitution && isBelowLogo(phrase, context),
    hasTitleWord: !isLegalName && jobTitles.hasTerm(text),
    isProse: !isLarge && proseWords.hasTerm(text),
    isPlace: !isLegalName && !isLarge && isPlaceName(text),
    isFragment: countLetters(text) <= MAX_FRAGMENT_LETTER_COUNT,
    isUncertain: phrase.confidence < MIN_CERTAIN_CONFIDENCE,
  });
}

function capitalizeWords(text: string): string {
  return text.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

export function findCompany(context: CardContext, name: Phrase | undefined): string {
  const phrases = listPhrases(context.descriptiveLines).filter(({ lines }) =>
    lines.slice(1).every((line, index) => isOneName(lines[index], line, context)),
  );
  // A logo is often a picture that recognition cannot read. A personal domain names no company.
  const domainOwner = context.domainOwners.find(
    (owner) => getDomainSimilarity(name?.text ?? '', [owner]) < 1,
  );
  const company = findBest(
    phrases,
    (phrase) => scoreCompany(phrase, name, context),
    domainOwner ? MIN_SCORE_WITH_DOMAIN : MIN_SCORE,
  );
  return company?.text ?? capitalizeWords(domainOwner?.replaceAll('-', ' ') ?? '');
}
