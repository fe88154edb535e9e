import { expect, it } from 'vitest';
import { createHomography, projectPoint } from '@/core/geometry';
import { runWithDisposal } from './disposal';
import { createImage } from './pixels';
import { sampleQuad } from './sampling';

const IMAGE_SIDE = 1024;
const OUTPUT_SIZE = { width: 150, height: 150 };
const TRAPEZOID = [
  [0.2, 0.1],
  [0.8, 0.1],
  [0.95, 0.9],
  [0.05, 0.9],
];

/** Samples an image whose gray level depends only on x, and returns the levels row by row. */
function sampleColumns(getLevel: (x: number) => number, quad) {
  const data = new Uint8Array(4 * IMAGE_SIDE ** 2).map((_, offset) =>
    offset % 4 === 3 ? 255 : getLevel(Math.floor(offset / 4) % IMAGE_SIDE),
  );
  const sample = runWithDisposal((track) =>
    sampleQuad(
      track(createImage({ width: IMAGE_SIDE, height: IMAGE_SIDE, data })),
      quad,
      OUTPUT_SIZE,
    ),
  );
  return [...sample.data.filter((_, offset) => offset % 4 === 0)];
}

it('averages fine stripes when it scales down in perspective', () => {
  const levels = sampleColumns((x) => 255 * (x % 2), TRAPEZOID);

  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(4);
});

it('follows the perspective of the quad', () => {
  const { width, height } = OUTPUT_SIZE;
  const homography = createHomography(TRAPEZOID);

  const levels = sampleColumns((x) => (255 * x) / IMAGE_SIDE, TRAPEZOID);

  const errors = levels.map((level, index) => {
    const point = [((index % width) + 0.5) / width, (Math.floor(index / width) + 0.5) / height];
    return Math.abs(level - 255 * projectPoint(homography, point)[0]);
  });
  expect(Math.max(...errors)).toBeLessThan(3);
});

it('repeats the border outside the image', () => {
  const levels = sampleColumns(
    () => 200,
    [
      [-0.5, -0.5],
      [1, 0],
      [1, 1],
      [0, 1],
    ],
  );

  expect(new Set(levels)).toEqual(new Set([200]));
});
