import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';
import {
  createHomography,
  getBoxCorners,
  getDistance,
  projectPoint,
  scaleQuad,
} from '@/core/geometry';
import { createPixelSource } from '@/imaging/sampling';
import { renderImage } from '@/imaging/toolkit';

// A scene is a list of layers, and a layer is a list of filled polygons in 0–1 of the photo.

export const SCENE_SIZE = { width: 768, height: 1024 };

export function createPolygon(color, points) {
  return [{ color, points }];
}

export function createRectangle(color, x, y, w, h) {
  return createPolygon(color, getBoxCorners({ x, y, w, h }));
}

export function createBackground(color) {
  return createRectangle(color, 0, 0, 1, 1);
}

export function createEllipse(color, [x, y], radiusX, radiusY) {
  const angles = Array.from({ length: 32 }, (_, index) => (index * Math.PI) / 16);
  return createPolygon(
    color,
    angles.map((angle) => [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)]),
  );
}

/** Calls `createShape` with `count` reproducible triples of numbers from 0 to 1. */
export function createRandomShapes(count, createShape) {
  const fraction = fc.noBias(fc.nat(1000)).map((value) => value / 1000);
  return fc
    .sample(fc.tuple(fraction, fraction, fraction), { seed: 1, numRuns: count })
    .flatMap(createShape);
}

/** Rows of word-like marks between `top` and `bottom`. */
export function createPrint(color, top, bottom, lineHeight = 0.03) {
  const wordsPerLine = 16;
  const lineCount = Math.round((bottom - top) / lineHeight);
  return createRandomShapes(lineCount * wordsPerLine, ([shift, length], index) => {
    const x = 0.1 + 0.05 * (index % wordsPerLine) + 0.015 * shift;
    const y = top + lineHeight * Math.floor(index / wordsPerLine);
    return createRectangle(color, x, y, 0.01 + 0.02 * length, lineHeight * 0.4);
  });
}

/** Projects `layers`, in 0–1 of a paper, onto `corners` of the photo. */
export function projectLayers(corners, layers) {
  const homography = createHomography(corners);
  return layers.flat().map(({ color, points }) => ({
    color,
    points: points.map((point) => projectPoint(homography, point)),
  }));
}

export function renderScene(layers, size = SCENE_SIZE) {
  const image = renderImage(size, (canvas, track) => {
    const paint = track(Skia.Paint());
    canvas.scale(size.width, size.height);
    for (const { color, points } of layers.flat()) {
      paint.setColor(Skia.Color(color));
      canvas.drawPath(track(Skia.Path.MakeFromSVGString(`M${points.join('L')}Z`)), paint);
    }
  });
  return createPixelSource(image);
}

/** The largest distance, in scene pixels, between corresponding corners. */
export function getCornerError(actual, expected) {
  if (!actual) return Infinity;
  const expectedPixels = scaleQuad(expected, SCENE_SIZE);
  return Math.max(
    ...scaleQuad(actual, SCENE_SIZE).map((corner, index) =>
      getDistance(corner, expectedPixels[index]),
    ),
  );
}
