import { foldText } from './foldText';

// Kana, Han and Hangul are left alone: decomposition would merge distinct syllables.
const FOLDABLE = /[^\0-\u007f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;
const DASH = /[\u2010-\u2015\u2212]/;
const APOSTROPHE = /[‘’´]/;

function foldCharacter(character: string): string {
  if (DASH.test(character)) return '-';
  if (APOSTROPHE.test(character)) return "'";
  return foldText(character)[0] ?? character;
}

/** Like `foldText`, but one character for one, so an index in the result is an index in `text`. */
export function foldCharacters(text: string): string {
  return text.replace(FOLDABLE, foldCharacter).toLowerCase();
}
