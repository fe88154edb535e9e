import type { DetectionCategory } from '../../model';
import { hasDigit } from '../../text/characters';
import { foldCharacters } from '../../text/foldCharacters';
import { createCompactText, getCompactKey } from '../text/compactText';
import type { AnalyzedText, DetailSpan } from '../types';

export interface KnownValue {
  category: DetectionCategory;
  text: string;
}

export interface KnownValueIndex {
  categoryByKey: Map<string, DetectionCategory>;
  /** The lengths of the keys that begin with each prefix, which bounds the work at a position. */
  keyLengthsByPrefix: Map<string, Set<number>>;
}

const MIN_KEY_LENGTH = 6;
const MAX_KEY_LENGTH = 40;
/** A shorter value inside a longer number is likely to be there by chance. */
const MIN_EMBEDDED_KEY_LENGTH = 8;

export function indexKnownValues(values: readonly KnownValue[]): KnownValueIndex {
  const index: KnownValueIndex = {
    categoryByKey: new Map(),
    keyLengthsByPrefix: new Map(),
  };
  for (const { category, text } of values) {
    const key = getCompactKey(foldCharacters(text));
    if (!hasDigit(text) || key.length < MIN_KEY_LENGTH || key.length > MAX_KEY_LENGTH) continue;
    const prefix = key.slice(0, MIN_KEY_LENGTH);
    const keyLengths = index.keyLengthsByPrefix.get(prefix) ?? new Set();
    index.keyLengthsByPrefix.set(prefix, keyLengths.add(key.length));
    index.categoryByKey.set(key, category);
  }
  return index;
}

/** Finds the indexed values on a page, whatever their spacing, punctuation or lookalikes. */
export function findKnownValues(analysis: AnalyzedText, index: KnownValueIndex): DetailSpan[] {
  if (index.categoryByKey.size === 0) return [];
  const { valueText } = analysis;
  const { characters, getSourceSpan } = createCompactText(foldCharacters(valueText));
  const spans: DetailSpan[] = [];
  for (let position = 0; position < characters.length; position++) {
    const prefix = characters.slice(position, position + MIN_KEY_LENGTH);
    index.keyLengthsByPrefix.get(prefix)?.forEach((keyLength) => {
      const key = characters.slice(position, position + keyLength);
      const category = index.categoryByKey.get(key);
      if (!category) return;
      const span = getSourceSpan(position, position + key.length);
      const isEmbedded = hasDigit(valueText.charAt(span.start - 1) + valueText.charAt(span.end));
      if (!isEmbedded || key.length >= MIN_EMBEDDED_KEY_LENGTH) spans.push({ ...span, category });
    });
  }
  return spans;
}
