import { findDates, type DateMatch } from '../dates';
import { isValidDate } from '../dates/calendar';
import { findBest, getWeightedScore } from '../scoring';
import { getMatchSpan, getSpanText } from '../text/spans';
import { createTermMatcher } from '../text/termMatcher';
import { DATE_LABELS, OTHER_DATE_LABELS } from './vocabulary';

export interface PrintedDate extends Pick<DateMatch, 'candidates'> {
  text: string;
}

const WEIGHTS = {
  isDate: 3,
  hasDateLabel: 2,
  hasTime: 2,
  hasOtherLabel: -8,
  isInsideCode: -2.5,
  hasLooseSeparators: -2,
  hasUnlikelyYear: -2.5,
};
const MIN_LIKELY_YEAR = 2000;
const TIME = /\d: ?[0-5]\d/;
const COMPACT_DATE = /(?<![\dA-Za-z])(20\d\d)(\d\d)(\d\d)(?!\d)/g;
// Three numbers without a repeated separator may be columns of a table.
const LOOSELY_SEPARATED = /^\d+(?: \d+\D+|\D+\d+ )\d+$/;
const LABEL_LENGTH = 28;

const dateLabels = createTermMatcher(DATE_LABELS);
const otherDateLabels = createTermMatcher(OTHER_DATE_LABELS);

/** Eight digits are a date only alone, or beside a date label or a time. */
function findCompactDates(line: string): DateMatch[] {
  return Array.from(line.matchAll(COMPACT_DATE))
    .filter(([digits]) => digits === line || TIME.test(line) || dateLabels.hasTerm(line))
    .map((match) => {
      const [year, month, day] = match.slice(1).map(Number);
      return { ...getMatchSpan(match), candidates: [{ year, month, day }] };
    })
    .filter(({ candidates }) => candidates.every(isValidDate));
}

function scoreDate(line: string, date: DateMatch): number {
  const label = line.slice(Math.max(0, date.start - LABEL_LENGTH), date.start);
  const currentYear = new Date().getFullYear();
  return getWeightedScore(WEIGHTS, {
    isDate: true,
    hasDateLabel: dateLabels.hasTerm(label),
    hasTime: TIME.test(line),
    hasOtherLabel: otherDateLabels.hasTerm(label),
    isInsideCode: /[A-Za-z\d][/-]?$/.test(label) && !dateLabels.hasTerm(label),
    hasLooseSeparators: LOOSELY_SEPARATED.test(getSpanText(line, date)),
    hasUnlikelyYear: date.candidates.every(
      ({ year }) => year < MIN_LIKELY_YEAR || year > currentYear,
    ),
  });
}

/** The date on which a receipt or letter was issued; not a due, expiry or birth date. */
export function findIssueDate(lines: readonly string[]): PrintedDate | undefined {
  const dates = lines.flatMap((line) =>
    [...findDates(line), ...findCompactDates(line)].map((date) => ({
      text: getSpanText(line, date),
      candidates: date.candidates,
      score: scoreDate(line, date),
    })),
  );
  return findBest(dates, (date) => date.score);
}
