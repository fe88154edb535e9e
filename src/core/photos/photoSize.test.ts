import { expect, it } from 'vitest';
import { getStoredPhotoSize } from './photoSize';

it.each([
  ['keeps a 12 MP photo whole', [4032, 3024], [4032, 3024]],
  ['scales a 48 MP photo down', [8000, 6000], [4096, 3072]],
  ['keeps the width of a 1:10 receipt', [1000, 10_000], [1000, 10_000]],
  ['keeps at least one pixel on each side', [1, 60_000], [1, 12_288]],
])('getStoredPhotoSize %s', (_, [width, height], [expectedWidth, expectedHeight]) => {
  expect(getStoredPhotoSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
