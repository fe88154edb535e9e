import { isExists } from 'date-fns/isExists';

export interface CalendarDate {
  year: number;
  /** 1–12. */
  month: number;
  day: number;
}

const MIN_YEAR = 1900;
const MAX_YEAR = 2099;
// The longest validity of a passport or licence, beyond which a two-digit year is in the past.
const MAX_YEARS_AHEAD = 15;

/** The Gregorian year before year 1 of each Japanese and Taiwanese era. */
export const ERA_OFFSETS: Record<string, number> = {
  大正: 1911,
  昭和: 1925,
  平成: 1988,
  令和: 2018,
  民國: 1911,
  民国: 1911,
};

/** Three digits are a Taiwanese year. Returns NaN for one digit. */
export function parseYear(digits: string): number {
  const value = Number(digits);
  if (digits.length === 4) return value;
  if (digits.length === 3) return value + ERA_OFFSETS.民國;
  if (digits.length !== 2) return NaN;
  return 2000 + value <= new Date().getFullYear() + MAX_YEARS_AHEAD ? 2000 + value : 1900 + value;
}

export function isValidDate({ year, month, day }: CalendarDate): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, month - 1, day);
}
