import type { DateMatch } from '../dates';
import type { DetectionCategory } from '../model';
import type { TextSpan } from '../text/spans';
import type { Label } from './labels/labelKinds';
import type { LabelLookup } from './labels/labelLookup';
import type { PageLayout } from './layout/pageLayout';
import type { MrzLine } from './mrz/findMrzLines';
import type { MrzValues } from './mrz/readMrzValues';

export interface DetailSpan extends TextSpan {
  category: DetectionCategory;
}

/** The text of one page, with what all recognizers share. Its strings have equal lengths. */
export interface AnalyzedText {
  text: string;
  foldedText: string;
  /** `text` with its labels, dates and quantities masked. */
  valueText: string;
  labels: Label[];
  dates: DateMatch[];
  quantities: TextSpan[];
  mrzLines: MrzLine[];
  mrzValues: MrzValues;
  /** Absent for plain text. */
  layout?: PageLayout;
  isIdentityDocument: boolean;
  isReceipt: boolean;
  findDateLabels: LabelLookup;
  findNumberLabels: LabelLookup;
}

export interface Findings {
  analysis: AnalyzedText;
  /** Sorted and disjoint. */
  spans: DetailSpan[];
}

export interface Recognizer {
  category: DetectionCategory;
  findSpans(analysis: AnalyzedText): TextSpan[];
}
