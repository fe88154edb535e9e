import { foldText } from '../text/foldText';

/** Keeps the first of the tags that differ only in case or accents. */
export function removeDuplicateTags(tags: readonly string[]): string[] {
  const foldedTags = tags.map(foldText);
  return tags.filter((_, index) => foldedTags.indexOf(foldedTags[index]) === index);
}
