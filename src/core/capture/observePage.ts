import { detectCorners, type RgbaImage } from '../edges';
import { mapQuad, rotateBox, type Point, type Quad, type QuarterTurns } from '../geometry';
import { measureEdgeSharpness } from './edgeSharpness';
import { createPageSignature, type PageSignature } from './pageSignature';

export interface PageObservation {
  /** Normalised to the preview. */
  corners: Quad;
  signature: PageSignature;
  isSharp: boolean;
}

const MIN_EDGE_SHARPNESS = 0.4;

function rotatePoint([x, y]: Point, quarterTurns: QuarterTurns): Point {
  const rotated = rotateBox({ x, y, w: 0, h: 0 }, quarterTurns);
  return [rotated.x, rotated.y];
}

/** Finds the page in a camera frame that the preview shows rotated by `quarterTurns`. */
export function observePage(frame: RgbaImage, quarterTurns: QuarterTurns): PageObservation | null {
  const corners = detectCorners(frame);
  if (!corners) return null;
  return {
    corners: mapQuad(corners, (corner) => rotatePoint(corner, quarterTurns)),
    signature: createPageSignature(frame, corners),
    isSharp: measureEdgeSharpness(frame, corners) >= MIN_EDGE_SHARPNESS,
  };
}
