import type { Folder } from '../model';
import { findBest, getWeightedScore } from '../scoring';
import { foldText } from '../text/foldText';
import { createTermMatcher } from '../text/termMatcher';
import type { FolderTopic } from './types';
import { FOLDER_WORDS } from './vocabulary/folderTopics';

const WEIGHTS = { isNamedAfterSender: 8, isSpecific: 4, isBroader: 2, hasOtherYear: -20 };
const SAME_YEAR_FACTOR = 1.25;
const YEAR = /\b20\d\d\b/;

const topicMatchers = Object.fromEntries(
  Object.entries(FOLDER_WORDS).map(([topic, { specific, broader }]) => [
    topic,
    { specific: createTermMatcher({ specific }), broader: createTermMatcher({ broader }) },
  ]),
);

interface FolderCriteria {
  topic: FolderTopic;
  sender: string;
  year: number;
}

/** The user's folder that is named after the sender or the topic, and not after another year. */
export function findFittingFolder(
  folders: readonly Folder[],
  { topic, sender, year }: FolderCriteria,
): Folder | undefined {
  const { specific, broader } = topicMatchers[topic];
  return findBest(folders, ({ name }) => {
    const hasSameYear = name.includes(String(year));
    const score = getWeightedScore(WEIGHTS, {
      isNamedAfterSender: `${foldText(sender)} `.startsWith(`${foldText(name)} `),
      isSpecific: specific.hasTerm(name),
      isBroader: broader.hasTerm(name),
      hasOtherYear: YEAR.test(name) && !hasSameYear,
    });
    return hasSameYear ? score * SAME_YEAR_FACTOR : score;
  });
}
