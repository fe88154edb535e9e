/** Character class contents for the alphabets that separate words with spaces. */
export const LETTERS = String.raw`a-zA-Z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u0300-\u058f\u05d0-\u05ea\u0620-\u065f\u0900-\u0dff\u1e00-\u1fff`;
/** Character class contents for kana, Han and Hangul. */
export const CJK = String.raw`\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af`;

export const CJK_CHARACTER = new RegExp(`[${CJK}]`);

export function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function countDigits(text: string): number {
  return getDigits(text).length;
}
