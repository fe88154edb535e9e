import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createDetection } from '../../../test/helpers/detections';
import {
  clampBox,
  containsPoint,
  createHomography,
  FULL_FRAME,
  getBoxCorners,
  invertHomography,
  isConvexQuad,
  padBox,
  projectPoint,
  rotateBox,
  rotateCorners,
} from '../geometry';
import { placeDetections } from './placement';

const createFraction = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const [low, high] = [createFraction(-0.2, 0.48), createFraction(0.52, 1.2)];
const quadArbitrary = fc
  .tuple(fc.tuple(low, low), fc.tuple(high, low), fc.tuple(high, high), fc.tuple(low, high))
  .filter(isConvexQuad);
const unitFraction = createFraction(0.01, 0.99);

it.each([1, 2, 3] as const)('follows a page that is rotated by %i quarter turns', (turns) => {
  const detection = createDetection();

  const [{ box }] = placeDetections([detection], rotateCorners(FULL_FRAME, turns));

  expect(box).toEqual(rotateBox(detection.box, turns));
});

it('leaves out a box that is cropped away', () => {
  const bottomHalf = getBoxCorners({ x: 0, y: 0.5, w: 1, h: 0.5 });

  expect(placeDetections([createDetection()], bottomHalf)).toEqual([]);
});

it('leaves out a dismissed suggestion', () => {
  expect(placeDetections([createDetection({ dismissed: true })], FULL_FRAME)).toEqual([]);
});

it('covers a box that crosses the vanishing line of the new crop', () => {
  const steepCrop = [
    [0.45, 0.5],
    [0.55, 0.5],
    [0.9, 0.9],
    [0.1, 0.9],
  ] as const;
  const wholePhoto = createDetection({ box: { x: 0, y: 0, w: 1, h: 1 } });

  expect(placeDetections([wholePhoto], steepCrop)[0].box).toEqual({ x: 0, y: 0, w: 1, h: 1 });
});

it('covers under any crop every point of the photo that the box covered', () => {
  const property = fc.property(
    fc.record({ oldCorners: quadArbitrary, newCorners: quadArbitrary, radius: unitFraction }),
    fc.tuple(unitFraction, unitFraction),
    ({ oldCorners, newCorners, radius }, oldPoint) => {
      const photoPoint = projectPoint(createHomography(oldCorners), oldPoint);
      const newPoint = projectPoint(invertHomography(createHomography(newCorners)), photoPoint);
      fc.pre(newPoint.every((coordinate) => coordinate > 0 && coordinate < 1));
      const box = clampBox(padBox({ x: oldPoint[0], y: oldPoint[1], w: 0, h: 0 }, radius));

      const [placed] = placeDetections(
        [createDetection({ box, pageCorners: oldCorners })],
        newCorners,
      );

      expect(containsPoint(placed.box, newPoint)).toBe(true);
    },
  );
  fc.assert(property, { seed: 4471, numRuns: 2000 });
});
