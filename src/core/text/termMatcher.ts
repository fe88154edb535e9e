import { listTerms, type Vocabulary } from './vocabulary';
import { foldCharacters } from './foldCharacters';
import { findPatternSpans, type TextSpan } from './spans';

export interface TermMatcher {
  findSpans(text: string): TextSpan[];
  hasTerm(text: string): boolean;
  /** Replaces each term with spaces of the same length. */
  maskTerms(text: string): string;
}

const LETTER = String.raw`[a-z\u0370-\u04ff]`;
const LETTER_PATTERN = new RegExp(LETTER);
// Print and recognition add and drop these freely: "Sdn. Bhd.", "sub-total", "SUBTOTAL".
const WORD_GAP = '[ .,-]{0,3}';
const MISREADINGS: Record<string, string> = {
  i: '[il1]',
  l: '[il1]',
  o: '[o0]',
  s: '[s5]',
  m: '(?:m|rn)',
};
// A shorter term with a misread letter is more likely to be another word or a number.
const MIN_LENGTH_FOR_MISREADINGS = 4;

function buildTermSource(term: string): string {
  const characters = Array.from(term, (character) => {
    if (character === '*') return `${LETTER}{0,24}`;
    if (character === ' ') return WORD_GAP;
    const misreading = term.length >= MIN_LENGTH_FOR_MISREADINGS && MISREADINGS[character];
    return misreading || character.replace(/[.+?^$|()[\]{}\\]/, '\\$&');
  });
  const endsWithLetter = term.endsWith('*') || LETTER_PATTERN.test(term.slice(-1));
  return characters.join('') + (endsWithLetter ? `(?!${LETTER})` : '');
}

function buildPattern(vocabularies: Vocabulary[]): RegExp {
  const terms = vocabularies
    .flatMap(listTerms)
    .map(foldCharacters)
    .sort((a, b) => b.length - a.length);
  const isWord = (term: string) => term.startsWith('*') || LETTER_PATTERN.test(term[0]);
  const wordSources = terms.filter(isWord).map(buildTermSource);
  const otherSources = terms.filter((term) => !isWord(term)).map(buildTermSource);
  return new RegExp([`(?<!${LETTER})(?:${wordSources.join('|')})`, ...otherSources].join('|'), 'g');
}

/**
 * Matches whole words and phrases, longest first, ignoring case, accents and common misreadings.
 * A `*` in a term stands for any letters. Chinese, Japanese and Korean terms match anywhere.
 */
export function createTermMatcher(...vocabularies: Vocabulary[]): TermMatcher {
  let pattern: RegExp | undefined;

  function findSpans(text: string): TextSpan[] {
    pattern ??= buildPattern(vocabularies);
    return findPatternSpans(foldCharacters(text), pattern);
  }

  function maskTerms(text: string): string {
    const characters = text.split('');
    for (const { start, end } of findSpans(text)) characters.fill(' ', start, end);
    return characters.join('');
  }

  return { findSpans, maskTerms, hasTerm: (text) => findSpans(text).length > 0 };
}
