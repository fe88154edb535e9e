import { findDates } from '../dates';
import type { ScanMode } from '../model';
import { normalizeSigns } from '../text/characters';
import { foldCharacters } from '../text/foldCharacters';
import { removeOverlaps } from '../text/spans';
import { isIdentityText } from './isIdentityText';
import { findLabels } from './labels/findLabels';
import { findGarbledAddressCaptions } from './labels/garbledCaptions';
import { DATE_LABEL_KINDS, NUMBER_LABEL_KINDS, type LabelKind } from './labels/labelKinds';
import { createLabelLookup } from './labels/labelLookup';
import { findNumberedFields } from './labels/numberedFields';
import type { PageLayout } from './layout/pageLayout';
import { findMrzLines } from './mrz/findMrzLines';
import { readMrzValues } from './mrz/readMrzValues';
import { maskSpans } from './text/maskSpans';
import { findQuantities } from './text/quantities';
import { repairDigits } from './text/repairDigits';
import type { AnalyzedText } from './types';

interface PageContext {
  layout?: PageLayout;
  hasFace?: boolean;
  mode?: ScanMode;
}

export function analyzeText(sourceText: string, context: PageContext = {}): AnalyzedText {
  const text = repairDigits(normalizeSigns(sourceText));
  const foldedText = foldCharacters(text);
  const dates = findDates(text);
  const quantities = findQuantities(foldedText);
  const mrzLines = findMrzLines(text);
  const wordLabels = findLabels(text, foldedText);
  const identityLabels = removeOverlaps([
    ...wordLabels,
    ...findNumberedFields(maskSpans(foldedText, dates)),
    ...findGarbledAddressCaptions(text, foldedText),
  ]);
  const isIdentityDocument =
    context.mode === 'id' ||
    isIdentityText({ text, labels: identityLabels, mrzLines }, context.hasFace ?? false);
  const labels = isIdentityDocument ? identityLabels : wordLabels;

  const createLookup = (kinds: readonly LabelKind[]) => {
    const competingLabels = labels.filter(({ kind }) => kinds.includes(kind));
    return createLabelLookup(text, competingLabels, context.layout);
  };
  return {
    text,
    foldedText,
    valueText: maskSpans(text, [...labels, ...dates, ...quantities]),
    labels,
    dates,
    quantities,
    mrzLines,
    mrzValues: readMrzValues(mrzLines),
    layout: context.layout,
    isIdentityDocument,
    isReceipt: context.mode === 'receipt',
    findDateLabels: createLookup(DATE_LABEL_KINDS),
    findNumberLabels: createLookup(NUMBER_LABEL_KINDS),
  };
}
