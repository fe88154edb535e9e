import { foldCharacters } from './foldCharacters';

/** Comma-separated terms, keyed by language or by subject. */
export type Vocabulary = Record<string, string>;

export function listTerms(vocabulary: Vocabulary): string[] {
  return Object.values(vocabulary).flatMap((terms) => terms.split(',').map((term) => term.trim()));
}

export function createTermSet(vocabulary: Vocabulary): Set<string> {
  return new Set(listTerms(vocabulary).map(foldCharacters));
}

/** A group that matches any folded term. The terms must hold no regular-expression signs. */
export function createTermPattern(vocabulary: Vocabulary): string {
  return `(?:${Array.from(createTermSet(vocabulary)).join('|')})`;
}
