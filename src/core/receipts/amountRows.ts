import { findDates } from '../dates';
import { getDigits } from '../text/characters';
import { countLetters } from '../organizations';
import { getSpanText } from '../text/spans';
import { createTermMatcher } from '../text/termMatcher';
import { AMOUNT_LABELS } from './vocabulary';

export type AmountKind = keyof typeof AMOUNT_LABELS;

export interface AmountRow {
  lineIndex: number;
  /** Undefined for an item, or a label that is not known. */
  kind: AmountKind | undefined;
  /** As printed, with its currency sign. */
  text: string;
  /** Without sign, in the smallest printed unit. */
  value: number;
}

const CURRENCY_SIGN = '(?:[$€£¥₩₹] ?)?';
const NOT_A_RATE = String.raw`(?![.,]?\d| ?%)`;
// Recognition often puts a space beside the decimal separator.
export const DECIMAL_AMOUNT = new RegExp(
  String.raw`${CURRENCY_SIGN}(?<!\d)(?:\d{1,3}(?:[.,']\d{2,3}){0,2}[.,']\d{3}|\d{1,3} \d{3}(?=,)|\d{1,7}) ?[.,] ?\d\d${NOT_A_RATE}`,
  'g',
);
/** For currencies that are printed without decimals. */
export const WHOLE_AMOUNT = new RegExp(
  String.raw`${CURRENCY_SIGN}(?<![\d.,])(?:\d{1,3}(?:(?:[.,] ?| )\d{3}){1,3}|\d{1,7})${NOT_A_RATE}`,
  'g',
);
// A currency code and a tax mark.
const MAX_UNLABELED_LETTER_COUNT = 4;

const labelMatchers = Object.entries(AMOUNT_LABELS).map(([kind, vocabulary]) => ({
  kind: kind as AmountKind,
  matcher: createTermMatcher(vocabulary),
}));

function findAmountKind(label: string): AmountKind | undefined {
  return labelMatchers.find(({ matcher }) => matcher.hasTerm(label))?.kind;
}

function removeDates(line: string): string {
  return findDates(line).reduce((text, date) => text.replace(getSpanText(line, date), ''), line);
}

/** The last amount of each line, classified by the text before it or on the line above. */
export function findAmountRows(lines: readonly string[], amountPattern: RegExp): AmountRow[] {
  return lines.map(removeDates).flatMap((line, lineIndex) => {
    const matches = Array.from(line.matchAll(amountPattern));
    const amount = matches.at(-1);
    if (!amount) return [];

    const nearestLabel = line.slice(matches.at(-2)?.index ?? 0, amount.index);
    const previousLine = lines[lineIndex - 1] ?? '';
    const isLabeledAbove =
      countLetters(line) <= MAX_UNLABELED_LETTER_COUNT && previousLine.search(amountPattern) < 0;
    const kind =
      findAmountKind(nearestLabel) ??
      findAmountKind(line) ??
      (isLabeledAbove ? findAmountKind(previousLine) : undefined);
    const text = amount[0].replace(/ ?([.,]) ?/g, '$1');
    return { lineIndex, kind, text, value: Number(getDigits(text)) };
  });
}
