import { distance } from 'fastest-levenshtein';
import { hasLowerCase } from '../../text/characters';
import { findPatternSpans, getSpanText } from '../../text/spans';
import { createTermSet } from '../../text/vocabulary';
import { getCompactKey } from '../text/compactText';
import { ADDRESS_LABELS } from '../vocabulary/contactLabels';
import type { Label } from './labelKinds';

// A whole line, one of its translations, or its start up to a colon.
const CAPTION = /(?<![^\n\f/])[^\n\f/:\d]{5,24}(?![^\n\f/:])/g;
const MIN_KEY_LENGTH = 6;
const MAX_EDIT_SHARE = 0.3;
const MAX_UPPER_CASE_EDIT_SHARE = 0.25;

const ADDRESS_KEYS = Array.from(createTermSet(ADDRESS_LABELS), getCompactKey).filter(
  (key) => key.length >= MIN_KEY_LENGTH,
);

/**
 * A card's address often has no sign but its tiny caption. A word that stands alone can be matched
 * more loosely than `findLabels` can afford to inside running text.
 */
export function findGarbledAddressCaptions(text: string, foldedText: string): Label[] {
  return findPatternSpans(foldedText, CAPTION)
    .filter((span) => {
      const caption = getCompactKey(getSpanText(foldedText, span));
      // Holders' names are printed in capitals, and some are close to a caption: "ANDREAS".
      const maxEditShare = hasLowerCase(getSpanText(text, span))
        ? MAX_EDIT_SHARE
        : MAX_UPPER_CASE_EDIT_SHARE;
      return ADDRESS_KEYS.some((key) => distance(key, caption) <= maxEditShare * key.length);
    })
    .map((span) => ({ ...span, kind: 'address' }));
}
