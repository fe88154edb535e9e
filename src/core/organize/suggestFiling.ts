import { hasLowerCase } from '../text/characters';
import { describeScan } from './describeScan';
import { findFittingFolder } from './findFittingFolder';
import { MAX_TAG_LENGTH } from './limits';
import { createPrivacyCheck } from './privateText';
import { removeDuplicateTags } from './tags';
import type { Filing, OrganizeContext, ScanContent } from './types';
import { TOPIC_BY_KIND } from './vocabulary/folderTopics';

const TITLE_SEPARATOR = ' – ';
// Two names and a date stay within the maximum title length.
const MAX_NAME_LENGTH = 48;
// Longer than a year, so it may be a personal number that detection missed.
const LONG_NUMBER = /\d{5}/;
// Part of a word, or half of a surrogate pair.
const CUT_OFF_ENDING = / \S*$|[\ud800-\udbff]$/;

function shortenName(name: string): string {
  return name.length <= MAX_NAME_LENGTH
    ? name
    : name.slice(0, MAX_NAME_LENGTH).replace(CUT_OFF_ENDING, '');
}

/** Turns "GREENLEAF MARKET" into "Greenleaf Market". A single word or one without a vowel may be an acronym. */
function convertToTitleCase(name: string): string {
  if (hasLowerCase(name) || !name.includes(' ')) return name;
  return name.replace(/[^\s(/.-]+/g, (word) =>
    /[AEIOUY]/.test(word) ? word[0] + word.slice(1).toLowerCase() : word,
  );
}

/** Proposes a title, a folder and tags. A part that would reveal something private is left out whole. */
export function suggestFiling(content: ScanContent, context: OrganizeContext): Filing {
  const isPrivate = createPrivacyCheck(content.privateTexts, context.hiddenWords);
  const isUsable = (text: string) => text !== '' && !isPrivate(text);
  const formatName = (name: string) =>
    isUsable(name) && !LONG_NUMBER.test(name) ? shortenName(convertToTitleCase(name)) : '';

  const { kind, ...description } = describeScan(content, context.isMonthFirst);
  const subject = formatName(description.subject);
  const sender = formatName(description.sender);
  const date =
    description.date && isUsable(description.date.printedText) ? description.date.value : null;
  const kindLabel = context.kindLabels[kind];

  // The list shows each scan's mode, so a title repeats it only when there is no name.
  const isKindImplied = kind === content.mode && (subject !== '' || sender !== '' || !date);
  const title = [
    isKindImplied ? '' : kindLabel,
    subject,
    sender,
    date ? context.formatDate(date) : '',
  ]
    .filter(isUsable)
    .join(TITLE_SEPARATOR);

  const topic = TOPIC_BY_KIND[kind];
  const year = (date ?? new Date(content.createdAt)).getFullYear();
  const folderName =
    findFittingFolder(context.folders, { topic, sender, year })?.name ??
    [context.folderNames[topic], context.folderNames.documents].find(isUsable);

  const tags = [kindLabel.toLowerCase(), sender, date ? String(year) : ''].filter(
    (tag) => tag.length <= MAX_TAG_LENGTH && isUsable(tag),
  );
  return {
    title: isUsable(title) ? title : null,
    folderName: folderName ?? null,
    tags: removeDuplicateTags(tags),
  };
}
