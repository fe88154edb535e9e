import type { TextSpan } from '../../text/spans';
import { splitWhere } from '../splitWhere';
import { isSoftLineBreak } from '../text/lineContext';
import { isAmbiguousStreetType, type Token, type TokenKind } from './tokens';

/** How a segment follows the one before it. After `none`, it cannot continue the same address. */
type SegmentLink = 'comma' | 'line' | 'blankLine' | 'conjunction' | 'none';

/** Names and numbers in a row: a possible line of an address, or its part between commas. */
export interface Segment extends TextSpan {
  tokens: Token[];
  link: SegmentLink;
}

const WORD_GAP = /^(?:[ \t]{0,3}|\.| ?[(#] ?|\) ?)$/;
const ABBREVIATION_GAP = /^[.:] {0,2}#?$/;
const MAX_ABBREVIATION_LENGTH = 4;
const MAX_INITIAL_LENGTH = 2;
const MAX_STREET_NAME_WORDS = 3;

// A quoted or bulleted line begins with signs.
const LINE_START = String.raw`[^\w\n\f\0\u00c0-\u1fff]{0,12}`;
// Recognition reads a speck as a few lower-case letters.
const STRAY_MARK = '[a-z]{0,3}';
const LINK_PATTERNS: [SegmentLink, RegExp][] = [
  ['comma', /^[.)]? {0,2}[,·•|/-] {0,2}#?$/],
  ['line', new RegExp(String.raw`^[.,) \r]{0,3}\n${LINE_START}$`)],
  ['blankLine', new RegExp(String.raw`^[.,) \r]{0,3}\n${LINE_START}${STRAY_MARK}\n${LINE_START}$`)],
  ['conjunction', /^\.? (?:and|&) $/],
];

const SEPARATING_KINDS: readonly TokenKind[] = ['stopWord', 'lowerCaseWord'];

/** A dot after a short word is taken for an abbreviation, and not for the end of a sentence. */
function isAdjacent(text: string, previous: Token, next: Token): boolean {
  const gap = text.slice(previous.end, next.start);
  if (WORD_GAP.test(gap)) return true;
  if (gap === '\n') return isSoftLineBreak(text, previous.end);
  if (!ABBREVIATION_GAP.test(gap)) return false;
  if (previous.kind === 'number')
    return next.kind === 'unitType' || next.kind.endsWith('StreetType');
  if (previous.kind === 'compoundStreet') return next.kind === 'number';
  const maxLength = previous.kind === 'name' ? MAX_INITIAL_LENGTH : MAX_ABBREVIATION_LENGTH;
  return previous.foldedText.length <= maxLength;
}

/** True inside a street written in lower case: "12 high street", "rue des lilas". */
function isInLowerCaseStreet(phrase: readonly Token[], index: number): boolean {
  const before = phrase.slice(Math.max(0, index - MAX_STREET_NAME_WORDS), index);
  const after = phrase.slice(index + 1, index + MAX_STREET_NAME_WORDS);
  if (phrase[index - 1]?.kind === 'leadingStreetType') return true;
  if (before.some(({ kind, isLowerCase }) => kind === 'leadingStreetType' && isLowerCase)) {
    return true;
  }
  return (
    before.some(({ kind }) => kind === 'number') &&
    after.some(({ kind, isLowerCase }) => kind === 'trailingStreetType' && isLowerCase)
  );
}

/** True for a street or unit type that the vocabulary lacks: "Mere põik 8, krt 12". */
function isNumberedWord(phrase: readonly Token[], index: number): boolean {
  // In "Hana bought 12 Mere" the number belongs to the name after it.
  const isNumbered = phrase[index + 1]?.kind === 'number' && phrase[index + 2]?.kind !== 'name';
  return isNumbered && (phrase[index - 1]?.kind === 'name' || phrase.length === 2);
}

/** "14 place du Marché", "via Roma 5". */
function isLowerCaseStreetType(phrase: readonly Token[], index: number): boolean {
  const nextKind = phrase[index + 1]?.kind;
  return isAmbiguousStreetType(phrase[index]) && (nextKind === 'name' || nextKind === 'particle');
}

function markLowerCaseNames(phrase: readonly Token[]): Token[] {
  return phrase.map((token, index) => {
    if (token.kind !== 'lowerCaseWord') return token;
    const isName =
      isLowerCaseStreetType(phrase, index) ||
      isInLowerCaseStreet(phrase, index) ||
      isNumberedWord(phrase, index);
    return isName ? { ...token, kind: 'name' } : token;
  });
}

function trimParticles(tokens: readonly Token[]): Token[] {
  const isKept = tokens.map(({ kind }) => kind !== 'particle' && !SEPARATING_KINDS.includes(kind));
  return tokens.slice(isKept.indexOf(true), isKept.lastIndexOf(true) + 1);
}

function getLink(gap: string): SegmentLink {
  return LINK_PATTERNS.find(([, pattern]) => pattern.test(gap))?.[0] ?? 'none';
}

export function groupSegments(text: string, tokens: readonly Token[]): Segment[] {
  const phrases = splitWhere(
    tokens,
    (previous, next) =>
      previous.kind === 'stopWord' || next.kind === 'stopWord' || !isAdjacent(text, previous, next),
  );
  const groups = phrases
    .map(markLowerCaseNames)
    .flatMap((phrase) => splitWhere(phrase, ({ kind }) => kind === 'lowerCaseWord'))
    .map(trimParticles)
    .filter((group) => group.length > 0);

  let previousEnd = 0;
  return groups.map((group, index) => {
    const { start } = group[0];
    const link = index === 0 ? 'none' : getLink(text.slice(previousEnd, start));
    previousEnd = group[group.length - 1].end;
    return { tokens: group, link, start, end: previousEnd };
  });
}
