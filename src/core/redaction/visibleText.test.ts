import { expect, it } from 'vitest';
import { createTextBlock } from '../../../test/standIns/recognition';
import { getUnboxedTextBlocks, getVisibleTextBlocks, listCoveredPhrases } from './visibleText';

const LINE = createTextBlock('Tenant Alex Rivera', { x: 0, y: 0.5, w: 0.9, h: 0.1 });
const LAST_LETTER_CORNER = { x: 0.89, y: 0.59, w: 0.05, h: 0.05 };

it('removes a word that a box barely touches', () => {
  const blocks = getVisibleTextBlocks([LINE], [LAST_LETTER_CORNER]);

  expect(blocks).toMatchObject([{ text: 'Tenant Alex' }]);
  expect(JSON.stringify(blocks)).not.toContain('Rivera');
});

it('removes a line of which no word is visible', () => {
  expect(getVisibleTextBlocks([LINE], [LINE.box])).toEqual([]);
});

it('removes a line that has no word boxes', () => {
  expect(getVisibleTextBlocks([{ ...LINE, words: [] }], [LAST_LETTER_CORNER])).toEqual([]);
});

it('counts a word that a box barely touches as unboxed', () => {
  expect(getUnboxedTextBlocks([LINE], [LAST_LETTER_CORNER])).toMatchObject([{ text: LINE.text }]);
});

it('lists the words under a box as one phrase, without those that it only touches', () => {
  expect(listCoveredPhrases([LINE], [{ x: 0.29, y: 0.5, w: 0.7, h: 0.1 }])).toEqual([
    'Alex Rivera',
  ]);
});
