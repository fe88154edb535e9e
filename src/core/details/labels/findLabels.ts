import { distance } from 'fastest-levenshtein';
import { CJK_CHARACTER, hasLowerCase, hasUpperCase, LETTERS } from '../../text/characters';
import { foldCharacters } from '../../text/foldCharacters';
import { getSpanText, removeOverlaps, trimSpan, type TextSpan } from '../../text/spans';
import { listTerms } from '../../text/vocabulary';
import { createCompactText, getCompactKey } from '../text/compactText';
import { LABEL_VOCABULARIES, type Label, type LabelKind } from './labelKinds';

// Approximate matching by the pigeonhole principle: a term with at most k edits contains one of
// k + 1 disjoint seeds unchanged, so only positions where a seed occurs are compared.

interface Term {
  kind: LabelKind;
  text: string;
  key: string;
  maxEdits: number;
}

interface Seed {
  term: Term;
  /** The seed's index in `term.key`. */
  offset: number;
}

interface Alignment extends TextSpan {
  editCount: number;
}

const SEED_LENGTH = 4;
const MIN_KEY_LENGTH = 2;
/** A key of at least each of these lengths tolerates one more edit. */
const EDIT_KEY_LENGTHS = [9, 11, 16];
/** A match scores its key's length, less this much for each edit. */
const EDIT_PENALTY = 2;
/** A lower score needs a word boundary at both ends, and this score at either end. */
const MIN_EMBEDDED_SCORE = 9;
const MIN_EMBEDDED_SCORE_AT_COLON = 7;
/** Shorter keys match letter for letter, apart from dots and slashes: "D.O.B.", but not "I'd". */
const MIN_INEXACT_KEY_LENGTH = 4;

const WINDOW_SHIFTS = [0, -1, 1];

// An inexact match must not take the first digits of its value, or a line break.
const VALUE_CHARACTER = /[\d\s]/;
// Two capitals before digits are a document's series, whatever they spell: "PH044712".
const SERIES_AND_NUMBER = /^[A-Z]{2}\d$/;
const LETTER = new RegExp(`[${LETTERS}]`);

function createTerm(kind: LabelKind, text: string): Term {
  const key = getCompactKey(foldCharacters(text));
  const maxEdits = EDIT_KEY_LENGTHS.filter((length) => key.length >= length).length;
  return { kind, text, key, maxEdits };
}

function buildSeedIndex(): Map<string, Seed[]> {
  const index = new Map<string, Seed[]>();
  for (const kind of Object.keys(LABEL_VOCABULARIES) as LabelKind[]) {
    for (const term of listTerms(LABEL_VOCABULARIES[kind]).map((text) => createTerm(kind, text))) {
      for (let offset = 0; offset <= term.maxEdits * SEED_LENGTH; offset += SEED_LENGTH) {
        const seedOffset = Math.max(0, Math.min(offset, term.key.length - SEED_LENGTH));
        const seedText = term.key.slice(seedOffset, seedOffset + SEED_LENGTH);
        index.set(seedText, [...(index.get(seedText) ?? []), { term, offset: seedOffset }]);
      }
    }
  }
  return index;
}

// Built on first use, to keep it out of the app's launch.
let seedIndex: Map<string, Seed[]> | undefined;

/** The range of `characters` near `start` that is closest to `term`, if it is close enough. */
function alignTerm(characters: string, start: number, term: Term): Alignment | undefined {
  const { key, maxEdits } = term;
  const end = start + key.length;
  if (start >= 0 && characters.startsWith(key, start)) return { start, end, editCount: 0 };
  // In an unshifted window, an insertion or a deletion costs two edits.
  if (maxEdits === 0 || distance(key, characters.substring(start, end)) > 2 * maxEdits) return;

  let best: Alignment | undefined;
  for (const startShift of WINDOW_SHIFTS) {
    for (const endShift of WINDOW_SHIFTS) {
      const window = {
        start: Math.max(0, start + startShift),
        end: Math.min(characters.length, end + endShift),
      };
      const editCount = distance(key, getSpanText(characters, window));
      if (editCount < (best?.editCount ?? maxEdits + 1)) best = { ...window, editCount };
    }
  }
  return best;
}

function isWordBoundary(text: string, position: number): boolean {
  const before = text.charAt(position - 1);
  const after = text.charAt(position);
  if (!LETTER.test(before) || !LETTER.test(after)) return true;
  return hasLowerCase(before) && hasUpperCase(after);
}

function foldAbbreviation(text: string): string {
  return foldCharacters(text).replace(/[./]/g, '').replace('0', 'o');
}

function isValidMatch(text: string, span: TextSpan, term: Term, score: number): boolean {
  if (CJK_CHARACTER.test(term.key)) return true;
  const matchedText = getSpanText(text, span);
  if (hasUpperCase(term.text) && hasLowerCase(matchedText)) return false;
  if (/\d\d|[\n\f]/.test(matchedText)) return false;
  if (term.key.length < MIN_INEXACT_KEY_LENGTH) {
    if (SERIES_AND_NUMBER.test(text.slice(span.start, span.end + 1))) return false;
    if (foldAbbreviation(matchedText) !== foldAbbreviation(term.text)) return false;
  } else if (matchedText.length < MIN_INEXACT_KEY_LENGTH) {
    return false;
  }

  const boundaries = [span.start, span.end].filter((position) => isWordBoundary(text, position));
  const minScore = text[span.end] === ':' ? MIN_EMBEDDED_SCORE_AT_COLON : MIN_EMBEDDED_SCORE;
  return boundaries.length >= (score >= minScore ? 1 : 2);
}

/** Finds the vocabulary's terms, also when misread or joined. Sorted and disjoint. */
export function findLabels(text: string, foldedText: string): Label[] {
  seedIndex ??= buildSeedIndex();
  const { characters, getSourceSpan } = createCompactText(foldedText);
  const matches: (Label & { score: number })[] = [];
  for (let position = 0; position < characters.length; position++) {
    for (let length = MIN_KEY_LENGTH; length <= SEED_LENGTH; length++) {
      const seeds = seedIndex.get(characters.slice(position, position + length));
      if (!seeds) continue;
      for (const { term, offset } of seeds) {
        const alignment = alignTerm(characters, position - offset, term);
        if (!alignment) continue;
        const span = trimSpan(text, getSourceSpan(alignment.start, alignment.end), VALUE_CHARACTER);
        const score = term.key.length - EDIT_PENALTY * alignment.editCount;
        if (isValidMatch(text, span, term, score))
          matches.push({ ...span, kind: term.kind, score });
      }
    }
  }
  return removeOverlaps(matches.sort((a, b) => b.score - a.score));
}
