import { mergeSpans, type TextSpan } from '../../text/spans';
import type { AnalyzedText } from '../types';
import { findAnchoredAddresses } from './anchoredAddresses';
import { describeSegment } from './features';
import { findLabeledLines } from './labeledLines';
import { maskOtherContent } from './maskOtherContent';
import { findPostalBlocks } from './postalBlocks';
import { groupSegments } from './segments';
import { tokenizeAddressText } from './tokens';

/** An address shows by its words, by its shape on the page, or by its label. Any one is enough. */
export function findAddresses(analysis: AnalyzedText): TextSpan[] {
  const text = maskOtherContent(analysis);
  const segments = groupSegments(text, tokenizeAddressText(text, analysis)).map((segment) =>
    describeSegment(text, segment),
  );
  // A receipt is one long stack of short lines with numbers.
  const blocks = analysis.isReceipt ? [] : findPostalBlocks(text, analysis, segments);
  return mergeSpans([
    ...findAnchoredAddresses(text, analysis, segments),
    ...blocks,
    ...findLabeledLines(text, analysis),
  ]);
}
