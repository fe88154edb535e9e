import type { CalendarDate, DateMatch } from '../../dates';
import { getMonthsByName } from '../../dates/monthNames';
import { foldCharacters } from '../../text/foldCharacters';
import { getMatchSpan, type TextSpan } from '../../text/spans';
import { getLineContext, isRunningText } from '../text/lineContext';
import type { AnalyzedText } from '../types';

// No issue date is this much older than the latest date on the same document.
const MIN_AGE_YEARS = 16;
const MAX_CAPTION_LENGTH = 30;
const MONTH_AND_YEAR = /\b([a-z0][a-z0][a-z]) ?(?:19|20)?(\d\d)\b/g;

/** As YYMMDD, the form that machine-readable lines use. It ignores the century, as they do. */
function getDateKey({ year, month, day }: CalendarDate): string {
  return [year % 100, month, day].map((field) => String(field).padStart(2, '0')).join('');
}

function getEarliestYear({ candidates }: DateMatch): number {
  return Math.min(...candidates.map(({ year }) => year));
}

/** "05.03.2016 - 05.03.2036" is a period of validity. */
function startsPeriod({ text, dates }: AnalyzedText, date: DateMatch): boolean {
  const next: DateMatch | undefined = dates[dates.indexOf(date) + 1];
  return next !== undefined && /^ ?[-~至] ?$/.test(text.slice(date.end, next.start));
}

function isFormField({ text }: AnalyzedText, date: DateMatch): boolean {
  const { before } = getLineContext(text, date, MAX_CAPTION_LENGTH);
  return before.length < MAX_CAPTION_LENGTH && !isRunningText(before);
}

/** The earliest date of an identity document or a form is the birth date, unless it is explained. */
function inferBirthDates(analysis: AnalyzedText, statedKeys: ReadonlySet<string>): DateMatch[] {
  const dates = [...analysis.dates].sort((a, b) => getEarliestYear(a) - getEarliestYear(b));
  if (analysis.isReceipt || dates.length === 0) return [];
  const [earliest] = dates;
  if (getEarliestYear(earliest) > new Date().getFullYear() || startsPeriod(analysis, earliest))
    return [];

  const latestYear = getEarliestYear(dates[dates.length - 1]);
  const isFarEarlier = (date: DateMatch) => latestYear - getEarliestYear(date) >= MIN_AGE_YEARS;
  const isUnlabeled = (date: DateMatch) => analysis.findDateLabels(date).length === 0;
  const isOnlyCandidate = statedKeys.size === 0 && isUnlabeled(earliest);
  if (!analysis.isIdentityDocument) {
    return isOnlyCandidate && isFarEarlier(earliest) && isFormField(analysis, earliest)
      ? [earliest]
      : [];
  }

  // What is left of a garbled "Date of birth" reads as the label of another date.
  const isStatedOnPage = getDateKeys(dates).some((key) => statedKeys.has(key));
  const isBirthDate = isOnlyCandidate || (isFarEarlier(earliest) && !isStatedOnPage);
  const misreadRepeats = dates.filter((date) => isFarEarlier(date) && isUnlabeled(date));
  return isBirthDate ? [earliest, ...misreadRepeats] : misreadRepeats;
}

function getDateKeys(dates: readonly DateMatch[]): string[] {
  return dates.flatMap(({ candidates }) => candidates.map(getDateKey));
}

/** The keys of the birth dates on any page of a scan. */
export function collectBirthDateKeys(analyses: readonly AnalyzedText[]): Set<string> {
  const statedKeys = analyses.flatMap(({ mrzValues, dates, findDateLabels }) => [
    ...getDateKeys(dates.filter((date) => findDateLabels(date).includes('birthDate'))),
    ...[mrzValues.birthDate].filter((key) => key !== undefined),
  ]);
  const inferredDates = analyses.flatMap((page) => inferBirthDates(page, new Set(statedKeys)));
  return new Set([...statedKeys, ...getDateKeys(inferredDates)]);
}

/** The dates with one of `keys`, and the "OCT90" that licences emboss beside the portrait. */
export function findBirthDates(analysis: AnalyzedText, keys: ReadonlySet<string>): TextSpan[] {
  const dates = analysis.dates.filter((date) => getDateKeys([date]).some((key) => keys.has(key)));
  if (!analysis.isIdentityDocument) return dates;
  const months = Array.from(foldCharacters(analysis.valueText).matchAll(MONTH_AND_YEAR)).filter(
    ([, name, year]) =>
      Array.from(keys).some(
        (key) =>
          key.startsWith(year) &&
          getMonthsByName(name.replace('0', 'o')).includes(Number(key.slice(2, 4))),
      ),
  );
  return [...dates, ...months.map(getMatchSpan)];
}
