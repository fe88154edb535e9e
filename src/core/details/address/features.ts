import { states } from 'mrz';
import { getMonthsByName } from '../../dates/monthNames';
import { countDigits, hasDigit } from '../../text/characters';
import { foldCharacters } from '../../text/foldCharacters';
import { createTermPattern, createTermSet } from '../../text/vocabulary';
import { NUMBERED_NOUNS } from '../vocabulary/commonWords';
import { COUNTRY_NAMES, POSTAL_CODE_FORMATS } from '../vocabulary/regions';
import { NUMBERED_STREET_SUFFIXES } from '../vocabulary/streets';
import type { Segment } from './segments';
import { isAmbiguousStreetType, isUnitType, type Token } from './tokens';

/** What a segment contributes to an address. */
export interface AddressSegment extends Segment {
  hasNumber: boolean;
  /** A street type with a name. */
  hasStreet: boolean;
  /** Its type is also an ordinary word: "Mill Hill", "Via Roma". */
  hasAmbiguousStreet: boolean;
  /** An apartment or post box with its number. */
  hasUnit: boolean;
  /** In a format that nothing else has. */
  hasPostalCode: boolean;
  /** Three to six digits beside a name, or alone: a postal code only near other evidence. */
  hasPlainPostalCode: boolean;
  /** Alone or after a region: "Karnataka India". */
  isCountry: boolean;
  /** A name with a number before or after it, as a street without a known type has. */
  isNumberedName: boolean;
  /** Too long for a line of an address, or a phone number. */
  isExcluded: boolean;
}

const COUNTRIES = new Set([
  ...createTermSet(COUNTRY_NAMES),
  ...Object.values(states).map((name) => foldCharacters(name).split(/ \(|,/)[0]),
]);
const NUMBERED_NOUN_SET = createTermSet(NUMBERED_NOUNS);

const POSTAL_CODE = new RegExp(
  String.raw`(?:^| )(?:${Object.values(POSTAL_CODE_FORMATS).join('|')})(?: |$)`,
);
const MILITARY_POSTAL_CODE = /\b[adf]po a[aep] \d{5}/;
const PLAIN_POSTAL_CODE =
  /^(?:[a-z]{1,2}-?)?(?:\d{3,6}|\d{2,5}-\d{3,4})$|^[a-z]{1,2}\d[a-z\d]?\d[a-z]{2}$/;
// Hungarian shortens "utca" to "u.".
const NUMBERED_STREET = new RegExp(
  String.raw`(?:${createTermPattern(NUMBERED_STREET_SUFFIXES)}| u)(?<!^gate) (?!19\d\d|20\d\d)\d{1,4}[a-z]?$`,
);
// "300 W 23rd"
const GRID_STREET = /\d (?:[nsew]|[ns][ew]|north|south|east|west) \d{1,3}(?:st|nd|rd|th)\b/;
// "18" and "CH-8400", but not the "S21" of a product.
const HOUSE_NUMBER_OR_POSTAL_CODE = /(?:^| )(?:\d|[a-z]{1,2}-?\d{4})/;
const POST_BOX =
  /\b(?:p ?[o0]|post|post office|gpo) box \d|\b(?:unit|cmr|rr|hc) \d{1,5} box \d|^box \d{3}|\b(?:private|locked) bag x?\d/;

const MAX_WORD_COUNT = 7;
const MIN_PHONE_DIGIT_COUNT = 7;
const MIN_NAME_LENGTH = 3;
const MAX_HOUSE_NUMBER_LENGTH = 5;

export function isProperName({ kind, foldedText }: Token): boolean {
  return kind === 'name' && foldedText.length >= MIN_NAME_LENGTH;
}

export function isNumberedNoun({ foldedText }: Token): boolean {
  return NUMBERED_NOUN_SET.has(foldedText) || getMonthsByName(foldedText).length > 0;
}

/** "Flat 3", "Flat C". */
function isUnitNumber(token: Token | undefined): boolean {
  return token?.kind === 'number' || (token?.foldedText.length === 1 && !token.isLowerCase);
}

function hasStreet(tokens: readonly Token[]): boolean {
  const hasNumber = tokens.some(({ kind }) => kind === 'number');
  return tokens.some(
    ({ kind }, index) =>
      kind === 'compoundStreet' ||
      (kind === 'leadingStreetType' && tokens.length > 1) ||
      (kind === 'trailingStreetType' && (index > 0 || hasNumber)),
  );
}

export function describeSegment(text: string, segment: Segment): AddressSegment {
  const { tokens } = segment;
  const joinFolded = (group: Token[]) => group.map(({ foldedText }) => foldedText).join(' ');
  const foldedText = joinFolded(tokens);
  const printedText = tokens.map(({ start, end }) => text.slice(start, end)).join(' ');
  const words = tokens.filter(({ kind }) => kind !== 'number');
  const outerTokens = [tokens[0], tokens[tokens.length - 1]];
  const isPhoneNumber =
    words.length === 0 && tokens.length > 1 && countDigits(foldedText) >= MIN_PHONE_DIGIT_COUNT;

  return {
    ...segment,
    hasNumber: hasDigit(foldedText),
    hasStreet:
      hasStreet(tokens) || NUMBERED_STREET.test(foldedText) || GRID_STREET.test(foldedText),
    hasAmbiguousStreet: tokens.some(isAmbiguousStreetType) && words.length > 1,
    hasUnit:
      POST_BOX.test(foldedText) ||
      tokens.some(({ kind }, index) => kind === 'unitType' && isUnitNumber(tokens[index + 1])),
    hasPostalCode: POSTAL_CODE.test(printedText) || MILITARY_POSTAL_CODE.test(foldedText),
    hasPlainPostalCode: outerTokens.some((token) => PLAIN_POSTAL_CODE.test(token.foldedText)),
    isCountry: [words, words.slice(1)].some((name) => COUNTRIES.has(joinFolded(name))),
    isNumberedName:
      HOUSE_NUMBER_OR_POSTAL_CODE.test(foldedText) &&
      words.some((word) => isProperName(word) && !isNumberedNoun(word)),
    isExcluded: words.length > MAX_WORD_COUNT || isPhoneNumber,
  };
}

/** A house number or a building on its own, before the street: "27", "Orchard House", "Block C". */
export function isBuilding({ tokens, hasAmbiguousStreet }: AddressSegment): boolean {
  const [{ kind, foldedText }] = tokens;
  if (tokens.length > 1) return hasAmbiguousStreet || tokens.some(isUnitType);
  return kind === 'number' && foldedText.length <= MAX_HOUSE_NUMBER_LENGTH;
}

export function isLocality(segment: AddressSegment): boolean {
  return segment.hasPostalCode || segment.hasPlainPostalCode || segment.isCountry;
}
