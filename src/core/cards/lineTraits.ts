import { CJK_CHARACTER, getAlphanumerics } from '../text/characters';
import { countLetters, hasLegalForm, isAddressLine, isContactLine } from '../organizations';
import { foldText } from '../text/foldText';
import { createTermMatcher } from '../text/termMatcher';
import { createTermSet } from '../text/vocabulary';
import { COMMON_NAMES } from './vocabulary/commonNames';
import { NUMBER_LABELS, WEB_LABELS } from './vocabulary/contactLabels';
import { DEPARTMENT_WORDS, JOB_AREAS, JOB_TITLES, PROSE_WORDS } from './vocabulary/jobTitles';

const MIN_LETTER_COUNT = 2;

const commonNames = createTermSet(COMMON_NAMES);
const contactLabels = createTermMatcher(WEB_LABELS, ...Object.values(NUMBER_LABELS));
export const jobTitles = createTermMatcher(JOB_TITLES);
export const jobAreas = createTermMatcher(JOB_AREAS);
export const departmentWords = createTermMatcher(DEPARTMENT_WORDS);
export const proseWords = createTermMatcher(PROSE_WORDS);

/** Whether the line can be a name, title or company rather than a way to reach them. */
export function isDescriptiveLine(text: string): boolean {
  if (countLetters(contactLabels.maskTerms(text)) < MIN_LETTER_COUNT || isAddressLine(text))
    return false;
  return !isContactLine(text) || (hasLegalForm(text) && text.includes(' ') && !/[\d@]/.test(text));
}

/** The text as an e-mail address or a domain would spell it. */
export function getComparisonKey(text: string): string {
  return getAlphanumerics(foldText(text));
}

export function listWordKeys(text: string): string[] {
  return text
    .split(/[\s.,&-]+/)
    .map(getComparisonKey)
    .filter(Boolean);
}

export function containsCommonName(text: string): boolean {
  return listWordKeys(text).some((word) => commonNames.has(word));
}

export function hasSameScript(a: string, b: string): boolean {
  return CJK_CHARACTER.test(a) === CJK_CHARACTER.test(b);
}
