import { expect, it } from 'vitest';
import {
  createBackground,
  createPolygon,
  getCornerError,
  renderScene,
  SCENE_SIZE,
} from '../../../test/helpers/pageScenes';
import { mapQuad, scaleQuad } from '../geometry';
import { refineCorners } from './refineCorners';
import { normalizeQuad } from './segments';

const DETECTION_PIXEL_SIZE = 4;
const DESK = createBackground('#555');
const TRUE_CORNERS = [
  [0.2, 0.15],
  [0.8, 0.2],
  [0.85, 0.85],
  [0.1, 0.8],
];
const COARSE_CORNERS = mapQuad(TRUE_CORNERS, ([x, y]) => [x + 0.005, y - 0.003]);

function refineInScene(layers) {
  const corners = refineCorners(
    renderScene(layers),
    scaleQuad(COARSE_CORNERS, SCENE_SIZE),
    DETECTION_PIXEL_SIZE,
  );
  return normalizeQuad(corners, SCENE_SIZE);
}

it('moves corners that are 5 pixels off to within 1.5 pixels', () => {
  const corners = refineInScene([DESK, createPolygon('#fff', TRUE_CORNERS)]);
  expect(getCornerError(corners, TRUE_CORNERS)).toBeLessThan(1.5);
});

it('keeps the corners when the strips show no edge', () => {
  expect(getCornerError(refineInScene([DESK]), COARSE_CORNERS)).toBeCloseTo(0);
});
