import { distance } from 'fastest-levenshtein';
import { mergeLookalikes } from '../text/lookalikes';
import { getSum } from '../math';
import { getComparisonKey, listWordKeys } from './lineTraits';

const MIN_FRAGMENT_LENGTH = 3;
const INITIALS_SIMILARITY = 0.6;
const ACRONYM_SIMILARITY = 0.9;
const MIN_SPELLING_SIMILARITY = 0.7;
const CONNECTORS = ['of', 'the', 'and', 'for', 'at', 'de', 'la', 'fur'];

function getShapeKey(text: string): string {
  return mergeLookalikes(getComparisonKey(text)).replaceAll('rn', 'm');
}

/** The longest start of `word` that occurs in `key`: addresses shorten "Christopher" to "chris". */
function findSharedPrefix(word: string, key: string): string {
  for (let length = word.length; length >= MIN_FRAGMENT_LENGTH; length--) {
    const prefix = word.slice(0, length);
    const isLongEnough = length === word.length || length > MIN_FRAGMENT_LENGTH;
    if (isLongEnough ? key.includes(prefix) : key.startsWith(prefix)) return prefix;
  }
  return word.length > 1 && (key.startsWith(word) || key.endsWith(word)) ? word : '';
}

/** The fraction of `key` that is made of `words`, whole, shortened or as initials beside a whole one. */
function getWordCoverage(words: readonly string[], key: string): number {
  const prefixes = words.map((word) => findSharedPrefix(word, key));
  if (getSum(prefixes.map((prefix) => prefix.length)) === 0) return 0;
  const rest = prefixes.reduce((text, prefix) => text.replace(prefix, ''), key);
  const unusedInitials = words.filter((_, index) => prefixes[index] === '').map((word) => word[0]);
  const isRestInitials = Array.from(rest).every((letter) => unusedInitials.includes(letter));
  return isRestInitials ? 1 : 1 - rest.length / key.length;
}

/** How well a person's name explains the part of `email` before the "@", from 0 to 1. */
export function getMailboxSimilarity(name: string, email: string): number {
  const key = getShapeKey(email.split('@')[0].replace(/\d+$/, ''));
  const words = listWordKeys(name).map(getShapeKey);
  if (key === '' || words.length === 0) return 0;
  const initials = words.map((word) => word[0]).join('');
  const hasSameInitials =
    words.length > 1 &&
    key.length <= MIN_FRAGMENT_LENGTH &&
    key[0] === initials[0] &&
    key.at(-1) === initials.at(-1);
  return Math.max(getWordCoverage(words, key), hasSameInitials ? INITIALS_SIMILARITY : 0);
}

/** How well a company's name explains the owner's name in a domain, from 0 to 1. */
export function getDomainSimilarity(company: string, domainOwners: readonly string[]): number {
  const words = listWordKeys(company)
    .filter((word) => !CONNECTORS.includes(word))
    .map(getShapeKey);
  const initials = words.map((word) => word[0]).join('');
  const companyKey = getShapeKey(company);
  const similarities = domainOwners.map(getShapeKey).flatMap((key) => {
    const spellingSimilarity = 1 - distance(companyKey, key) / key.length;
    const isAcronym =
      key.length > 1 &&
      (initials.startsWith(key) ||
        (initials.length >= MIN_FRAGMENT_LENGTH && key.startsWith(initials)));
    return [
      getWordCoverage(words, key),
      isAcronym ? ACRONYM_SIMILARITY : 0,
      spellingSimilarity >= MIN_SPELLING_SIMILARITY ? spellingSimilarity : 0,
    ];
  });
  return Math.max(0, ...similarities);
}
