import { findDates, type CalendarDate } from '../dates';
import { findDetailSpans, findHiddenWordSpans } from '../details';
import { mergeLookalikes } from '../text/lookalikes';
import { foldText } from '../text/foldText';
import type { TextSpan } from '../text/spans';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
/** Shorter fragments occur in unrelated words. */
const MIN_FRAGMENT_LENGTH = 4;

function listWordKeys(text: string): string[] {
  return (foldText(text).match(WORD_PATTERN) ?? []).map(mergeLookalikes);
}

function containsFragment(key: string, fragment: string): boolean {
  return fragment.length >= MIN_FRAGMENT_LENGTH && key.includes(fragment);
}

function isSameDate(a: CalendarDate, b: CalendarDate): boolean {
  return a.year === b.year && a.month === b.month && a.day === b.day;
}

/** Finds a hidden date in any spelling. */
function findHiddenDateSpans(text: string, hiddenTexts: readonly string[]): TextSpan[] {
  const hiddenDates = hiddenTexts
    .flatMap((hiddenText) => findDates(hiddenText))
    .flatMap(({ candidates }) => candidates);
  return findDates(text).filter(({ candidates }) =>
    candidates.some((date) => hiddenDates.some((hiddenDate) => isSameDate(date, hiddenDate))),
  );
}

/**
 * Removes each word of a title that is part of a personal detail, or that repeats any part of
 * `hiddenTexts`. It errs towards removal: a lost word costs less than a leaked one.
 */
export function removeHiddenText(text: string, hiddenTexts: readonly string[]): string {
  const hiddenKeyLists = hiddenTexts.map(listWordKeys);
  const spans: TextSpan[] = [
    ...findDetailSpans(text),
    ...findHiddenDateSpans(text, hiddenTexts),
    ...findHiddenWordSpans(
      text,
      hiddenTexts.map((hiddenText) => ({ id: hiddenText, text: hiddenText, caseSensitive: false })),
    ),
  ];

  function isHiddenWord(word: string, start: number): boolean {
    if (spans.some((span) => span.start < start + word.length && span.end > start)) return true;
    const key = listWordKeys(word).join('');
    return hiddenKeyLists.some(
      (hiddenKeys) =>
        containsFragment(hiddenKeys.join(''), key) ||
        hiddenKeys.some((hiddenKey) => hiddenKey === key || containsFragment(key, hiddenKey)),
    );
  }

  return text.replace(WORD_PATTERN, (word, start: number) =>
    isHiddenWord(word, start) ? '' : word,
  );
}
