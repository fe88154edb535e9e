import { getSpanText } from '../../text/spans';
import { createTermPattern } from '../../text/vocabulary';
import { getLineContext, isRunningText } from '../text/lineContext';
import type { AnalyzedText } from '../types';
import { ADDRESSEE_PREFIXES, PLACE_PREPOSITIONS } from '../vocabulary/commonWords';
import { isLocality, isNumberedNoun, isProperName, type AddressSegment } from './features';
import { isAmbiguousStreetType, type Token } from './tokens';

/** The segment at `index` of `block`, which is a run of linked segments. */
interface Candidate {
  analysis: AnalyzedText;
  block: readonly AddressSegment[];
  index: number;
  segment: AddressSegment;
  text: string;
  /** Folded. */
  textBefore: string;
  following: AddressSegment[];
}

type AnchorRule = (candidate: Candidate) => boolean;

const CONTEXT_LENGTH = 30;
const FOLLOWING_SEGMENT_COUNT = 3;
const MIN_NAME_COUNT = 2;

const PLACE_PREPOSITION = new RegExp(
  String.raw`\b(?:${createTermPattern(PLACE_PREPOSITIONS)}|of) $`,
);
const STREET_PREPOSITION = new RegExp(String.raw`\b${createTermPattern(PLACE_PREPOSITIONS)} $`);
// On a statement, a name and a number are a shop and its branch.
const PAYEE_PREFIX = /\b(?:payment|transfer|debit|credit|purchase|refund) (?:to|from|at) $/;
const LOWER_CASE_WORD_END = /\b[a-z]{2,20}[,:]? \(?$/;
const INTERSECTION = /\b(?:the )?(?:corner|intersection|junction) of $/;
const ADDRESSEE_PREFIX = new RegExp(
  String.raw`(?:^|[\n\f])${createTermPattern(ADDRESSEE_PREFIXES)}[.:]?\s{1,2}$`,
);
const POSTAL_CODE_AND_TOWN =
  /^(?:\d{5}|[A-Z]{1,2}-\d{4,5}|\d\d-\d{3}|\d{4,5}-\d{3}) ?\D{3,30}(?:(?<=CEDEX ?)\d\d?)?$/i;
const SHORT_POSTAL_CODE_AND_TOWN = /^(?:\d{4}|\d{3} \d\d) ?\D{3,30}$/;
const REGION_AND_POSTAL_CODE = /^\D{0,30}\d{5,6}(?:-\d{4})?$/;
const NAME_AND_NUMBER = /^\D{4,40}\d{1,4}[a-zA-Z]?(?:[/-]\d{1,3}){0,2}$/;
const NUMBERS_AROUND_NAME = /^(?!(?:19|20)\d\d )\d{2,5} \D{3,40} (?!(?:19|20)\d\d)\d{1,4}$/;
const YEAR = /^(?:19|20)\d\d$/;

function getTextBefore({ foldedText }: AnalyzedText, { start }: AddressSegment): string {
  return foldedText.slice(Math.max(0, start - CONTEXT_LENGTH), start);
}

/** The length of a phrase such as "the corner of" that ends where `segment` starts, or 0. */
export function getIntersectionPrefixLength(analysis: AnalyzedText, segment: AddressSegment) {
  return INTERSECTION.exec(getTextBefore(analysis, segment))?.[0].length ?? 0;
}

function hasAddressLabel(analysis: AnalyzedText, segment: AddressSegment): boolean {
  const labelKinds = analysis.findNumberLabels(segment);
  return labelKinds.includes('address') || labelKinds.includes('addressContext');
}

/** True when the words before `segment` say that a place follows. */
export function isIntroduced(analysis: AnalyzedText, segment: AddressSegment): boolean {
  return (
    hasAddressLabel(analysis, segment) || STREET_PREPOSITION.test(getTextBefore(analysis, segment))
  );
}

function hasOnlyNumbers(segment: AddressSegment | undefined): boolean {
  return segment?.tokens.every(({ kind }) => kind === 'number') ?? false;
}

/** "12 Mill Hill" and "Via Roma 5" are streets, where "2 Hard Drive 500GB" is not. */
function hasStreetWordOrder({ segment: { tokens, hasAmbiguousStreet } }: Candidate): boolean {
  const firstWord = tokens.find(({ kind }) => kind !== 'number' && kind !== 'particle');
  const lastToken = tokens[tokens.length - 1];
  if (!hasAmbiguousStreet || !firstWord) return false;
  const isTypeFirst =
    isAmbiguousStreetType(firstWord) && (firstWord.isLowerCase || lastToken.kind === 'number');
  return isTypeFirst || (tokens[0].kind === 'number' && isAmbiguousStreetType(lastToken));
}

/** "at Kalda 18". A bare "of" counts only before a segment that looks more like a street. */
function followsPreposition({ segment, textBefore, following }: Candidate): boolean {
  const numbers = segment.tokens.filter(({ kind }) => kind === 'number');
  if (numbers.every(({ foldedText }) => YEAR.test(foldedText))) return false;
  if (PAYEE_PREFIX.test(textBefore)) return false;
  const isSpecific = numbers.length > 1 || segment.hasAmbiguousStreet || following.some(isLocality);
  return (isSpecific ? PLACE_PREPOSITION : STREET_PREPOSITION).test(textBefore);
}

/** Inside a sentence, several proper names around a number: "next door, 14 Heol Isaf". */
function isNamedInSentence({ analysis, segment, textBefore, following }: Candidate): boolean {
  const { tokens } = segment;
  const { before, after } = getLineContext(analysis.text, segment, CONTEXT_LENGTH);
  const hasOuterNumber = [tokens[0], tokens[tokens.length - 1]].some(
    ({ kind }) => kind === 'number',
  );
  const town = following[0]?.link === 'comma' ? following[0].tokens : [];
  const countNames = (group: Token[]) =>
    group.filter((token) => isProperName(token) && !token.isLowerCase).length;
  return (
    hasOuterNumber &&
    (LOWER_CASE_WORD_END.test(before) || isRunningText(after)) &&
    !PAYEE_PREFIX.test(textBefore) &&
    countNames(tokens) > 0 &&
    countNames([...tokens, ...town]) >= MIN_NAME_COUNT &&
    !tokens.some((token) => isNumberedNoun(token) || YEAR.test(token.foldedText))
  );
}

const GENERAL_RULES: AnchorRule[] = [
  // "Flat 3", "SL7 3RS"
  ({ segment }) => segment.hasUnit || segment.hasPostalCode,
  // "the corner of Elm and Fifth"
  ({ following, textBefore }) =>
    following[0]?.link === 'conjunction' && INTERSECTION.test(textBefore),
  // The end of "88 Fox Run, Chapel Hill, North Carolina 27514"
  ({ block, index, segment, text }) =>
    index >= 2 &&
    !block[index - 1].hasNumber &&
    [segment.link, block[index - 1].link].includes('comma') &&
    REGION_AND_POSTAL_CODE.test(text),
  // Two or more lines under "Ms Imogen Hale" or "Bill to: Imogen Hale"
  ({ analysis, block, index, segment, following }) =>
    index === 1 &&
    segment.link === 'line' &&
    following.some(({ link }) => link === 'line') &&
    ADDRESSEE_PREFIX.test(getTextBefore(analysis, block[0])),
  // "Address: Rose Cottage"
  ({ analysis, segment, textBefore }) =>
    textBefore.trimEnd().endsWith(':') &&
    !segment.isExcluded &&
    analysis.findNumberLabels(segment).includes('address'),
];

const STREET_RULES: AnchorRule[] = [
  // "12 High Street", or any street on an identity document
  ({ analysis, segment }) => segment.hasNumber || analysis.isIdentityDocument,
  // "Calle Mayor, 15"
  ({ block, index }) => hasOnlyNumbers(block[index - 1]) || hasOnlyNumbers(block[index + 1]),
  // "High Street, Leeds, LS1 4AB"
  ({ following }) => following.some(isLocality),
  // "in Baker Street"
  ({ textBefore }) => PLACE_PREPOSITION.test(textBefore),
  ({ analysis, segment }) => hasAddressLabel(analysis, segment),
];

const NUMBERED_NAME_RULES: AnchorRule[] = [
  hasStreetWordOrder,
  followsPreposition,
  isNamedInSentence,
  // "Kalda 18, Tartu, Estonia"
  ({ following }) => following.some(({ isCountry }) => isCountry),
  // "75011 Paris", "00-950 Warszawa"
  ({ text }) => POSTAL_CODE_AND_TOWN.test(text),
  // "Im Feld 4, 8400 Winterthur": alone, four digits could be a year
  ({ analysis, text, following }) =>
    following.length > 0 &&
    NAME_AND_NUMBER.test(text) &&
    SHORT_POSTAL_CODE_AND_TOWN.test(getSpanText(analysis.text, following[0])),
  // "50103 Kalda 18"
  ({ analysis, segment, text }) =>
    NUMBERS_AROUND_NAME.test(text) && !analysis.findNumberLabels(segment).includes('reference'),
  ({ analysis, segment }) => hasAddressLabel(analysis, segment),
];

/** True when the segment at `index` is evidence enough that `block` holds an address. */
export function isAnchor(analysis: AnalyzedText, block: AddressSegment[], index: number): boolean {
  const segment = block[index];
  const candidate: Candidate = {
    analysis,
    block,
    index,
    segment,
    text: getSpanText(analysis.text, segment),
    textBefore: getTextBefore(analysis, segment),
    following: block.slice(index + 1, index + 1 + FOLLOWING_SEGMENT_COUNT),
  };
  const matchesAny = (rules: AnchorRule[]) => rules.some((rule) => rule(candidate));
  return (
    matchesAny(GENERAL_RULES) ||
    (segment.hasStreet && matchesAny(STREET_RULES)) ||
    (segment.isNumberedName && !segment.isExcluded && matchesAny(NUMBERED_NAME_RULES))
  );
}
