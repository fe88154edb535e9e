import { hasUpperCase } from '../../text/characters';
import type { TextSpan } from '../../text/spans';
import { splitWhere } from '../splitWhere';
import { getLineContext } from '../text/lineContext';
import type { AnalyzedText } from '../types';
import { getIntersectionPrefixLength, isAnchor, isIntroduced } from './anchors';
import { isBuilding, isLocality, type AddressSegment } from './features';

// An address is found in three steps: the text is cut into segments of names and numbers, a
// segment with a street, a unit or a postal code anchors it, and it grows over linked segments.

/** Towns and regions are unknown names; this many lines of them may follow the last evidence. */
const MAX_PLAIN_SEGMENT_COUNT = 2;
/** This many may stand between two pieces of evidence. */
const MAX_BRIDGED_SEGMENT_COUNT = 3;

const MAX_REMAINDER_LENGTH = 10;
const LINE_REMAINDER = new RegExp(String.raw`^[A-Z\d .,/&()#-]{1,${MAX_REMAINDER_LENGTH}}$`);

function canBeStreet(segment: AddressSegment): boolean {
  return segment.hasStreet || segment.hasAmbiguousStreet || segment.isNumberedName;
}

function isPostalSegment(segment: AddressSegment): boolean {
  return (
    segment.hasPostalCode || (segment.hasPlainPostalCode && !segment.hasUnit && !segment.hasStreet)
  );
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
    if (link === 'conjunction') return isIntroduced(analysis, segment) ? index : firstIndex;
    const isStreet = needsStreet && canBeStreet(segment);
    const isTown =
      needsStreet &&
      index === firstIndex - 1 &&
      (link === 'comma' ? isPostalSegment(anchor) : block[firstIndex].hasPostalCode);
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
    if (segment.link === 'conjunction') {
      const isCrossStreet =
        index === anchorIndex + 1 &&
        (!segment.tokens[0].isLowerCase ||
          getIntersectionPrefixLength(analysis, block[anchorIndex]) > 0);
      return isCrossStreet ? index : lastIndex;
    }
    const isMissingStreet = !hasStreet && canBeStreet(segment);
    const isEvidence =
      segment.hasUnit || segment.hasStreet || isLocality(segment) || isMissingStreet;
    if (segment.isCountry || (isEvidence && !hasPostalCode)) {
      lastIndex = index;
      plainCount = 0;
      if (isMissingStreet && segment.hasNumber) hasStreet = true;
      if (isPostalSegment(segment)) hasPostalCode = true;
      continue;
    }

    if (segment.link === 'blankLine') break;
    plainCount++;
    // The postal code ends an address, unless a region follows it on its line or on a card.
    const canContinue = !hasPostalCode || segment.link === 'comma' || analysis.isIdentityDocument;
    if (canContinue && (plainCount <= MAX_PLAIN_SEGMENT_COUNT || segment.link === 'comma'))
      lastIndex = index;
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
function extendToLineEdges(text: string, span: TextSpan): TextSpan {
  const { before, after } = getLineContext(text, span, MAX_REMAINDER_LENGTH + 1);
  const getLength = (remainder: string) =>
    LINE_REMAINDER.test(remainder) && hasUpperCase(remainder) ? remainder.length : 0;
  return { start: span.start - getLength(before), end: span.end + getLength(after) };
}

/** `text` must have its other content masked. */
export function findAnchoredAddresses(
  text: string,
  analysis: AnalyzedText,
  segments: readonly AddressSegment[],
): TextSpan[] {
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
