import { findPatternSpans, removeOverlaps } from '../text/spans';
import type { DetailSpan } from './types';

const PATTERNS = [
  ['email', /[\w.+-]{1,64}@[\w.-]{1,80}\.[a-z]{2,12}/gi],
  ['idNumber', /[A-Z\d<]{0,44}<<[A-Z\d<]{0,44}|\b[A-Z]{0,3}\d{6,18}[A-Z\d]{0,3}\b/g],
  ['birthDate', /(?<=(?:birth|dob)\D{0,30})\d\d[./ -]\w{2,3}[./ -]\d{4}/gi],
] as const;

export function findDetailSpans(text: string): DetailSpan[] {
  return removeOverlaps(
    PATTERNS.flatMap(([category, pattern]) =>
      findPatternSpans(text, pattern).map((span) => ({ category, ...span })),
    ),
  );
}
