import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTextBlock } from '../../../test/standIns/recognition';
import { getCoverage, normalizeBox } from '../geometry';
import { getBands, getTiles, joinBands } from './tiles';

const fraction = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);
const side = fc.integer({ min: 400, max: 4000 });

it('puts a small face wholly inside some tile, wherever it is', () => {
  fc.assert(
    fc.property(side, side, fraction, fraction, (width, height, left, top) => {
      const faceSide = 0.05 * Math.max(width, height);
      const pixelBox = {
        x: left * (width - faceSide),
        y: top * (height - faceSide),
        w: faceSide,
        h: faceSide,
      };
      const face = normalizeBox(pixelBox, { width, height });
      const coverages = getTiles({ width, height }, 0.3).map((tile) => getCoverage(face, tile));
      expect(Math.max(...coverages)).toBeCloseTo(1);
    }),
    { seed: 1 },
  );
});

it('takes a line in the overlap once, although the bands split and place it differently', () => {
  const [upper, lower] = getBands({ width: 1000, height: 5000 });
  fc.assert(
    fc.property(fraction, fc.constantFrom(-0.001, 0.001), (position, offset) => {
      const box = { x: 0.1, y: lower.y + position * (upper.h - lower.y), w: 0.4, h: 0.008 };
      const lowerBlocks = ['TOTAL', '9.90'].map((text) =>
        createTextBlock(text, { ...box, y: box.y + offset }),
      );
      const blocks = joinBands([
        { band: upper, textBlocks: [createTextBlock('TOTAL 9.90', box)] },
        { band: lower, textBlocks: lowerBlocks },
      ]);
      expect(blocks.map((block) => block.text).join(' ')).toBe('TOTAL 9.90');
    }),
    { seed: 1, numRuns: 500 },
  );
});
