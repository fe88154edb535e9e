import { getCoverage, uniteBoxes, type Box } from '../geometry';
import type { TextBlock, TextWord } from '../model';

const MIN_WORD_COVERAGE = 0.7;
/** Shorter text, such as a misread stroke of a signature, would match all over a page. */
const MIN_PHRASE_LENGTH = 2;

/** Contact at an edge counts, so that a word box without area is not missed. */
function isTouched({ box }: TextWord, hiddenBoxes: readonly Box[]): boolean {
  return hiddenBoxes.some(
    (hidden) =>
      box.x <= hidden.x + hidden.w &&
      hidden.x <= box.x + box.w &&
      box.y <= hidden.y + hidden.h &&
      hidden.y <= box.y + box.h,
  );
}

function isMostlyCovered(word: TextWord, box: Box): boolean {
  return getCoverage(word.box, box) >= MIN_WORD_COVERAGE;
}

function removeWords(
  textBlocks: readonly TextBlock[],
  isRemoved: (word: TextWord) => boolean,
): TextBlock[] {
  return textBlocks.flatMap((block) => {
    const words = block.words.filter((word) => !isRemoved(word));
    if (words.length === 0) return [];
    const text = words.map((word) => word.text).join(' ');
    return { ...block, words, text, box: uniteBoxes(words.map((word) => word.box)) };
  });
}

/** The text that may leave the app: no word that one of `hiddenBoxes` even touches. */
export function getVisibleTextBlocks(
  textBlocks: readonly TextBlock[],
  hiddenBoxes: readonly Box[],
): TextBlock[] {
  return removeWords(textBlocks, (word) => isTouched(word, hiddenBoxes));
}

/** The text that the user can still put a box on, including words that `boxes` only touch. */
export function getUnboxedTextBlocks(
  textBlocks: readonly TextBlock[],
  boxes: readonly Box[],
): TextBlock[] {
  return removeWords(textBlocks, (word) => boxes.some((box) => isMostlyCovered(word, box)));
}

/** The words that `getVisibleTextBlocks` removes. */
export function listTouchedWords(
  textBlocks: readonly TextBlock[],
  hiddenBoxes: readonly Box[],
): string[] {
  return textBlocks
    .flatMap((block) => block.words)
    .filter((word) => isTouched(word, hiddenBoxes))
    .map((word) => word.text);
}

/** For each box and line, the words that lie mostly under the box. */
export function listCoveredPhrases(
  textBlocks: readonly TextBlock[],
  boxes: readonly Box[],
): string[] {
  const getPhrase = ({ words }: TextBlock, box: Box) =>
    words
      .filter((word) => isMostlyCovered(word, box))
      .map((word) => word.text)
      .join(' ');
  return boxes
    .flatMap((box) => textBlocks.map((block) => getPhrase(block, box)))
    .filter((phrase) => phrase.length >= MIN_PHRASE_LENGTH);
}
