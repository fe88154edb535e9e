import { countDigits } from '../text/characters';
import { findBest, getWeightedScore } from '../scoring';
import { findPatternSpans, getSpanText } from '../text/spans';
import { createTermMatcher } from '../text/termMatcher';
import { isRightOf, type CardLine } from './cardLines';
import { NUMBER_LABELS } from './vocabulary/contactLabels';

type NumberKind = keyof typeof NUMBER_LABELS;

const KIND_SCORES: Record<NumberKind | 'unlabeled', number> = {
  direct: 8,
  phone: 7,
  mobile: 7,
  unlabeled: 5,
  secondary: 4,
  fax: -Infinity,
  other: -Infinity,
};
const WEIGHTS = { isShort: -2.5, hasExtension: -1.5 };
const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;
const MIN_FULL_DIGIT_COUNT = 9;
// In multiples of the font size.
const MAX_LABEL_GAP = 6;
const MAX_LABEL_LENGTH = 14;

const EXTENSION = /,? ?\(?(?:x|ext\.?:?|#|转|分机|分機|内線) ?\d{1,6}\)?/i;
const DIGIT_GROUP = String.raw`(?:\( ?\+? ?\d[\d -]{0,6}\)|\d{1,15}(?!\d)\)?)`;
const PHONE_NUMBER = new RegExp(
  String.raw`(?:\+ ?)?${DIGIT_GROUP}(?:(?: ?[./·*-] ?| )?${DIGIT_GROUP}){0,11}(?:${EXTENSION.source})?`,
  'gi',
);
const NOT_A_PHONE =
  /\b[A-Z]{2}\.? ?\d{5}-\d{4}\b|, ?[A-Z]{2}\.? \d{5}\b|(?<![\d)] )\b\d{5}-\d{3,4}$|\S+@\S+/g;
const MISREAD_DIGIT = /(?<=\d[.-]?|\()[OoIl](?=[Oo]?[.)-]?\d)|(?<=\d\d)[Oo]\b(?!:)/g;

const labelMatchers = Object.entries(NUMBER_LABELS).map(([kind, vocabulary]) => ({
  kind: kind as NumberKind,
  matcher: createTermMatcher(vocabulary),
}));

function findNumberKind(label: string): NumberKind | undefined {
  const normalizedLabel = label.replace(/telefa|(?:direct|office) fa/i, 'fa');
  return labelMatchers.find(({ matcher }) => matcher.hasTerm(normalizedLabel))?.kind;
}

function isLabelLine({ text }: CardLine): boolean {
  return text.length <= MAX_LABEL_LENGTH && countDigits(text) === 0;
}

/** A run of digits that is too long for one number is two, so it is cut at the gap nearest its middle. */
function takeFirstNumber(run: string): string {
  if (countDigits(run.replace(EXTENSION, '')) <= MAX_DIGIT_COUNT) return run;
  const gaps = findPatternSpans(run, /[ /]/g);
  const gap = findBest(gaps, ({ start }) => -Math.abs(start - run.length / 2), -Infinity);
  return run.slice(0, gap?.start).replace(/\D+$/, '');
}

function listNumbers(line: CardLine, lines: readonly CardLine[]) {
  const labelLines = lines.filter(isLabelLine);
  const before = labelLines.filter((label) => isRightOf(line, label, MAX_LABEL_GAP)).at(-1);
  const after = labelLines.find((label) => isRightOf(label, line, MAX_LABEL_GAP));
  const text = line.text
    .replace(NOT_A_PHONE, ';')
    .replace(MISREAD_DIGIT, (letter) => (/o/i.test(letter) ? '0' : '1'));
  const spans = findPatternSpans(text, PHONE_NUMBER).filter(
    (span) => countDigits(getSpanText(text, span)) >= MIN_DIGIT_COUNT,
  );

  const leadingKinds = spans.map(({ start }, index) => {
    const label = text.slice(spans[index - 1]?.end ?? 0, start).slice(-MAX_LABEL_LENGTH);
    return findNumberKind(label) ?? findNumberKind(index === 0 && before ? before.text : '');
  });
  const trailingKinds = spans.map(({ end }, index) => {
    const label = text.slice(end, spans[index + 1]?.start).slice(0, MAX_LABEL_LENGTH);
    return findNumberKind(label || (after?.text ?? ''));
  });
  // A label between two numbers belongs to the second, unless the line ends with a label too.
  const kinds = !leadingKinds[0] && trailingKinds.at(-1) ? trailingKinds : leadingKinds;
  return spans.map((span, index) => ({
    text: takeFirstNumber(getSpanText(text, span)),
    kind: kinds[index],
  }));
}

/** The number that reaches the person most directly, as printed. A fax number is never used. */
export function findPhone(lines: readonly CardLine[]): string {
  const phone = findBest(
    lines.flatMap((line) => listNumbers(line, lines)),
    ({ text, kind }) =>
      KIND_SCORES[kind ?? 'unlabeled'] +
      getWeightedScore(WEIGHTS, {
        isShort: countDigits(text) < MIN_FULL_DIGIT_COUNT,
        hasExtension: EXTENSION.test(text),
      }),
  );
  return phone?.text ?? '';
}
