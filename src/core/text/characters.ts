import { foldCharacters } from './foldCharacters';

/** Character class contents for the alphabets that separate words with spaces. */
export const LETTERS = String.raw`a-zA-Z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u0300-\u058f\u05d0-\u05ea\u0620-\u065f\u0900-\u0dff\u1e00-\u1fff`;
/** Character class contents for kana, Han and Hangul. */
export const CJK = String.raw`\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af`;

export const CJK_CHARACTER = new RegExp(`[${CJK}]`);
const NON_ALPHANUMERIC = new RegExp(String.raw`[^${LETTERS}${CJK}\d]`, 'g');

export function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function countDigits(text: string): number {
  return getDigits(text).length;
}

export function hasDigit(text: string): boolean {
  return /\d/.test(text);
}

/** Letters of any script, and digits. */
export function getAlphanumerics(text: string): string {
  return text.replace(NON_ALPHANUMERIC, '');
}

export function hasLowerCase(text: string): boolean {
  return text !== text.toUpperCase();
}

export function hasUpperCase(text: string): boolean {
  return text !== text.toLowerCase();
}

/** Replaces full-width forms and typographic dashes, quotes and spaces. Keeps case and length. */
export function normalizeSigns(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u00a0\u2000-\u2019\u202f\u2212\u3000]/g, foldCharacters);
}
