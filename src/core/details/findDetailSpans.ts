import { analyzeText } from './analyzeText';
import { runRecognizers } from './recognizers/registry';
import { addRepeats, collectScanValues } from './repeats/repeats';
import type { DetailSpan } from './types';

/** Finds the personal details in plain text. The spans are sorted and disjoint. */
export function findDetailSpans(text: string): DetailSpan[] {
  const findings = runRecognizers(analyzeText(text));
  return addRepeats(findings, collectScanValues([findings]));
}
