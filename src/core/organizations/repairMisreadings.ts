import { hasLowerCase } from '../text/characters';
import { listTerms } from '../text/vocabulary';
import { foldCharacters } from '../text/foldCharacters';
import { BUSINESS_WORDS, INSTITUTION_WORDS, LEGAL_FORMS } from './vocabulary';

const LETTER_BY_DIGIT: Record<string, { lower: string; upper: string }> = {
  0: { lower: 'o', upper: 'O' },
  1: { lower: 'l', upper: 'I' },
  5: { lower: 's', upper: 'S' },
};
const DIGIT_INSIDE_WORD = /(?<=[A-Za-z])[015](?=[A-Za-z])/g;
// A lower-case L in an upper-case word, or in "lnc", is a capital I.
const MISREAD_CAPITAL_I = /(?<=[A-Z]|\b)l(?=[A-Z]{2})|(?<=[A-Z]{2})l(?![a-z])|\bl(?=[nm][a-z])/g;

/** Letters that look alike in dot-matrix and thermal print, mapped to one of each group. */
const SHAPE_BY_LETTER: Record<string, string> = { h: 'm', n: 'm', d: 'o', f: 'p', k: 'r', l: 'i' };
// Among shorter words, two real words often share one shape: "Hart" and "Mart".
const MIN_TERM_LENGTH = 7;

function getShape(text: string): string {
  return foldCharacters(text).replace(/[a-z]/g, (letter) => SHAPE_BY_LETTER[letter] ?? letter);
}

const knownTerms = [LEGAL_FORMS, INSTITUTION_WORDS, BUSINESS_WORDS]
  .flatMap(listTerms)
  .filter((term) => term.length >= MIN_TERM_LENGTH && /^[a-z ]+$/.test(term))
  .map((term) => ({ term, shape: getShape(term) }));

function restoreKnownTerms(name: string): string {
  const characters = name.split('');
  const foldedName = foldCharacters(name);
  const nameShape = ` ${getShape(name)} `;
  for (const { term, shape } of knownTerms) {
    const start = nameShape.indexOf(` ${shape} `);
    if (start < 0) continue;
    for (const [offset, letter] of Array.from(term).entries()) {
      const index = start + offset;
      if (foldedName[index] === letter) continue;
      characters[index] = hasLowerCase(name[index]) ? letter : letter.toUpperCase();
    }
  }
  return characters.join('');
}

/** Corrects the recognition errors in a name that have only one plausible reading. */
export function repairMisreadings(name: string): string {
  const withoutDigits = name.replace(DIGIT_INSIDE_WORD, (digit, index: number) => {
    const { lower, upper } = LETTER_BY_DIGIT[digit];
    return hasLowerCase(name[index + 1]) ? lower : upper;
  });
  return restoreKnownTerms(withoutDigits.replace(MISREAD_CAPITAL_I, 'I'));
}
