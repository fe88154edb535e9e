import type { Point } from '../geometry';
import { clamp, getMedian } from '../math';
import type { RgbaImage } from './types';

export const BYTES_PER_PIXEL = 4;
/** Weight of squared chroma: white paper on a pale desk differs more in tint than in brightness. */
const CHROMA_WEIGHT = 3;

export type ColorDirection = readonly [red: number, green: number, blue: number];

/** The index of the pixel at `point`, or of the nearest one when `point` is outside the image. */
export function getPixelIndex({ width, height }: RgbaImage, point: Point): number {
  return (
    clamp(Math.floor(point[1]), 0, height - 1) * width + clamp(Math.floor(point[0]), 0, width - 1)
  );
}

export function getLuma(data: Uint8Array, index: number): number {
  const offset = index * BYTES_PER_PIXEL;
  return (data[offset] + data[offset + 1] + data[offset + 2]) / 3;
}

/** Inner product of two RGB differences in a luma and chroma space. */
function multiplyColors(r1: number, g1: number, b1: number, r2: number, g2: number, b2: number) {
  const lumaProduct = ((r1 + g1 + b1) * (r2 + g2 + b2)) / 9;
  return lumaProduct + CHROMA_WEIGHT * (r1 * r2 + g1 * g2 + b1 * b2 - 3 * lumaProduct);
}

/** The color distance, in gray levels, between the pixels at two indices. */
export function getColorStep(data: Uint8Array, firstIndex: number, secondIndex: number): number {
  const first = firstIndex * BYTES_PER_PIXEL;
  const second = secondIndex * BYTES_PER_PIXEL;
  const red = data[second] - data[first];
  const green = data[second + 1] - data[first + 1];
  const blue = data[second + 2] - data[first + 2];
  return Math.sqrt(multiplyColors(red, green, blue, red, green, blue));
}

/** The direction of the median RGB difference between pairs of pixels; shorter when it is faint. */
export function getColorDirection(
  data: Uint8Array,
  fromIndices: readonly number[],
  toIndices: readonly number[],
): ColorDirection {
  const getDifference = (channel: number) =>
    getMedian(
      fromIndices.map(
        (index, pair) =>
          data[toIndices[pair] * BYTES_PER_PIXEL + channel] -
          data[index * BYTES_PER_PIXEL + channel],
      ),
    );
  const red = getDifference(0);
  const green = getDifference(1);
  const blue = getDifference(2);
  const norm = 1 + Math.sqrt(multiplyColors(red, green, blue, red, green, blue));
  return [red / norm, green / norm, blue / norm];
}

/** The cosine of the angle between two color directions. */
export function getColorSimilarity(first: ColorDirection, second: ColorDirection): number {
  return multiplyColors(first[0], first[1], first[2], second[0], second[1], second[2]);
}

function applySobel(data: Uint8Array, offset: number, stride: number, crossStride: number) {
  const after = offset + stride;
  const before = offset - stride;
  return (
    2 * (data[after] - data[before]) +
    (data[after - crossStride] - data[before - crossStride]) +
    (data[after + crossStride] - data[before + crossStride])
  );
}

/** The unit vector along the edge at an interior pixel, from the color structure tensor. */
export function getEdgeTangent({ data, width }: RgbaImage, index: number): Point {
  const offset = index * BYTES_PER_PIXEL;
  const rowStride = width * BYTES_PER_PIXEL;
  const redX = applySobel(data, offset, BYTES_PER_PIXEL, rowStride);
  const greenX = applySobel(data, offset + 1, BYTES_PER_PIXEL, rowStride);
  const blueX = applySobel(data, offset + 2, BYTES_PER_PIXEL, rowStride);
  const redY = applySobel(data, offset, rowStride, BYTES_PER_PIXEL);
  const greenY = applySobel(data, offset + 1, rowStride, BYTES_PER_PIXEL);
  const blueY = applySobel(data, offset + 2, rowStride, BYTES_PER_PIXEL);
  const xx = multiplyColors(redX, greenX, blueX, redX, greenX, blueX);
  const yy = multiplyColors(redY, greenY, blueY, redY, greenY, blueY);
  const xy = multiplyColors(redX, greenX, blueX, redY, greenY, blueY);
  const normalAngle = Math.atan2(2 * xy, xx - yy) / 2;
  return [-Math.sin(normalAngle), Math.cos(normalAngle)];
}
