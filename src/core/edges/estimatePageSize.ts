import {
  createHomography,
  getDistance,
  getPolygonArea,
  mapQuad,
  scaleQuad,
  scaleSize,
  type Quad,
  type Size,
} from '../geometry';
import { clamp } from '../math';
import type { ScanMode } from '../model';

const A4_RATIO = 297 / 210;
const LETTER_RATIO = 11 / 8.5;
const ID_1_RATIO = 85.6 / 53.98;
const PASSPORT_RATIO = 125 / 88;
const US_BUSINESS_CARD_RATIO = 3.5 / 2;

/** Long side over short side. Receipts have no standard length. */
const STANDARD_RATIOS: Record<ScanMode, readonly number[]> = {
  document: [A4_RATIO, LETTER_RATIO, ID_1_RATIO],
  id: [ID_1_RATIO, PASSPORT_RATIO],
  card: [ID_1_RATIO, US_BUSINESS_CARD_RATIO],
  receipt: [],
};
const SNAP_TOLERANCE = 0.035;
/** A crop that covers this much of the photo is the image itself, whose proportions are exact. */
const FULL_FRAME_AREA = 0.99;

/** About 200 dpi on A4. A limit on area, unlike one on the long side, leaves a receipt readable. */
const MAX_PIXEL_COUNT = 4_000_000;
const MAX_SIDE = 8192;

/** Focal lengths are in photo diagonals; 0.68 is a 29 mm equivalent lens. */
const TYPICAL_FOCAL_LENGTH = 0.68;
const MIN_FOCAL_LENGTH = 0.4;
const MAX_FOCAL_LENGTH = 2;
/** Standard deviation of the squared focal length among phone photos. */
const SQUARED_FOCAL_LENGTH_DEVIATION = 0.4;
/** Standard deviation of the cosine of a corner's angle, from curled paper and corner errors. */
const CORNER_COSINE_DEVIATION = 0.01;

/**
 * Returns width over height of the rectangle that projects onto `corners` (Zhang and He,
 * "Whiteboard scanning and image enhancement"). The focal length follows from the sides being
 * perpendicular; that equation is singular in a near-frontal view, so it is solved with a prior.
 */
function estimateAspectRatio(corners: Quad, { width, height }: Size): number {
  const diagonal = Math.hypot(width, height);
  const [ux, vx, , uy, vy, , uz, vz] = createHomography(
    mapQuad(corners, ([x, y]) => [((x - 0.5) * width) / diagonal, ((y - 0.5) * height) / diagonal]),
  );
  const priorWeight =
    ((Math.hypot(ux, uy) * Math.hypot(vx, vy) * CORNER_COSINE_DEVIATION) /
      SQUARED_FOCAL_LENGTH_DEVIATION) **
    2;
  const squaredFocalLength = clamp(
    (priorWeight * TYPICAL_FOCAL_LENGTH ** 2 - uz * vz * (ux * vx + uy * vy)) /
      (priorWeight + (uz * vz) ** 2),
    MIN_FOCAL_LENGTH ** 2,
    MAX_FOCAL_LENGTH ** 2,
  );
  const focalLength = Math.sqrt(squaredFocalLength);
  return Math.hypot(ux, uy, uz * focalLength) / Math.hypot(vx, vy, vz * focalLength);
}

function snapAspectRatio(aspectRatio: number, mode: ScanMode): number {
  return (
    STANDARD_RATIOS[mode]
      .map((ratio) => (aspectRatio >= 1 ? ratio : 1 / ratio))
      .find((ratio) => Math.abs(aspectRatio / ratio - 1) <= SNAP_TOLERANCE) ?? aspectRatio
  );
}

/** Returns the pixel size of the straightened page, with the paper's true proportions. */
export function estimatePageSize(corners: Quad, photoSize: Size, mode: ScanMode): Size {
  const [topLeft, topRight, bottomRight, bottomLeft] = scaleQuad(corners, photoSize);
  const width = Math.max(1, getDistance(topLeft, topRight), getDistance(bottomLeft, bottomRight));
  const height = Math.max(1, getDistance(topLeft, bottomLeft), getDistance(topRight, bottomRight));

  let aspectRatio = estimateAspectRatio(corners, photoSize);
  // Collinear corners have no homography.
  if (!Number.isFinite(aspectRatio) || aspectRatio === 0) aspectRatio = width / height;
  if (getPolygonArea(corners) < FULL_FRAME_AREA) aspectRatio = snapAspectRatio(aspectRatio, mode);

  // The foreshortened axis is stretched, so that neither axis loses resolution.
  const pageWidth = Math.max(width, height * aspectRatio);
  const pageHeight = pageWidth / aspectRatio;
  const scale = Math.min(
    1,
    Math.sqrt(MAX_PIXEL_COUNT / (pageWidth * pageHeight)),
    MAX_SIDE / Math.max(pageWidth, pageHeight),
  );
  return scaleSize({ width: pageWidth, height: pageHeight }, scale);
}
