import { getSpanText } from '../../text/spans';
import { resolveOverlaps } from '../resolveOverlaps';
import type { DetailSpan, Findings } from '../types';
import { collectBirthDateKeys, findBirthDates } from './birthDates';
import {
  findKnownValues,
  indexKnownValues,
  type KnownValue,
  type KnownValueIndex,
} from './knownValues';

/** What was found on any page of a scan. */
interface ScanValues {
  birthDateKeys: Set<string>;
  index: KnownValueIndex;
}

const CENTURIES = ['', '19', '20'];

/** The ways to print a YYMMDD date without separators. */
function listUnseparatedSpellings(dateKey: string): KnownValue[] {
  const [shortYear, month, day] = [0, 2, 4].map((index) => dateKey.slice(index, index + 2));
  return CENTURIES.map((century) => century + shortYear)
    .flatMap((year) => [year + month + day, day + month + year, month + day + year])
    .map((text) => ({ category: 'birthDate', text }));
}

function listPageValues({ analysis, spans }: Findings): KnownValue[] {
  const { text, mrzValues } = analysis;
  const spanValues = spans.flatMap((span) =>
    getSpanText(text, span)
      .split(/[\n,]/)
      .map((part) => ({ category: span.category, text: part })),
  );
  return [...spanValues, { category: 'idNumber', text: mrzValues.documentNumber ?? '' }];
}

export function collectScanValues(pages: readonly Findings[]): ScanValues {
  const birthDateKeys = collectBirthDateKeys(pages.map(({ analysis }) => analysis));
  const index = indexKnownValues([
    ...pages.flatMap(listPageValues),
    ...Array.from(birthDateKeys).flatMap(listUnseparatedSpellings),
  ]);
  return { birthDateKeys, index };
}

/** A page's own spans, with every other appearance of the scan's values on that page. */
export function addRepeats({ analysis, spans }: Findings, values: ScanValues): DetailSpan[] {
  const birthDates = findBirthDates(analysis, values.birthDateKeys).map(
    ({ start, end }): DetailSpan => ({ category: 'birthDate', start, end }),
  );
  const repeats = [...birthDates, ...findKnownValues(analysis, values.index)];
  return resolveOverlaps(analysis.text, [...spans, ...repeats]);
}
