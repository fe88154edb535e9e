import { describe, expect, it } from 'vitest';
import { getBoxCorners } from '../geometry';
import { getHandlePoint, isValidCrop, moveHandle } from './cropHandles';

const CORNERS = getBoxCorners({ x: 0.25, y: 0.25, w: 0.5, h: 0.5 });

it('puts the handle of a side at its midpoint', () => {
  expect(getHandlePoint(CORNERS, [3, 0])).toEqual([0.25, 0.5]);
});

describe('moveHandle', () => {
  it('moves only the dragged corner', () => {
    expect(moveHandle(CORNERS, [0], [0.125, -0.125])).toEqual([
      [0.375, 0.125],
      ...CORNERS.slice(1),
    ]);
  });

  it('moves a side only across its direction', () => {
    const expectedCorners = getBoxCorners({ x: 0.25, y: 0.5, w: 0.5, h: 0.25 });
    expect(moveHandle(CORNERS, [0, 1], [0.125, 0.25])).toEqual(expectedCorners);
  });

  it('stops at the border of the photo', () => {
    expect(moveHandle(CORNERS, [1], [3, -3])[1]).toEqual([1, 0]);
  });

  it('keeps a corner that was detected outside the photo', () => {
    const corners = getBoxCorners({ x: -0.125, y: 0.25, w: 0.5, h: 0.5 });
    expect(moveHandle(corners, [0], [0, 0.125])[0]).toEqual([-0.125, 0.375]);
  });
});

describe('isValidCrop', () => {
  it('accepts a convex quad', () => {
    expect(isValidCrop(CORNERS)).toBe(true);
  });

  it('rejects a corner dragged across the diagonal', () => {
    expect(isValidCrop(moveHandle(CORNERS, [0], [0.4, 0.4]))).toBe(false);
  });

  it('rejects a side dragged onto the opposite side', () => {
    expect(isValidCrop(moveHandle(CORNERS, [0, 1], [0, 0.499]))).toBe(false);
  });
});
