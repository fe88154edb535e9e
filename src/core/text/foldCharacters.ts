import { foldText } from './foldText';

const NON_ASCII = /[\u0080-\uffff]/g;
const DASH = /[\u2010-\u2015\u2212]/;
const APOSTROPHE = /[‘’´]/;
// Decomposition would merge distinct kana and Hangul syllables.
const SYLLABLE = /[\u3040-\u30ff\uac00-\ud7af]/;

function foldCharacter(character: string): string {
  if (DASH.test(character)) return '-';
  if (APOSTROPHE.test(character)) return "'";
  if (SYLLABLE.test(character)) return character;
  return foldText(character)[0] ?? character;
}

/** Like `foldText`, but one character for one, so an index in the result is an index in `text`. */
export function foldCharacters(text: string): string {
  return text.replace(NON_ASCII, foldCharacter).toLowerCase();
}
