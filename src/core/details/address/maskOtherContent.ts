import { findPatternSpans, getSpanText, type TextSpan } from '../../text/spans';
import { createTermPattern, createTermSet } from '../../text/vocabulary';
import type { Label } from '../labels/labelKinds';
import { getLineContext } from '../text/lineContext';
import { maskSpans } from '../text/maskSpans';
import type { AnalyzedText } from '../types';
import { AMBIGUOUS_LABELS } from '../vocabulary/regions';
import { TRAILING_STREET_TYPES } from '../vocabulary/streets';

const WEB_OR_EMAIL_ADDRESS = /(?<!\S)\S{0,80}(?:@|www\.|:\/\/)\S{1,200}/g;
const AMBIGUOUS_LABEL_SET = createTermSet(AMBIGUOUS_LABELS);
const STREET_TYPE = new RegExp(`^ ${createTermPattern(TRAILING_STREET_TYPES)}(?:,|$| [1-9])`);
const DOOR_AND_POSTAL_CODE = /^(?:[1-9]\d?\/){2}\d\d(?:\n|, )\d{4,5} [A-Z]/;
const NAME_AND_HOUSE_NUMBER = /^ [a-z .-]{3,30} \d{1,3}[a-z]?$/;
const MAX_STREET_LENGTH = 40;

/** True for a label's word in the name of a town or a street: "Reading", "12 Call Lane". */
function isPlaceName({ foldedText, isIdentityDocument }: AnalyzedText, label: Label): boolean {
  const { after } = getLineContext(foldedText, label, MAX_STREET_LENGTH);
  // Outside a card, its captions are ordinary words: "Große Freiheit 12".
  if (label.kind === 'holderField' && !isIdentityDocument) return NAME_AND_HOUSE_NUMBER.test(after);
  return AMBIGUOUS_LABEL_SET.has(getSpanText(foldedText, label)) || STREET_TYPE.test(after);
}

/** House, stair and door read as a date, but a postal code follows: "Am Tabor 12/3/14, 1020 Wien". */
function isDoorNumber({ text, findDateLabels }: AnalyzedText, date: TextSpan): boolean {
  const followingText = text.slice(date.start, date.start + MAX_STREET_LENGTH);
  return DOOR_AND_POSTAL_CODE.test(followingText) && findDateLabels(date).length === 0;
}

/** The page's text, without what cannot be part of an address. */
export function maskOtherContent(analysis: AnalyzedText): string {
  const { text, labels, dates, quantities } = analysis;
  return maskSpans(text, [
    ...labels.filter((label) => !isPlaceName(analysis, label)),
    ...dates.filter((date) => !isDoorNumber(analysis, date)),
    ...quantities,
    ...findPatternSpans(text, WEB_OR_EMAIL_ADDRESS),
  ]);
}
