import { CJK, CJK_CHARACTER } from '../text/characters';
import { countLetters, hasLegalForm, isGenericName } from '../organizations';
import { findPatternSpans } from '../text/spans';
import { getDomainSimilarity, getMailboxSimilarity } from './addressSimilarity';
import { sliceLine, type CardLine } from './cardLines';
import { isNameShaped } from './findName';
import { isDescriptiveLine, jobAreas, jobTitles } from './lineTraits';
import type { CardContext } from './types';
import { CJK_SURNAME_INITIALS } from './vocabulary/commonNames';

type Clues = Pick<CardContext, 'email' | 'domainOwners'>;

interface SplitRule {
  gap: RegExp;
  isBoundary(left: string, right: string, clues: Clues): boolean;
}

const MIN_SIMILARITY = 0.8;
const MIN_FIELD_LETTER_COUNT = 4;
const PUNCTUATION = /, ?| - | at | @ /g;
const SPACE = / /g;
const AFTER_CJK_NAME = new RegExp(`(?<=^[${CJK_SURNAME_INITIALS}][${CJK}]{1,3})`, 'g');
const SCRIPT_CHANGE = new RegExp(`(?<=[${CJK}]) ?(?=[A-Z])|(?<=[A-Za-z.]) ?(?=[${CJK}])`, 'g');
const CONTACT_START =
  /^(?:(?:tel|phone|ph|fax|cell|mobile|direct|office|e-?mail|[tpfmce])\b[.:]? ?)?(?:[+(]|\d{3}\D\d{3}|\S+@|www\.)/i;

function isFullName(text: string): boolean {
  const hasSeveralParts = text.includes(' ') || CJK_CHARACTER.test(text);
  return (
    hasSeveralParts && isNameShaped(text) && !jobTitles.hasTerm(text) && !jobAreas.hasTerm(text)
  );
}

function isHolderName(text: string, { email }: Clues): boolean {
  return (
    isFullName(text) &&
    (CJK_CHARACTER.test(text) || getMailboxSimilarity(text, email) >= MIN_SIMILARITY)
  );
}

function isCompanyName(text: string, { domainOwners }: Clues): boolean {
  if (jobTitles.hasTerm(text) || isGenericName(text)) return false;
  return hasLegalForm(text) || getDomainSimilarity(text, domainOwners) >= MIN_SIMILARITY;
}

function startsWithTitle(text: string): boolean {
  return (
    jobTitles.hasTerm(text) &&
    [jobTitles, jobAreas].some((matcher) => matcher.findSpans(text)[0]?.start === 0)
  );
}

const SPLIT_RULES: SplitRule[] = [
  // Ana Ruiz, Director
  { gap: PUNCTUATION, isBoundary: (left, right) => isFullName(left) && jobTitles.hasTerm(right) },
  // Director, Acme Ltd
  {
    gap: PUNCTUATION,
    isBoundary: (left, right, clues) => jobTitles.hasTerm(left) && isCompanyName(right, clues),
  },
  // Ana Ruiz Director
  {
    gap: SPACE,
    isBoundary: (left, right, clues) => startsWithTitle(right) && isHolderName(left, clues),
  },
  // 王思远销售经理
  { gap: AFTER_CJK_NAME, isBoundary: (left, right) => isFullName(left) && startsWithTitle(right) },
  // 部長 山田 太郎
  {
    gap: SPACE,
    isBoundary: (left, right) =>
      CJK_CHARACTER.test(right) && jobTitles.hasTerm(left) && isFullName(right),
  },
  // Director Tel 020 7946 0958
  {
    gap: SPACE,
    isBoundary: (left, right, clues) =>
      CONTACT_START.test(right) &&
      (jobTitles.hasTerm(left) || isHolderName(left, clues) || isCompanyName(left, clues)),
  },
  // Acme Ltd 12 Quay Road
  { gap: /,? /g, isBoundary: (left, right) => hasLegalForm(left) && /^\d/.test(right) },
  // 王伟 Wei Wang
  {
    gap: SCRIPT_CHANGE,
    isBoundary: (left, right) =>
      [left, right].every(
        (text) =>
          isDescriptiveLine(text) &&
          !isGenericName(text) &&
          countLetters(text) >= MIN_FIELD_LETTER_COUNT,
      ),
  },
];

/** Splits a line that holds several fields, as printed or as joined by recognition. */
export function splitMixedLine(line: CardLine, clues: Clues): CardLine[] {
  for (const { gap, isBoundary } of SPLIT_RULES) {
    for (const { start, end } of findPatternSpans(line.text, gap)) {
      const left = line.text.slice(0, start);
      const right = line.text.slice(end);
      if (isDescriptiveLine(left) && isBoundary(left, right, clues)) {
        return [sliceLine(line, left), ...splitMixedLine(sliceLine(line, right), clues)];
      }
    }
  }
  return [line];
}
