import { expect, it } from 'vitest';
import { getBoxCenter } from '../geometry';
import { getDraggedBox, isBoxLargeEnough, startBoxDrag, startDrawing } from './boxDrag';

const DISPLAY_SIZE = { width: 400, height: 400 };
const BOX = { x: 0.25, y: 0.25, w: 0.5, h: 0.25 };

it('draws a box in any direction', () => {
  expect(getDraggedBox(startDrawing([0.75, 0.5]), [0.25, 0.25])).toEqual(BOX);
});

it('clips a drawing that starts and ends off the page', () => {
  expect(getDraggedBox(startDrawing([-1, -1]), [2, 2])).toEqual({ x: 0, y: 0, w: 1, h: 1 });
});

it('moves a box as far as the edge of the page', () => {
  const drag = startBoxDrag(BOX, getBoxCenter(BOX), DISPLAY_SIZE);

  expect(getDraggedBox(drag, [2, 0.5])).toEqual({ ...BOX, x: 0.5, y: 0.375 });
});

it('resizes a box from a corner and keeps the opposite one', () => {
  const drag = startBoxDrag(BOX, [0.25, 0.5], DISPLAY_SIZE);

  expect(getDraggedBox(drag, [0, 1])).toEqual({ x: 0, y: 0.25, w: 0.75, h: 0.75 });
});

it('moves a box that is smaller than its handles when its centre is dragged', () => {
  const smallBox = { x: 0.5, y: 0.5, w: 0.05, h: 0.02 };

  expect(startBoxDrag(smallBox, getBoxCenter(smallBox), DISPLAY_SIZE).kind).toBe('move');
});

it('ignores a drag that starts away from the box', () => {
  expect(startBoxDrag(BOX, [0.5, 0.75], DISPLAY_SIZE)).toBeNull();
});

it('rejects a box without visible height', () => {
  expect(isBoxLargeEnough({ ...BOX, h: 0.001 }, DISPLAY_SIZE)).toBe(false);
});
