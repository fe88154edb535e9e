import type { DetectionCategory } from '../../model';
import { findPatternSpans, getSpanText } from '../../text/spans';
import type { LabelKind } from '../labels/labelKinds';
import type { AnalyzedText, Recognizer } from '../types';

interface PatternRule {
  category: DetectionCategory;
  /** Must have the global flag. */
  pattern: RegExp;
  /** `valueText` by default, so that no match takes part of a label, a date or an amount. */
  source?: 'text' | 'valueText';
  /** When set, a match counts only under a label of one of these kinds. */
  context?: readonly LabelKind[];
  validate?(value: string, labelKinds: readonly LabelKind[], analysis: AnalyzedText): boolean;
}

/** True for a number that is labelled only as an invoice number, an order number or the like. */
export function isReference(labelKinds: readonly LabelKind[]): boolean {
  return labelKinds.length > 0 && labelKinds.every((kind) => kind === 'reference');
}

export function createPatternRecognizer(rule: PatternRule): Recognizer {
  const { category, pattern, source = 'valueText', context, validate } = rule;
  return {
    category,
    findSpans: (analysis) =>
      findPatternSpans(analysis[source], pattern).filter((span) => {
        const labelKinds = analysis.findNumberLabels(span);
        if (context && !labelKinds.some((kind) => context.includes(kind))) return false;
        return validate?.(getSpanText(analysis.text, span), labelKinds, analysis) ?? true;
      }),
  };
}
