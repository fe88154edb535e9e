import { getSpanText } from '../../text/spans';
import type { AnalyzedText, DetailSpan } from '../types';
import { collectBirthDateKeys, getDateKey } from './birthDates';
import { findKnownValues, indexKnownValues, type KnownValue } from './knownValues';

const CENTURIES = ['', '19', '20'];

/** The ways to print a YYMMDD date without separators. */
function listUnseparatedSpellings(dateKey: string): KnownValue[] {
  const [shortYear, month, day] = [0, 2, 4].map((index) => dateKey.slice(index, index + 2));
  return CENTURIES.map((century) => century + shortYear)
    .flatMap((year) => [year + month + day, day + month + year, month + day + year])
    .map((text) => ({ category: 'birthDate', text }));
}

function listPageValues(
  { text, mrzValues }: AnalyzedText,
  spans: readonly DetailSpan[],
): KnownValue[] {
  const spanValues = spans.flatMap((span) =>
    getSpanText(text, span)
      .split(/[\n,]/)
      .map((part) => ({ category: span.category, text: part })),
  );
  return [...spanValues, { category: 'idNumber', text: mrzValues.documentNumber ?? '' }];
}

/** For each page, the appearances of the values that `pageSpans` holds for any page of the scan. */
export function findRepeats(
  analyses: readonly AnalyzedText[],
  pageSpans: readonly DetailSpan[][],
): DetailSpan[][] {
  const birthDateKeys = collectBirthDateKeys(analyses);
  const index = indexKnownValues([
    ...analyses.flatMap((analysis, pageIndex) => listPageValues(analysis, pageSpans[pageIndex])),
    ...Array.from(birthDateKeys).flatMap(listUnseparatedSpellings),
  ]);
  return analyses.map((analysis) => [
    ...analysis.dates
      .filter(({ candidates }) => candidates.some((date) => birthDateKeys.has(getDateKey(date))))
      .map(({ start, end }): DetailSpan => ({ category: 'birthDate', start, end })),
    ...findKnownValues(analysis, index),
  ]);
}
