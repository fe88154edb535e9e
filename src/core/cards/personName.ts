import { CJK_CHARACTER } from '../text/characters';
import { createTermSet } from '../text/vocabulary';
import { foldCharacters } from '../text/foldCharacters';
import {
  CREDENTIALS,
  GENERATION_SUFFIXES,
  HONORIFICS,
  SURNAME_PARTICLES,
} from './vocabulary/nameParts';

export interface PersonName {
  prefix: string;
  givenName: string;
  familyName: string;
  suffix: string;
}

const ABBREVIATION = /^(?:[A-Z][a-z]{0,2}[.-]?){2,6}[®,]{0,2}$/;

const honorifics = createTermSet(HONORIFICS);
const credentials = createTermSet(CREDENTIALS);
const generationSuffixes = createTermSet(GENERATION_SUFFIXES);
const surnameParticles = createTermSet(SURNAME_PARTICLES);

function getTermKey(word: string): string {
  return foldCharacters(word).replace(/[.,()®]/g, '');
}

export function isCredential(word: string): boolean {
  // "Ma" and "Do" are surnames; "MA" and "D.O." are degrees.
  return credentials.has(getTermKey(word)) && !/^[A-Z][aeo]$/.test(word);
}

function isNameSuffix(word: string): boolean {
  return generationSuffixes.has(getTermKey(word)) || isCredential(word);
}

/** Drops the degrees and licences after a name. After a comma, any abbreviation counts as one. */
export function removeCredentials(name: string): string {
  const words = name.split(/ |(?<=,)/).filter(Boolean);
  const credentialIndex = words.findIndex(
    (word, index) =>
      index > 1 &&
      !generationSuffixes.has(getTermKey(word)) &&
      (isCredential(word) || (words[index - 1].endsWith(',') && ABBREVIATION.test(word))),
  );
  return (credentialIndex < 0 ? name : words.slice(0, credentialIndex).join(' ')).replace(/,$/, '');
}

export function isSurnameParticle(word: string): boolean {
  return surnameParticles.has(getTermKey(word));
}

function findFamilyNameIndex(words: readonly string[]): number {
  let index = words.length - 1;
  while (index > 1 && isSurnameParticle(words[index - 1])) index--;
  return Math.max(index, 1);
}

/** Splits a printed name into the parts that address books store. No word is dropped. */
export function splitPersonName(name: string): PersonName {
  const words = name.split(/\s+/).filter(Boolean);
  // Chinese, Japanese and Korean names start with the family name.
  if (words.length > 0 && words.every((word) => CJK_CHARACTER.test(word))) {
    return { prefix: '', familyName: words[0], givenName: words.slice(1).join(' '), suffix: '' };
  }
  let start = 0;
  while (start < words.length - 1 && honorifics.has(getTermKey(words[start]))) start++;
  let end = words.length;
  while (end - start > 2 && isNameSuffix(words[end - 1])) end--;

  const coreWords = words.slice(start, end);
  const familyNameIndex = findFamilyNameIndex(coreWords);
  return {
    prefix: words.slice(0, start).join(' '),
    givenName: coreWords.slice(0, familyNameIndex).join(' '),
    familyName: coreWords.slice(familyNameIndex).join(' ').replace(/,$/, ''),
    suffix: words.slice(end).join(' '),
  };
}
