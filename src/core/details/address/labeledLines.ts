import { CJK, hasDigit } from '../../text/characters';
import { findPatternSpans, type TextSpan } from '../../text/spans';
import { createTermPattern } from '../../text/vocabulary';
import type { LabelKind } from '../labels/labelKinds';
import { isRunningText } from '../text/lineContext';
import type { AnalyzedText } from '../types';
import { ADDRESS_PART_LABELS } from '../vocabulary/contactLabels';

const MAX_VALUE_LENGTH = 90;
// A colon, then all up to the end of the line or to the next masked label. CJK has its own rules.
const COLON_AND_VALUE = new RegExp(
  String.raw`^( ?: {0,20})([^\n\f\0:${CJK}]{0,${MAX_VALUE_LENGTH}})`,
);
const ADDRESS_PART_LABEL = new RegExp(
  String.raw`\b${createTermPattern(ADDRESS_PART_LABELS)}(?= ?:)`,
  'g',
);

/** The values of "Address: …" and "Town: …". `text` must have its other content masked. */
export function findLabeledLines(text: string, { labels, foldedText }: AnalyzedText): TextSpan[] {
  const findValue = (label: TextSpan, needsNumber: boolean): TextSpan[] => {
    const [, colon, value] =
      COLON_AND_VALUE.exec(text.slice(label.end, label.end + MAX_VALUE_LENGTH)) ?? [];
    if (!value || isRunningText(value) || (needsNumber && !hasDigit(value))) return [];
    const start = label.end + colon.length;
    return [{ start, end: start + value.length }];
  };
  const getLabels = (labelKind: LabelKind) => labels.filter(({ kind }) => kind === labelKind);
  return [
    ...[...getLabels('address'), ...findPatternSpans(foldedText, ADDRESS_PART_LABEL)].flatMap(
      (label) => findValue(label, false),
    ),
    // "Bill to:" is as often followed by a name.
    ...getLabels('addressContext').flatMap((label) => findValue(label, true)),
  ];
}
