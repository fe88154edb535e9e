import { hasUpperCase } from '../../text/characters';
import { findPatternSpans, getSpanText, type TextSpan } from '../../text/spans';
import { createTermSet } from '../../text/vocabulary';
import { splitWhere } from '../splitWhere';
import { maskSpans } from '../text/maskSpans';
import type { AnalyzedText } from '../types';
import { AMBIGUOUS_LABELS } from '../vocabulary/regions';
import { getIntersectionPrefixLength, hasAddressLabel, isAnchor } from './anchors';
import { describeSegment, isLocality, type AddressSegment } from './features';
import { groupSegments } from './segments';
import { tokenizeAddressText } from './tokens';

// An address is found in three steps: the text is cut into segments of names and numbers, a
// segment with a street, a unit or a postal code anchors it, and it grows over linked segments.

/** Towns and regions are unknown names; this many may follow the last evidence. */
const MAX_PLAIN_SEGMENT_COUNT = 2;
/** This many may stand between two pieces of evidence. */
const MAX_BRIDGED_SEGMENT_COUNT = 3;

const MAX_HOUSE_NUMBER_LENGTH = 5;

const MAX_REMAINDER_LENGTH = 10;
const LINE_REMAINDER = new RegExp(String.raw`^[A-Z\d .,/&()#-]{1,${MAX_REMAINDER_LENGTH}}$`);
const LINE_BREAK = /[\n\f]/;
const WEB_OR_EMAIL_ADDRESS = /(?<!\S)\S{0,80}(?:@|www\.|:\/\/)\S{1,200}/g;
const AMBIGUOUS_LABEL_SET = createTermSet(AMBIGUOUS_LABELS);

function isStreetLine(segment: AddressSegment): boolean {
  return segment.hasStreet || segment.hasAmbiguousStreet || segment.isNumberedName;
}

function isPostalLine(segment: AddressSegment): boolean {
  return (
    segment.hasPostalCode || (segment.hasPlainPostalCode && !segment.hasUnit && !segment.hasStreet)
  );
}

/** A house number or a building on its own, before the street: "27", "Orchard House", "Block C". */
function isBuilding({ tokens, hasAmbiguousStreet }: AddressSegment): boolean {
  const [{ kind, foldedText }] = tokens;
  if (tokens.length > 1) return hasAmbiguousStreet || kind === 'ambiguousUnitType';
  return kind === 'number' && foldedText.length <= MAX_HOUSE_NUMBER_LENGTH;
}

function findFirstIndex(analysis: AnalyzedText, block: AddressSegment[], anchorIndex: number) {
  const anchor = block[anchorIndex];
  let needsStreet = !anchor.hasStreet && !anchor.hasAmbiguousStreet;
  const minIndex = Math.max(0, anchorIndex - MAX_BRIDGED_SEGMENT_COUNT);
  let firstIndex = anchorIndex;
  for (let index = anchorIndex - 1; index >= minIndex && !block[index].isExcluded; index--) {
    const segment = block[index];
    const { link } = block[index + 1];
    if (link === 'blankLine') break;
    if (link === 'conjunction') return hasAddressLabel(analysis, segment) ? index : firstIndex;
    const isStreet = needsStreet && isStreetLine(segment);
    const isTown =
      needsStreet &&
      index === anchorIndex - 1 &&
      (anchor.hasPostalCode || (anchor.hasPlainPostalCode && link === 'comma'));
    if (isStreet || isTown || isBuilding(segment)) firstIndex = index;
    else if (!needsStreet) break;
    if (isStreet && segment.hasNumber) needsStreet = false;
  }
  return firstIndex;
}

function findLastIndex(
  analysis: AnalyzedText,
  block: AddressSegment[],
  anchorIndex: number,
): number {
  let lastIndex = anchorIndex;
  let plainCount = 0;
  let { hasStreet, hasPostalCode } = block[anchorIndex];
  for (let index = anchorIndex + 1; index < block.length; index++) {
    const segment = block[index];
    if (segment.isExcluded || plainCount > MAX_BRIDGED_SEGMENT_COUNT) break;
    if (segment.link === 'conjunction') return index === anchorIndex + 1 ? index : lastIndex;
    const isMissingStreet = !hasStreet && isStreetLine(segment);
    const isEvidence =
      segment.hasUnit || segment.hasStreet || isLocality(segment) || isMissingStreet;
    if (segment.isCountry || (isEvidence && !hasPostalCode)) {
      lastIndex = index;
      plainCount = 0;
      if (isMissingStreet && segment.hasNumber) hasStreet = true;
      if (isPostalLine(segment)) hasPostalCode = true;
      continue;
    }

    if (segment.link === 'blankLine') break;
    plainCount++;
    // The postal code ends an address, unless a region follows it on its line or on a card.
    const canContinue = !hasPostalCode || segment.link === 'comma' || analysis.isIdentityDocument;
    if (canContinue && plainCount <= MAX_PLAIN_SEGMENT_COUNT) lastIndex = index;
  }
  return lastIndex;
}

/** Skips the words before a house number or a leading street type: "Visit 12 High Street". */
function getStart(analysis: AnalyzedText, segment: AddressSegment): number {
  const prefixLength = getIntersectionPrefixLength(analysis, segment);
  if (prefixLength > 0) return segment.start - prefixLength;
  const { tokens } = segment;
  const index = tokens.findIndex(({ kind }) => !['name', 'minorWord', 'particle'].includes(kind));
  if (index === -1) return segment.start;
  const { kind, start } = tokens[index];
  const isHouseNumber =
    kind === 'number' &&
    segment.hasStreet &&
    index < tokens.length - 1 &&
    tokens[index + 1].kind !== 'trailingStreetType';
  return isHouseNumber || kind === 'leadingStreetType' || kind === 'unitType'
    ? start
    : segment.start;
}

/** A few capitals left over on an address's line are an unknown abbreviation: "V.LE". */
function extendToLineEdges(text: string, { start, end }: TextSpan): TextSpan {
  const before = text
    .slice(Math.max(0, start - MAX_REMAINDER_LENGTH - 1), start)
    .split(LINE_BREAK)
    .pop();
  const [after] = text.slice(end, end + MAX_REMAINDER_LENGTH + 1).split(LINE_BREAK);
  const getLength = (remainder = '') =>
    LINE_REMAINDER.test(remainder) && hasUpperCase(remainder) ? remainder.length : 0;
  return { start: start - getLength(before), end: end + getLength(after) };
}

function maskOtherContent({ text, foldedText, labels, dates, quantities }: AnalyzedText): string {
  return maskSpans(text, [
    ...labels.filter((label) => !AMBIGUOUS_LABEL_SET.has(getSpanText(foldedText, label))),
    ...dates,
    ...quantities,
    ...findPatternSpans(text, WEB_OR_EMAIL_ADDRESS),
  ]);
}

export function findAddresses(analysis: AnalyzedText): TextSpan[] {
  const text = maskOtherContent(analysis);
  const segments = groupSegments(text, tokenizeAddressText(text, analysis.foldedText)).map(
    (segment) => describeSegment(text, segment),
  );
  const spans: TextSpan[] = [];
  for (const block of splitWhere(segments, (_, next) => next.link === 'none')) {
    for (let index = 0; index < block.length; index++) {
      if (!isAnchor(analysis, block, index)) continue;
      const start = getStart(analysis, block[findFirstIndex(analysis, block, index)]);
      index = findLastIndex(analysis, block, index);
      spans.push(extendToLineEdges(text, { start, end: block[index].end }));
    }
  }
  return spans;
}
