import { describe, expect, it } from 'vitest';
import { FULL_FRAME, getBoxCorners, rotateCorners } from '../geometry';
import { alignCorners, getPhotoBox } from './corners';

describe('alignCorners', () => {
  it.each([0, 1, 2, 3])('keeps a rotation of %i quarter turns', (turns) => {
    const reference = rotateCorners(getBoxCorners({ x: 0.6, y: 0.7, w: 0.3, h: 0.1 }), turns);
    expect(alignCorners(FULL_FRAME, reference)).toEqual(rotateCorners(FULL_FRAME, turns));
  });
});

describe('getPhotoBox', () => {
  const photoSize = { width: 3000, height: 4000 };
  const bounds = { width: 320, height: 600 };

  it('centres the photo inside the margin', () => {
    expect(getPhotoBox(photoSize, bounds, { margin: 10 })).toEqual({
      x: 10,
      y: 100,
      w: 300,
      h: 400,
    });
  });

  it('leaves room for a corner outside the photo', () => {
    const corners = getBoxCorners({ x: -0.25, y: 0, w: 1, h: 1 });
    const box = getPhotoBox(photoSize, bounds, { corners, margin: 10 });
    expect(box.x - 0.25 * box.w).toBeCloseTo(10);
  });
});
