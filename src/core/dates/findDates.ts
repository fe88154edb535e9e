import { foldCharacters } from '../text/foldCharacters';
import { getMatchSpan, removeOverlaps, type TextSpan } from '../text/spans';
import { ERA_OFFSETS, isValidDate, parseYear, type CalendarDate } from './calendar';
import { getMonthsByName, ROMAN_MONTHS } from './monthNames';

export interface DateMatch extends TextSpan {
  /** Every valid reading: day first, then month first, then year first. Never empty. */
  candidates: CalendarDate[];
}

interface DateFormat {
  pattern: RegExp;
  getCandidates(groups: string[]): CalendarDate[];
}

const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th|er|o|°)?`;
const FULL_YEAR = String.raw`(?:19|20)\d\d`;
// Recognition often drops the space between a date and its time.
const NUMBER_END = String.raw`(?:(?!\d)|(?=\d{1,2}:\d\d))`;
const YEAR = String.raw`(${FULL_YEAR}|\d\d(?![:.,]\d))${NUMBER_END}`;
const SEPARATOR = '(?: ?[./,·-] ?| )';
const WORD_SEPARATOR = "[ .,/'-]{0,3}";
// Recognition reads the letter O as a zero in upper-case abbreviations.
const MONTH_WORD = String.raw`(?:0[ck]t|n0v|ag0|[a-z\u0370-\u04ff]{3,12})`;
// Passports print the month in up to three languages: "12 AUG/AOÛT 74".
const MONTH_NAMES = String.raw`(?:\d{1,2} ?[月월] ?/? ?)?(${MONTH_WORD}(?:\.? ?/ ?${MONTH_WORD}){0,2}|[a-z]{3} [a-z]{3})`;
const ERA = Object.keys(ERA_OFFSETS).join('|');
const ABBREVIATION_LENGTH = 3;

const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  I: '1',
  l: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};
const LOOKALIKES = Object.keys(DIGIT_BY_LOOKALIKE).join('');
const LOOKALIKE = new RegExp(`[${LOOKALIKES}]`, 'g');
const MISREAD_DIGIT = String.raw`[\d${LOOKALIKES}]`;
// A full year, after its day and month if they are numbers.
const MISREAD_DATE = new RegExp(
  String.raw`\b(?:${MISREAD_DIGIT}{2}${SEPARATOR}){0,2}[12IlZ]${MISREAD_DIGIT}{3}\b`,
  'g',
);
const MAX_LOOKALIKE_SHARE = 0.25;

/** "1Z.0B.1964". Keeps the length of `text`. */
function restoreDigits(text: string): string {
  return text.replace(MISREAD_DATE, (date) => {
    const lookalikeCount = date.match(LOOKALIKE)?.length ?? 0;
    if (lookalikeCount > MAX_LOOKALIKE_SHARE * date.length) return date;
    return date.replace(LOOKALIKE, (letter) => DIGIT_BY_LOOKALIKE[letter]);
  });
}

function createDate(year: string, month: string | number, day: string): CalendarDate {
  return { year: parseYear(year), month: Number(month), day: Number(day) };
}

/** Reads two abbreviations whose slash was dropped or misread: "LIPIJUL". */
function getMonthsByJoinedNames(name: string): number[] {
  const endMonths = [ABBREVIATION_LENGTH, ABBREVIATION_LENGTH + 1].flatMap((length) =>
    getMonthsByName(name.slice(-length)),
  );
  const startMonths = getMonthsByName(name.slice(0, ABBREVIATION_LENGTH));
  return startMonths.filter((month) => endMonths.includes(month));
}

function createNamedDates(year: string, monthNames: string, day: string): CalendarDate[] {
  const names = monthNames.replace(/0/g, 'o').replace(/[ .]/g, '').split('/');
  const months = [...names.flatMap(getMonthsByName), ...names.flatMap(getMonthsByJoinedNames)];
  return Array.from(new Set(months), (month) => createDate(year, month, day));
}

function defineFormat(source: string, getCandidates: DateFormat['getCandidates']): DateFormat {
  return { pattern: new RegExp(source, 'g'), getCandidates };
}

/** Where matches overlap, the earlier format wins. */
const DATE_FORMATS = [
  defineFormat(
    String.raw`(?:(${ERA}) ?)?(\d{1,4}|元) ?[年년] ?(?:\([^()\n]{1,10}\) ?)?(\d{1,2}) ?[月월] ?(\d{1,2})(?: ?[日일])?`,
    ([era, year, month, day]) => {
      if (era) return [createDate(String(ERA_OFFSETS[era] + (Number(year) || 1)), month, day)];
      return [createDate(year, month, day)];
    },
  ),
  defineFormat(
    String.raw`(?<!\d)(${FULL_YEAR})([./-]) ?(\d{1,2})\2 ?(\d{1,2})${NUMBER_END}`,
    ([year, , month, day]) => [createDate(year, month, day)],
  ),
  defineFormat(
    String.raw`(?<!\d)(\d{1,2})${SEPARATOR}(\d{1,2})${SEPARATOR}(${FULL_YEAR})${NUMBER_END}`,
    ([first, second, year]) => [createDate(year, second, first), createDate(year, first, second)],
  ),
  defineFormat(
    String.raw`(?<!\d)${DAY}${WORD_SEPARATOR}(?:de |of )?${MONTH_NAMES}${WORD_SEPARATOR}(?:del? )?${YEAR}`,
    ([day, names, year]) => createNamedDates(year, names, day),
  ),
  defineFormat(
    String.raw`\b([a-z]{3,12})${WORD_SEPARATOR}${DAY}[ .,/-]{1,3}${YEAR}`,
    ([name, day, year]) => createNamedDates(year, name, day),
  ),
  defineFormat(
    String.raw`(?<!\d)(${FULL_YEAR})${WORD_SEPARATOR}${MONTH_NAMES}${WORD_SEPARATOR}(\d{1,2})(?!\d)`,
    ([year, names, day]) => createNamedDates(year, names, day),
  ),
  defineFormat(
    String.raw`(?<!\d ?)(${FULL_YEAR})${SEPARATOR}(\d\d)${SEPARATOR}(\d\d)(?! ?\d)`,
    ([year, month, day]) => [createDate(year, month, day)],
  ),
  defineFormat(
    String.raw`(?<!\d)(\d{1,2})${SEPARATOR}([ivx]{1,4})${SEPARATOR}(${FULL_YEAR})(?!\d)`,
    ([day, numeral, year]) => [createDate(year, ROMAN_MONTHS.indexOf(numeral) + 1, day)],
  ),
  // Short years are read only where the digits are not part of a longer grouped number.
  defineFormat(
    String.raw`(?<!\d|\d\d[./-])(\d{1,2})([./-])(\d{1,2})\2(\d\d)${NUMBER_END}(?!\2\d)`,
    ([first, , second, third]) => [
      createDate(third, second, first),
      createDate(third, first, second),
      createDate(first, second, third),
    ],
  ),
  defineFormat(
    String.raw`(?<![\d./-])(0\d\d|1[0-3]\d)([./])(\d\d)\2(\d\d)(?![./-]?\d)`,
    ([year, , month, day]) => [createDate(year, month, day)],
  ),
];

/** Finds dates in any field order and month language, sorted by position. */
export function findDates(text: string): DateMatch[] {
  const foldedText = foldCharacters(restoreDigits(text));
  const matches = DATE_FORMATS.flatMap(({ pattern, getCandidates }) =>
    Array.from(foldedText.matchAll(pattern), (match) => ({
      ...getMatchSpan(match),
      candidates: getCandidates(match.slice(1)).filter(isValidDate),
    })),
  );
  return removeOverlaps(matches.filter(({ candidates }) => candidates.length > 0));
}
