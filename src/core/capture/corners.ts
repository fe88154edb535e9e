import {
  fitSize,
  FULL_FRAME,
  getBoundingBox,
  getDistance,
  rotateCorners,
  type Box,
  type Quad,
  type Size,
} from '../geometry';
import { getSum } from '../math';

export function getMaxCornerDistance(a: Quad, b: Quad): number {
  return Math.max(...a.map((corner, index) => getDistance(corner, b[index])));
}

/** Reorders `corners` to start where `reference` starts, which keeps the page's rotation. */
export function alignCorners(corners: Quad, reference: Quad): Quad {
  const getError = (quad: Quad) =>
    getSum(quad.map((corner, index) => getDistance(corner, reference[index]) ** 2));
  return ([1, 2, 3] as const)
    .map((quarterTurns) => rotateCorners(corners, quarterTurns))
    .reduce((best, quad) => (getError(quad) < getError(best) ? quad : best), corners);
}

/** Where to show a photo so that it, and any of `corners` outside it, is centred in `bounds`. */
export function getPhotoBox(
  photoSize: Size,
  bounds: Size,
  { corners = FULL_FRAME, margin = 0 } = {},
): Box {
  const extent = getBoundingBox([...FULL_FRAME, ...corners]);
  const extentSize = fitSize(
    { width: photoSize.width * extent.w, height: photoSize.height * extent.h },
    { width: bounds.width - 2 * margin, height: bounds.height - 2 * margin },
  );
  const w = extentSize.width / extent.w;
  const h = extentSize.height / extent.h;
  return {
    x: (bounds.width - extentSize.width) / 2 - extent.x * w,
    y: (bounds.height - extentSize.height) / 2 - extent.y * h,
    w,
    h,
  };
}
