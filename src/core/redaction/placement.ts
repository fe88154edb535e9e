import {
  clampBox,
  createHomography,
  getBoundingBox,
  getBoxArea,
  getBoxCorners,
  invertHomography,
  projectPoint,
  type Box,
  type Homography,
  type Point,
  type Quad,
} from '../geometry';
import type { Detection } from '../model';

const MIN_PROJECTIVE_WEIGHT = 1e-3;

/** Cuts `polygon` at the vanishing line of `matrix`, beyond which points would be mirrored. */
function clipAtVanishingLine(polygon: readonly Point[], matrix: Homography): Point[] {
  const getMargin = ([x, y]: Point) =>
    matrix[6] * x + matrix[7] * y + matrix[8] - MIN_PROJECTIVE_WEIGHT;
  return polygon.flatMap((point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    const [margin, nextMargin] = [getMargin(point), getMargin(next)];
    const points = margin >= 0 ? [point] : [];
    if (margin * nextMargin < 0) {
      const fraction = margin / (margin - nextMargin);
      points.push([
        point[0] + fraction * (next[0] - point[0]),
        point[1] + fraction * (next[1] - point[1]),
      ]);
    }
    return points;
  });
}

function isSameQuad(a: Quad, b: Quad): boolean {
  return a.every(([x, y], index) => x === b[index][0] && y === b[index][1]);
}

/** The box that covers the same part of the photo on a page cropped to `corners`. Not clipped. */
export function projectDetection({ box, pageCorners }: Detection, corners: Quad): Box {
  if (isSameQuad(pageCorners, corners)) return box;
  const pageToPhoto = createHomography(pageCorners);
  const photoToPage = invertHomography(createHomography(corners));
  const photoPolygon = getBoxCorners(box).map((corner) => projectPoint(pageToPhoto, corner));
  const points = clipAtVanishingLine(photoPolygon, photoToPage).map((point) =>
    projectPoint(photoToPage, point),
  );
  return points.length > 0 ? getBoundingBox(points) : { x: 0, y: 0, w: 0, h: 0 };
}

/**
 * The stored `detections` of a page as they appear when it is cropped to `corners`. Stored boxes
 * are not rewritten by a crop, so one that is cropped away returns with a wider crop.
 */
export function placeDetections(detections: readonly Detection[], corners: Quad): Detection[] {
  return detections
    .filter((detection) => !detection.dismissed)
    .map((detection) => ({
      ...detection,
      box: clampBox(projectDetection(detection, corners)),
      pageCorners: corners,
    }))
    .filter(({ box }) => getBoxArea(box) > 0);
}

export function getHiddenBoxes(detections: readonly Detection[]): Box[] {
  return detections.filter(({ hidden }) => hidden).map(({ box }) => box);
}
