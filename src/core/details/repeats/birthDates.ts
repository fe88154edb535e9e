import type { CalendarDate, DateMatch } from '../../dates';
import type { AnalyzedText } from '../types';

// No issue date is this much older than the latest date on the same document.
const MIN_AGE_YEARS = 16;

/** As YYMMDD, the form that machine-readable lines use. It ignores the century, as they do. */
export function getDateKey({ year, month, day }: CalendarDate): string {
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

/** The earliest date of an identity document is the birth date, unless something explains it. */
function inferBirthDates(analysis: AnalyzedText, isBirthDateKnown: boolean): DateMatch[] {
  const dates = [...analysis.dates].sort((a, b) => getEarliestYear(a) - getEarliestYear(b));
  if (!analysis.isIdentityDocument || dates.length === 0) return [];
  const [earliest] = dates;
  const year = getEarliestYear(earliest);
  if (year > new Date().getFullYear() || startsPeriod(analysis, earliest)) return [];

  const isFarEarlier = getEarliestYear(dates[dates.length - 1]) - year >= MIN_AGE_YEARS;
  const isUnlabeled = analysis.findDateLabels(earliest).length === 0;
  const signCount = [isFarEarlier, isUnlabeled, !isBirthDateKnown].filter(Boolean).length;
  return signCount >= 2 ? [earliest] : [];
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
  const inferredDates = analyses.flatMap((page) => inferBirthDates(page, statedKeys.length > 0));
  return new Set([...statedKeys, ...getDateKeys(inferredDates)]);
}
