import { analyzeText } from './analyzeText';
import { runRecognizers } from './recognizers/registry';
import { findRepeats } from './repeats/findRepeats';
import { resolveOverlaps } from './resolveOverlaps';
import type { AnalyzedText, DetailSpan } from './types';

/** The sorted, disjoint spans of each page of one scan. */
export function findScanSpans(analyses: readonly AnalyzedText[]): DetailSpan[][] {
  const pageSpans = analyses.map((page) => resolveOverlaps(page.text, runRecognizers(page)));
  return findRepeats(analyses, pageSpans).map((repeats, pageIndex) =>
    resolveOverlaps(analyses[pageIndex].text, [...pageSpans[pageIndex], ...repeats]),
  );
}

/** Finds the personal details in plain text. The spans are sorted and disjoint. */
export function findDetailSpans(text: string): DetailSpan[] {
  return findScanSpans([analyzeText(text)])[0];
}
