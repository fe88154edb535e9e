import { expect, it } from 'vitest';
import { createTextBlock } from '../../../test/standIns/recognition';
import { getRegionPaper, layoutSheets, layoutTextLayer, POINTS_PER_MILLIMETER } from '.';

const CARD = [1284, 810];
const OPEN_PASSPORT = [1250, 1760];

const convertToMillimeters = (...lengths) =>
  lengths.map((points) => Math.round(points / POINTS_PER_MILLIMETER));

function layoutScan(mode, pixelSizes, options?) {
  const pages = pixelSizes.map(([width, height]) => ({ width, height, textBlocks: [] }));
  return layoutSheets([{ mode, pages }], { paper: 'a4', isIdOnOneSheet: false, ...options });
}

it.each([
  ['an ID card', 'id', CARD, [86, 54]],
  ['an upright ID card', 'id', [810, 1284], [54, 86]],
  ['a passport page', 'id', [1250, 880], [125, 88]],
  ['an open passport', 'id', OPEN_PASSPORT, [125, 176]],
  ['an A4 page', 'document', [1240, 1754], [210, 297]],
  ['a Letter page in an A4 region', 'document', [1275, 1650], [216, 279]],
  ['a landscape page', 'document', [1754, 1240], [297, 210]],
  ['a square page', 'document', [1000, 1000], [210, 210]],
  ['a long receipt', 'receipt', [600, 6000], [80, 800]],
  ['a receipt on A4', 'receipt', [1240, 1754], [210, 297]],
  ['a business card', 'card', [1050, 600], [89, 51]],
])('sizes %s', (_, mode, pixelSize, expected) => {
  const [{ width, height }] = layoutScan(mode, [pixelSize]);
  expect(convertToMillimeters(width, height)).toEqual(expected);
});

it('centres both sides of an ID on Letter paper, the front above the back', () => {
  const [{ placements }] = layoutScan('id', [CARD, CARD], {
    paper: 'letter',
    isIdOnOneSheet: true,
  });
  expect(placements.map(({ box }) => convertToMillimeters(box.x, box.y, box.w, box.h))).toEqual([
    [65, 78, 86, 54],
    [65, 147, 86, 54],
  ]);
});

it('takes a second sheet rather than shrink an ID', () => {
  expect(layoutScan('id', [OPEN_PASSPORT, OPEN_PASSPORT], { isIdOnOneSheet: true })).toHaveLength(
    2,
  );
});

it.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['DE', 'a4'],
  [null, 'a4'],
])('uses the paper of region %s', (regionCode, expected) => {
  expect(getRegionPaper(regionCode)).toBe(expected);
});

it.each([
  [0, { origin: [60, 120], width: 25, height: 50 }],
  [90, { origin: [60, 70], width: 50, height: 25 }],
  [270, { origin: [85, 120], width: 50, height: 25 }],
  [358, { origin: [60, 120], width: 25, height: 50 }],
])('lays a word at %i° over its pixels', (angle, expected) => {
  const textBlock = { ...createTextBlock('word', { x: 0.5, y: 0.5, w: 0.25, h: 0.5 }), angle };
  const placement = { page: { textBlocks: [textBlock] }, box: { x: 10, y: 20, w: 100, h: 100 } };
  expect(layoutTextLayer({ placements: [placement] })).toMatchObject([expected]);
});

it('keeps a gap between words whose boxes overlap', () => {
  const words = [0.1, 0.38].map((x) => ({ text: 'word', box: { x, y: 0.1, w: 0.3, h: 0.1 } }));
  const placement = {
    page: { textBlocks: [{ words, angle: 0 }] },
    box: { x: 0, y: 0, w: 100, h: 100 },
  };
  const [first, second] = layoutTextLayer({ placements: [placement] });
  expect(first.origin[0] + first.width).toBeLessThan(second.origin[0]);
});
