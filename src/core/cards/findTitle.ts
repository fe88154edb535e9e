import { hasDigit } from '../text/characters';
import { hasInstitutionWord, hasLegalForm } from '../organizations';
import { findBest, getWeightedScore } from '../scoring';
import { getDomainSimilarity } from './addressSimilarity';
import {
  createPhrase,
  findLineBelow,
  getSizeUniformity,
  isDirectlyBelow,
  isRightOf,
  type CardLine,
  type Phrase,
} from './cardLines';
import { departmentWords, hasSameScript, jobAreas, jobTitles, proseWords } from './lineTraits';
import type { CardContext } from './types';

const WEIGHTS = {
  hasTitleWord: 6,
  hasAreaWord: 2,
  followsName: 3.5,
  precedesName: 1.5,
  hasOtherScript: -4,
  domainSimilarity: -3,
  isOrganization: -4,
  isDepartment: -3,
  isProse: -2,
};
const MIN_SCORE = 2.5;
const MIN_SIZE_UNIFORMITY = 0.7;
// In multiples of the font size.
const MAX_NAME_GAP = 4;
const OPEN_ENDING = /(?:[,&/-]|\b(?:of|and|for|in|de|und|für))$/i;
const OPEN_START = /^(?:&|(?:of|and|for)\b)/i;

function scoreTitle(line: CardLine, name: Phrase | undefined, context: CardContext): number {
  const { text } = line;
  const hasTitleWord = jobTitles.hasTerm(text);
  return getWeightedScore(WEIGHTS, {
    hasTitleWord,
    hasAreaWord: !hasTitleWord && jobAreas.hasTerm(text),
    followsName:
      name !== undefined &&
      (findLineBelow(context.lines, name) === line || isRightOf(line, name, MAX_NAME_GAP)),
    precedesName: name !== undefined && isDirectlyBelow(name, line),
    hasOtherScript: name !== undefined && !hasSameScript(text, name.text),
    domainSimilarity: getDomainSimilarity(text, context.domainOwners),
    isOrganization: hasLegalForm(text) || (!hasTitleWord && hasInstitutionWord(text)),
    isDepartment: !hasTitleWord && departmentWords.hasTerm(text),
    isProse: proseWords.hasTerm(text) || hasDigit(text),
  });
}

/** "Director of" and "Senior Technical" are unfinished; a finished title is followed by its department. */
function isOneTitle(first: CardLine, second: CardLine): boolean {
  if (
    hasLegalForm(second.text) ||
    getSizeUniformity(createPhrase([first, second])) < MIN_SIZE_UNIFORMITY
  )
    return false;
  const lacksNoun =
    !jobTitles.hasTerm(first.text) &&
    jobAreas.hasTerm(first.text) &&
    !departmentWords.hasTerm(first.text);
  return (
    OPEN_ENDING.test(first.text) ||
    OPEN_START.test(second.text) ||
    (lacksNoun && jobTitles.hasTerm(second.text))
  );
}

export function findTitle(context: CardContext, name: Phrase | undefined): Phrase | undefined {
  const lines = context.descriptiveLines;
  const title = findBest(lines, (line) => scoreTitle(line, name, context), MIN_SCORE);
  if (!title) return undefined;
  const above = lines.filter(
    (line) => findLineBelow(lines, line) === title && isOneTitle(line, title),
  );
  const below = findLineBelow(lines, title);
  return createPhrase([...above, title, ...(below && isOneTitle(title, below) ? [below] : [])]);
}
