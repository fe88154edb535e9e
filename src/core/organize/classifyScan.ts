import { findBest, getWeightedScore } from '../scoring';
import { getSpanText } from '../text/spans';
import { createTermMatcher } from '../text/termMatcher';
import type { DocumentKind, ScanContent, ScanKind } from './types';
import { DOCUMENT_KINDS } from './vocabulary/documentKinds';
import { TOPIC_BY_KIND } from './vocabulary/folderTopics';

const WEIGHTS = { hasTitleLine: 3, hasHeading: 1.5, clueCount: 1 };
// Neither a passing mention nor two clues are enough.
const MIN_SCORE = 2;
const MAX_CLUE_COUNT = 4;
const TITLE_LINE_COUNT = 10;
const MAX_TITLE_LINE_LENGTH = 60;

const kinds = Object.entries(DOCUMENT_KINDS).map(([kind, { headings, clues }]) => ({
  kind: kind as DocumentKind,
  headings: createTermMatcher(headings),
  clues: createTermMatcher(clues),
}));

export function classifyScan({ mode, text }: Pick<ScanContent, 'mode' | 'text'>): ScanKind {
  if (mode === 'card' || mode === 'receipt') return mode;
  const titleLines = text
    .split('\n', TITLE_LINE_COUNT)
    .filter((line) => line.length <= MAX_TITLE_LINE_LENGTH)
    .join('\n');
  const scoredKinds = kinds
    .filter(({ kind }) => mode === 'document' || TOPIC_BY_KIND[kind] === 'identity')
    .map(({ kind, headings, clues }) => {
      const distinctClues = new Set(
        clues.findSpans(text).map((span) => getSpanText(text, span).toLowerCase()),
      );
      const score = getWeightedScore(WEIGHTS, {
        hasTitleLine: headings.hasTerm(titleLines),
        hasHeading: headings.hasTerm(text),
        clueCount: Math.min(distinctClues.size, MAX_CLUE_COUNT),
      });
      return { kind, score };
    })
    .filter(({ score }) => score > MIN_SCORE);
  // A letter about tax is a tax paper, so "letter" applies only when no subject is found.
  const best = findBest(scoredKinds, ({ kind, score }) => (kind === 'letter' ? MIN_SCORE : score));
  return best?.kind ?? mode;
}
