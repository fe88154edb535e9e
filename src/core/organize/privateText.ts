import { findDetailSpans, findHiddenWordSpans } from '../details';
import { getAlphanumerics, getDigits } from '../text/characters';
import type { HiddenWord } from '../model';
import { foldText } from '../text/foldText';

// The last four digits of a card or account number already identify it.
const NUMBER = /\d(?:[ .-]?\d){3,}/g;
// Recognition can join a hidden word to its neighbour. Shorter words occur inside unrelated ones.
const MIN_FRAGMENT_LENGTH = 4;

/** Returns a test for text that holds a personal detail, a hidden word or part of a detected number. */
export function createPrivacyCheck(
  privateTexts: readonly string[],
  hiddenWords: readonly HiddenWord[],
): (text: string) => boolean {
  const words = [
    ...hiddenWords,
    ...privateTexts
      .filter(getAlphanumerics)
      .map((text) => ({ id: text, text, caseSensitive: false })),
  ];
  const fragments = hiddenWords
    .map((word) => foldText(word.text))
    .filter((fragment) => fragment.length >= MIN_FRAGMENT_LENGTH);
  const privateNumbers = privateTexts.map(getDigits);
  const isPrivateNumber = (number: string) =>
    privateNumbers.some((digits) => digits.includes(getDigits(number)));
  return (text) =>
    findHiddenWordSpans(text, words).length > 0 ||
    fragments.some((fragment) => foldText(text).includes(fragment)) ||
    findDetailSpans(text).length > 0 ||
    (text.match(NUMBER) ?? []).some(isPrivateNumber);
}
