import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { containsPoint } from '../geometry';
import { deriveReference, fillPattern, layoutWatermark } from '.';
import { wrapText } from './wrapText';

const A4_AREA = { x: 0, y: 0, w: 1400, h: 1980 };
const measureText = (text) => [...text].length * 0.6;
const createSentence = (purpose) => `For ${purpose} use only. Not valid otherwise.`;

function createLayout({ text = createSentence('flat rental'), seed = 'seed', area = A4_AREA }) {
  return layoutWatermark({
    text,
    seed,
    area,
    preferredFontSize: Math.min(area.w, area.h) / 20,
    measureText,
  });
}

function listLineCorners({ fontSize, angle }, text, [centerX, centerY]) {
  return [-0.5, 0.5].flatMap((side) =>
    [-0.5, 0.5].map((edge) => {
      const [x, y] = [side * measureText(text) * fontSize, edge * fontSize];
      return [
        centerX + x * Math.cos(angle) - y * Math.sin(angle),
        centerY + x * Math.sin(angle) + y * Math.cos(angle),
      ];
    }),
  );
}

function hasCompleteTile(layout, area) {
  return layout.lines[0].centers.some((_, tileIndex) =>
    layout.lines.every(({ text, centers }) =>
      listLineCorners(layout, text, centers[tileIndex]).every((corner) =>
        containsPoint(area, corner),
      ),
    ),
  );
}

describe('layoutWatermark', () => {
  it('runs diagonally across a page', () => {
    const degrees = Math.abs((createLayout({}).angle * 180) / Math.PI);
    expect(degrees).toBeGreaterThan(15);
    expect(degrees).toBeLessThan(60);
  });

  it('shows the whole sentence at least once on a page of any shape', () => {
    const side = fc.integer({ min: 300, max: 8000 });
    const area = fc.record({ x: fc.nat(500), y: fc.nat(500), w: side, h: side });
    const purpose = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60, size: 'max' });
    fc.assert(
      fc.property(
        fc.record({ area, text: purpose.map(createSentence), seed: fc.uuid() }),
        (input) => hasCompleteTile(createLayout(input), input.area),
      ),
      { seed: 1 },
    );
  });

  it.each([
    ['card', { w: 950, h: 600 }],
    ['long receipt', { w: 530, h: 5300 }],
    ['wide strip', { w: 5300, h: 530 }],
  ])('keeps a 60-character purpose legible on a %s', (_, size) => {
    const layout = createLayout({
      text: createSentence('W'.repeat(60)),
      area: { x: 0, y: 0, ...size },
    });
    expect(layout.fontSize).toBeGreaterThan(20);
  });

  it('repeats the sentence along the whole of a long page', () => {
    const [{ centers }] = createLayout({ area: { x: 0, y: 0, w: 500, h: 5000 } }).lines;
    const coveredBands = centers.map(([, y]) => Math.floor(y / 500));
    expect(coveredBands).toEqual(expect.arrayContaining([...Array(10).keys()]));
  });

  it('varies the tiling with the seed', () => {
    expect(createLayout({ seed: 'a' })).not.toEqual(createLayout({ seed: 'b' }));
  });
});

describe('wrapText', () => {
  it('breaks between words', () => {
    expect(wrapText('For flat rental use only.', 9, measureText)).toEqual([
      'For flat rental',
      'use only.',
    ]);
  });

  it.each(['租', 'กี่', '👩🏽‍💻', '🇬🇧'])('breaks a long run of %s between graphemes', (grapheme) => {
    expect(wrapText(grapheme.repeat(30), 0, measureText)).toEqual(Array(30).fill(grapheme));
  });
});

describe('fillPattern', () => {
  it.each(['$& $1 $$', '{date}', '<script>"\'', '../%_', '(.*)', '🏠'])(
    'keeps %s as text',
    (purpose) => {
      expect(fillPattern('For {purpose}.', { purpose, recipient: '', date: 'today' })).toBe(
        `For ${purpose}.`,
      );
    },
  );

  it('replaces line breaks and control characters with a space', () => {
    expect(fillPattern('{purpose}', { purpose: 'a\n\tb\0c', recipient: '', date: '' })).toBe(
      'a b c',
    );
  });
});

it('derives a different reference for each copy', () => {
  const references = Array.from({ length: 200 }, (_, index) => deriveReference(String(index)));
  expect(new Set(references).size).toBe(200);
});
