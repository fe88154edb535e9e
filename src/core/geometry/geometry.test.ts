import { describe, expect, it } from 'vitest';
import {
  clampBox,
  createHomography,
  FULL_FRAME,
  getCoverage,
  invertHomography,
  isConvexQuad,
  limitSize,
  projectPoint,
  rotateBox,
  rotateCorners,
} from '.';

const SKEWED_QUAD = [
  [0.2, 0.1],
  [0.8, 0.2],
  [0.9, 0.9],
  [0.1, 0.7],
];
const closeToPoint = (point) => point.map((value) => expect.closeTo(value));

describe('homography', () => {
  it('maps the unit square onto the quad', () => {
    const matrix = createHomography(SKEWED_QUAD);
    expect(FULL_FRAME.map((corner) => projectPoint(matrix, corner))).toEqual(
      SKEWED_QUAD.map(closeToPoint),
    );
  });

  it('is undone by its inverse', () => {
    const matrix = createHomography(SKEWED_QUAD);
    const projected = projectPoint(matrix, [0.3, 0.6]);
    expect(projectPoint(invertHomography(matrix), projected)).toEqual(closeToPoint([0.3, 0.6]));
  });
});

describe('clockwise rotation', () => {
  it('makes the bottom-left corner the first corner', () => {
    expect(rotateCorners(FULL_FRAME, 1)[0]).toEqual([0, 1]);
  });

  it('moves a top-left box to the top right', () => {
    expect(rotateBox({ x: 0, y: 0, w: 0.5, h: 0.25 }, 1)).toEqual({
      x: 0.75,
      y: 0,
      w: 0.25,
      h: 0.5,
    });
  });
});

describe('isConvexQuad', () => {
  it('accepts a clockwise convex quad', () => {
    expect(isConvexQuad(SKEWED_QUAD)).toBe(true);
  });

  it('rejects a mirrored quad', () => {
    expect(isConvexQuad([...SKEWED_QUAD].reverse())).toBe(false);
  });
});

it('clampBox clips a box to the image', () => {
  expect(clampBox({ x: -0.5, y: 0.5, w: 1, h: 1 })).toEqual({ x: 0, y: 0.5, w: 0.5, h: 0.5 });
});

it('getCoverage is relative to the target', () => {
  expect(getCoverage({ x: 0, y: 0, w: 2, h: 1 }, { x: 1, y: 0, w: 9, h: 9 })).toBe(0.5);
});

it('limitSize does not enlarge', () => {
  expect(limitSize({ width: 30, height: 40 }, 100)).toEqual({ width: 30, height: 40 });
});
