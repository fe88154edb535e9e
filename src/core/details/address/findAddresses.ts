import { findPatternSpans, type TextSpan } from '../../text/spans';
import { splitWhere } from '../splitWhere';
import { maskSpans } from '../text/maskSpans';
import type { AnalyzedText } from '../types';
import { getIntersectionPrefixLength, hasAddressLabel, isAnchor, isLocality } from './anchors';
import { describeSegment, type AddressSegment } from './features';
import { groupSegments } from './segments';
import { tokenizeAddressText, URL_PATTERN } from './tokens';

// An address is found in three steps: the text is cut into segments of names and numbers, a
// segment with a street, a unit or a postal code anchors it, and it grows over linked segments.

/** Towns and regions are unknown names; this many may follow the last evidence. */
const MAX_PLAIN_SEGMENT_COUNT = 2;
/** This many may stand between two pieces of evidence. */
const MAX_BRIDGED_SEGMENT_COUNT = 3;

function isStreetLine(segment: AddressSegment): boolean {
  return segment.hasStreet || segment.hasAmbiguousStreet || segment.isNumberedName;
}

function hasOnlyNumbers({ tokens }: AddressSegment): boolean {
  return tokens.every(({ kind }) => kind === 'number' || kind === 'ambiguousUnitType');
}

function findFirstIndex(analysis: AnalyzedText, block: AddressSegment[], anchorIndex: number) {
  const anchor = block[anchorIndex];
  const needsStreet = !anchor.hasStreet && !anchor.hasAmbiguousStreet;
  const minIndex = Math.max(0, anchorIndex - MAX_BRIDGED_SEGMENT_COUNT);
  let firstIndex = anchorIndex;
  for (let index = anchorIndex - 1; index >= minIndex && !block[index].isExcluded; index--) {
    const segment = block[index];
    const { link } = block[index + 1];
    if (link === 'blankLine') break;
    if (link === 'conjunction') return hasAddressLabel(analysis, segment) ? index : firstIndex;
    if (hasOnlyNumbers(segment) || (needsStreet && isStreetLine(segment))) firstIndex = index;
    else if (!needsStreet) break;
    // The line or part before a postal code is its town.
    else if (anchor.hasPostalCode && index === anchorIndex - 1) firstIndex = index;
  }
  return firstIndex;
}

function findLastIndex(block: AddressSegment[], anchorIndex: number): number {
  const anchor = block[anchorIndex];
  let lastIndex = anchorIndex;
  let plainCount = 0;
  let isComplete = anchor.hasPostalCode;
  for (let index = anchorIndex + 1; index < block.length; index++) {
    const segment = block[index];
    if (segment.isExcluded || plainCount > MAX_BRIDGED_SEGMENT_COUNT) break;
    if (segment.link === 'conjunction') return index === anchorIndex + 1 ? index : lastIndex;
    if (segment.isCountry || (!isComplete && (segment.hasUnit || isLocality(segment)))) {
      lastIndex = index;
      plainCount = 0;
      isComplete ||= segment.hasNumber && !segment.hasUnit;
    } else if (segment.link === 'blankLine') {
      break;
    } else if (
      ++plainCount <= MAX_PLAIN_SEGMENT_COUNT &&
      (!isComplete || segment.link === 'comma')
    ) {
      lastIndex = index;
    }
  }
  return lastIndex;
}

/** Skips the words before a house number or a leading street type: "Visit 12 High Street". */
function getStart(analysis: AnalyzedText, segment: AddressSegment): number {
  const prefixLength = getIntersectionPrefixLength(analysis, segment);
  if (prefixLength > 0) return segment.start - prefixLength;
  const { tokens } = segment;
  const index = tokens.findIndex(({ kind }) => kind !== 'name' && kind !== 'particle');
  if (index === -1) return segment.start;
  const { kind, start } = tokens[index];
  const isHouseNumber =
    kind === 'number' && segment.hasStreet && tokens[index + 1]?.kind !== 'trailingStreetType';
  return isHouseNumber || kind === 'leadingStreetType' || kind === 'unitType'
    ? start
    : segment.start;
}

function groupBlocks(segments: readonly AddressSegment[]): AddressSegment[][] {
  return splitWhere(segments, (_, next) => next.link === 'none');
}

export function findAddresses(analysis: AnalyzedText): TextSpan[] {
  const text = maskSpans(analysis.valueText, findPatternSpans(analysis.text, URL_PATTERN));
  const segments = groupSegments(text, tokenizeAddressText(text, analysis.foldedText));
  const spans: TextSpan[] = [];
  for (const block of groupBlocks(segments.map((segment) => describeSegment(text, segment)))) {
    for (let index = 0; index < block.length; index++) {
      if (!isAnchor(analysis, block, index)) continue;
      const start = getStart(analysis, block[findFirstIndex(analysis, block, index)]);
      index = findLastIndex(block, index);
      spans.push({ start, end: block[index].end });
    }
  }
  return spans;
}
