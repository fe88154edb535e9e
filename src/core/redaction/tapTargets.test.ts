import { describe, expect, it } from 'vitest';
import { createDetection } from '../../../test/helpers/detections';
import { createTextBlock } from '../../../test/standIns/recognition';
import { getBoxCenter, padBox } from '../geometry';
import { findTapTarget, getCoverBox, trimPunctuation } from './tapTargets';

const SIZE = { width: 400, height: 400 };
const LINE = createTextBlock('Rivera X4RT29F71', { x: 0.1, y: 0.5, w: 0.32, h: 0.03 });
const [NAME, NUMBER] = LINE.words;
const DETECTION = createDetection({ box: padBox(NUMBER.box, 0.01) });

describe('findTapTarget', () => {
  const findTarget = (point, detections = [DETECTION]) =>
    findTapTarget(detections, [LINE], { point, displaySize: SIZE });

  it('prefers a box to the word under it', () => {
    expect(findTarget(getBoxCenter(NUMBER.box))).toEqual({ detection: DETECTION });
  });

  it('prefers the word under the finger to a box next to it', () => {
    expect(findTarget([NAME.box.x + NAME.box.w, 0.51])).toMatchObject({ word: NAME });
  });

  it('prefers the smaller of two nested boxes', () => {
    const outer = createDetection({ box: padBox(NUMBER.box, 0.2) });

    expect(findTarget(getBoxCenter(NUMBER.box), [outer, DETECTION])).toEqual({
      detection: DETECTION,
    });
  });

  it('accepts a tap just outside a word', () => {
    expect(findTarget([0.12, 0.48])).toMatchObject({ word: NAME });
  });

  it('finds nothing on blank paper', () => {
    expect(findTarget([0.9, 0.9])).toBeNull();
  });
});

it('pads sideways text by its line height, not by its length', () => {
  const box = { x: 0.5, y: 0.2, w: 0.02, h: 0.5 };

  const cover = getCoverBox({ text: 'Rivera', box, angle: 270 }, SIZE);

  expect(cover.w).toBeGreaterThan(box.w);
  expect(cover.w).toBeLessThan(2 * box.w);
});

it.each([
  ['(Rivera),', 'Rivera'],
  ["O'Neil.", "O'Neil"],
  ['“王”', '王'],
  ['--', null],
])('trims the punctuation of %j to %j', (word, expected) => {
  expect(trimPunctuation(word)).toBe(expected);
});
