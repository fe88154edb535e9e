import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { getIntersectionArea, scaleBox, type Box } from '@/core/geometry';
import { renderRedaction } from './renderRedaction';

const SIZE = { width: 96, height: 64 };

async function createPageUri(getGray: (x: number, y: number) => number): Promise<string> {
  const pixels = Uint8Array.from({ length: SIZE.width * SIZE.height }, (_, index) =>
    getGray(index % SIZE.width, Math.floor(index / SIZE.width)),
  );
  const png = await sharp(pixels, { raw: { ...SIZE, channels: 1 } })
    .png()
    .toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

async function readGray(jpeg: Uint8Array, x: number, y: number): Promise<number> {
  return (await sharp(jpeg).grayscale().raw().toBuffer())[y * SIZE.width + x];
}

/** True also for a pixel that a box covers only in part. */
function isTouched(boxes: Box[], x: number, y: number): boolean {
  return boxes.some((box) => getIntersectionArea(scaleBox(box, SIZE), { x, y, w: 1, h: 1 }) > 1e-9);
}

const createFraction = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const boxArbitrary = fc.record({
  x: createFraction(-0.2, 0.9),
  y: createFraction(-0.2, 0.9),
  w: createFraction(0.01, 0.8),
  h: createFraction(0.01, 0.8),
});

describe.each(['solid', 'blur'] as const)('renderRedaction in the %s style', (style) => {
  it('gives identical bytes for two pages that differ only under the boxes', async () => {
    const property = fc.asyncProperty(
      fc.array(boxArbitrary, { minLength: 1, maxLength: 6 }),
      fc.integer({ min: 1, max: 255 }),
      async (boxes, stride) => {
        const getGray = (x: number, y: number) => (x * stride + y * 31) % 256;
        const firstUri = await createPageUri(getGray);
        const secondUri = await createPageUri((x, y) =>
          isTouched(boxes, x, y) ? 255 - getGray(x, y) : getGray(x, y),
        );

        const first = await renderRedaction(firstUri, boxes, style);
        const second = await renderRedaction(secondUri, boxes, style);

        expect(Buffer.compare(first.bytes, second.bytes)).toBe(0);
      },
    );
    await fc.assert(property, { seed: 4471, numRuns: 60 });
  });

  it('keeps the size and the pixels away from the boxes', async () => {
    const uri = await createPageUri(() => 200);

    const result = await renderRedaction(uri, [{ x: 0, y: 0, w: 0.3, h: 0.3 }], style);

    expect(result).toMatchObject(SIZE);
    expect(await readGray(result.bytes, 80, 50)).toBeCloseTo(200, -1);
  });

  it('darkens a white page under a box that covers all of it', async () => {
    const uri = await createPageUri(() => 255);

    const result = await renderRedaction(uri, [{ x: 0, y: 0, w: 1, h: 1 }], style);

    expect(await readGray(result.bytes, 48, 32)).toBeLessThan(200);
  });

  it('writes no EXIF data', async () => {
    const result = await renderRedaction(await createPageUri(() => 255), [], style);

    expect((await sharp(result.bytes).metadata()).exif).toBeUndefined();
  });
});

it('paints solid boxes black', async () => {
  const uri = await createPageUri(() => 255);

  const result = await renderRedaction(uri, [{ x: 0.25, y: 0.25, w: 0.5, h: 0.5 }], 'solid');

  expect(await readGray(result.bytes, 48, 32)).toBe(0);
});
