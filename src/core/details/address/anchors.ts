import { getSpanText } from '../../text/spans';
import { createTermPattern } from '../../text/vocabulary';
import type { AnalyzedText } from '../types';
import { ADDRESSEE_PREFIXES } from '../vocabulary/commonWords';
import type { AddressSegment } from './features';
import { isAmbiguousStreetType } from './tokens';

const LOOKBEHIND_LENGTH = 30;
const PLACE_PREPOSITION = /\b(?:at|on|onto|to|in|from|of|near|along|opposite|behind) $/;
const STREET_PREPOSITION = /\b(?:at|on|onto|near|opposite) $/;
const INTERSECTION = /\b(?:the )?(?:corner|intersection|junction) of $/;
// "75011 Paris", "CH-8001 Zürich", "00-950 Warszawa", "1200-195 Lisboa".
const POSTAL_CODE_AND_TOWN =
  /^(?:\d{5}|[A-Z]{1,2}-\d{4,5}|\d\d-\d{3}|\d{4}-\d{3}) ?\D{3,30}(?:(?<=CEDEX ?)\d\d?)?$/i;
// Four digits could be a year, so they count only under a street: "Im Feld 4", "8400 Winterthur".
const SHORT_POSTAL_CODE_AND_TOWN = /^(?:\d{4}|\d{3} \d\d) ?\D{3,30}$/;
const STREET_AND_NUMBER = /^\D{4,40}\d{1,4}[a-zA-Z]?(?:[/-]\d{1,3}){0,2}$/;
const REGION_AND_POSTAL_CODE = /^\D{0,30}\d{5,6}(?:-\d{4})?$/;
const ADDRESSEE_PREFIX = new RegExp(
  String.raw`(?:^|[\n\f])${createTermPattern(ADDRESSEE_PREFIXES)}[.:]?\s{1,2}$`,
);
const MIN_ADDRESS_LINE_COUNT = 2;
const MAX_ADDRESSEE_SEGMENT_COUNT = 5;
const YEAR = /^(?:19|20)\d\d$/;

function getTextBefore({ foldedText }: AnalyzedText, { start }: AddressSegment): string {
  return foldedText.slice(Math.max(0, start - LOOKBEHIND_LENGTH), start);
}

/** The length of a phrase such as "the corner of" that ends where `segment` starts, or 0. */
export function getIntersectionPrefixLength(analysis: AnalyzedText, segment: AddressSegment) {
  return INTERSECTION.exec(getTextBefore(analysis, segment))?.[0].length ?? 0;
}

export function hasAddressLabel(analysis: AnalyzedText, segment: AddressSegment): boolean {
  const labelKinds = analysis.findNumberLabels(segment);
  return labelKinds.includes('address') || labelKinds.includes('addressContext');
}

export function isLocality(segment: AddressSegment): boolean {
  return segment.hasPostalCode || segment.hasPlainPostalCode || segment.isCountry;
}

function isStreetAnchor(analysis: AnalyzedText, block: AddressSegment[], index: number): boolean {
  const segment = block[index];
  if (segment.hasNumber || analysis.isIdentityDocument) return true;
  const [next, afterNext] = block.slice(index + 1, index + 3);
  return (
    [block[index - 1], next].some((other) =>
      other?.tokens.every(({ kind }) => kind === 'number'),
    ) ||
    [next, afterNext].some((other) => other && isLocality(other)) ||
    PLACE_PREPOSITION.test(getTextBefore(analysis, segment)) ||
    hasAddressLabel(analysis, segment)
  );
}

/** "12 Mill Hill" and "Via Roma 5" are streets, where "2 Hard Drive 500GB" is not. */
function hasStreetWordOrder({ tokens }: AddressSegment): boolean {
  const firstWord = tokens.find(({ kind }) => kind !== 'number' && kind !== 'particle');
  const lastToken = tokens[tokens.length - 1];
  if (firstWord && isAmbiguousStreetType(firstWord) && firstWord.isLowerCase) return true;
  if (lastToken.kind === 'number')
    return firstWord !== undefined && isAmbiguousStreetType(firstWord);
  return tokens[0].kind === 'number' && isAmbiguousStreetType(lastToken);
}

function isNumberedNameAnchor(analysis: AnalyzedText, block: AddressSegment[], index: number) {
  const segment = block[index];
  if (segment.hasAmbiguousStreet && hasStreetWordOrder(segment)) return true;
  if (hasAddressLabel(analysis, segment)) return true;
  const following = block.slice(index + 1, index + 4);
  if (following.some(({ isCountry }) => isCountry)) return true;
  const [text, nextText = ''] = [segment, ...following].map((part) =>
    getSpanText(analysis.text, part),
  );
  if (POSTAL_CODE_AND_TOWN.test(text)) return true;
  if (STREET_AND_NUMBER.test(text) && SHORT_POSTAL_CODE_AND_TOWN.test(nextText)) return true;

  const numbers = segment.tokens.filter(({ kind }) => kind === 'number');
  if (numbers.every(({ foldedText }) => YEAR.test(foldedText))) return false;
  const isSpecific = numbers.length > 1 || segment.hasAmbiguousStreet || following.some(isLocality);
  const preposition = isSpecific ? PLACE_PREPOSITION : STREET_PREPOSITION;
  return preposition.test(getTextBefore(analysis, segment));
}

/** "Chapel Hill, North Carolina 27514", "Redmond WA, 98052", "Pune - 411001". */
function endsTownLine({ text }: AnalyzedText, block: AddressSegment[], index: number): boolean {
  const segment = block[index];
  if (index < 2 || block[index - 1].hasNumber) return false;
  if (segment.link !== 'comma' && block[index - 1].link !== 'comma') return false;
  return REGION_AND_POSTAL_CODE.test(getSpanText(text, segment));
}

/** The lines under "Ms Imogen Hale" or "Bill to: Imogen Hale" are an address, known words or not. */
function isUnderAddressee(analysis: AnalyzedText, block: AddressSegment[], index: number): boolean {
  const lineCount = block
    .slice(1, MAX_ADDRESSEE_SEGMENT_COUNT)
    .filter(({ link }) => link === 'line').length;
  return (
    index === 1 &&
    block[index].link === 'line' &&
    lineCount >= MIN_ADDRESS_LINE_COUNT &&
    ADDRESSEE_PREFIX.test(getTextBefore(analysis, block[0]))
  );
}

/** True when the segment at `index` shows that `block`, a run of linked segments, has an address. */
export function isAnchor(analysis: AnalyzedText, block: AddressSegment[], index: number): boolean {
  const segment = block[index];
  if (segment.hasUnit || segment.hasPostalCode) return true;
  if (block[index + 1]?.link === 'conjunction' && getIntersectionPrefixLength(analysis, segment)) {
    return true;
  }
  if (endsTownLine(analysis, block, index) || isUnderAddressee(analysis, block, index)) return true;
  if (segment.hasStreet) return isStreetAnchor(analysis, block, index);
  if (segment.isExcluded) return false;
  if (segment.isNumberedName) return isNumberedNameAnchor(analysis, block, index);
  // A form's field holds an address even if it has no number: "Address: Rose Cottage, Elm".
  const isFieldValue = getTextBefore(analysis, segment).trimEnd().endsWith(':');
  return isFieldValue && analysis.findNumberLabels(segment).includes('address');
}
