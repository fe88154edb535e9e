import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTextBlock } from '../../../test/standIns/recognition';
import { uniteBoxes } from '../geometry';
import { getPageText, sortInReadingOrder } from './readingOrder';
import { rotateBlocks } from './regions';

const createLine = (text, x, rowIndex) =>
  createTextBlock(text, { x, y: 0.1 + 0.03 * rowIndex, w: 0.012 * text.length, h: 0.02 });

const joinWords = (words) => ({
  text: words.map((word) => word.text).join(' '),
  box: uniteBoxes(words.map((word) => word.box)),
  words,
  angle: 0,
  confidence: 1,
});

const TABLE = [
  createLine('Green tea with fresh mint', 0.05, 0),
  createLine('3.50', 0.9, 0),
  createLine('Lemon cake with thick cream', 0.05, 1),
  createLine('4.20', 0.9, 1),
];
const TABLE_TEXT = 'Green tea with fresh mint 3.50\nLemon cake with thick cream 4.20';

describe('getPageText', () => {
  it('is empty for a page without text', () => {
    expect(getPageText([])).toBe('');
  });

  it('does not depend on how the engine split and ordered the lines', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 5 }), fc.boolean(), (splitIndex, isReversed) => {
        const blocks = TABLE.flatMap(({ words }) => [
          words.slice(0, splitIndex),
          words.slice(splitIndex),
        ])
          .filter((words) => words.length > 0)
          .map(joinWords);
        expect(getPageText(isReversed ? blocks.reverse() : blocks)).toBe(TABLE_TEXT);
      }),
      { seed: 1 },
    );
  });

  it('follows the rows of a slanted page', () => {
    const slantWord = ({ text, box }) => ({ text, box: { ...box, y: box.y + 0.04 * box.x } });
    const blocks = TABLE.map(({ words }) => joinWords(words.map(slantWord)));

    expect(getPageText(blocks)).toBe(TABLE_TEXT);
  });

  it('reads columns of running text one after the other', () => {
    const heading = 'A heading that runs across both of the columns below it';
    const [left, right] = ['left', 'right'].map((side) =>
      [1, 2, 3, 4].map((number) => `line ${number} of the ${side} column`),
    );
    const blocks = [
      createLine(heading, 0.05, 0),
      ...left.map((text, index) => createLine(text, 0.05, index + 1)),
      ...right.map((text, index) => createLine(text, 0.55, index + 1)),
    ];

    expect(getPageText(blocks).split('\n')).toEqual([heading, ...left, ...right]);
  });

  it('keeps a long table in rows', () => {
    const blocks = [0, 1, 2, 3, 4].flatMap((row) => [
      createLine('Green tea with fresh mint', 0.05, row),
      createLine('3.50', 0.9, row),
    ]);

    expect(getPageText(blocks).split('\n')).toEqual(
      Array(5).fill('Green tea with fresh mint 3.50'),
    );
  });

  it('puts sideways print last, in its own order', () => {
    const sidewaysBlocks = rotateBlocks(
      [createLine('first', 0.05, 0), createLine('second', 0.05, 1)],
      1,
    );

    expect(getPageText([...sidewaysBlocks, ...TABLE])).toBe(`${TABLE_TEXT}\nfirst\nsecond`);
  });
});

describe('an unreadable line', () => {
  const unreadableLine = { ...createLine('?', 0.05, 3), text: '', words: [], confidence: 0 };

  it('adds nothing to the text', () => {
    expect(getPageText([...TABLE, unreadableLine])).toBe(TABLE_TEXT);
  });

  it('stays among the blocks', () => {
    expect(sortInReadingOrder([unreadableLine, ...TABLE])).toEqual([...TABLE, unreadableLine]);
  });
});
