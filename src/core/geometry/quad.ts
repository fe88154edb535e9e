import type { Point, Quad, QuarterTurns, Size } from './types';

export const FULL_FRAME: Quad = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function mapQuad(quad: Quad, transform: (corner: Point, index: number) => Point): Quad {
  return [
    transform(quad[0], 0),
    transform(quad[1], 1),
    transform(quad[2], 2),
    transform(quad[3], 3),
  ];
}

export function scaleQuad(quad: Quad, { width, height }: Size): Quad {
  return mapQuad(quad, ([x, y]) => [x * width, y * height]);
}

/** Reorders `corners` so that the page straightened from them is rotated clockwise. */
export function rotateCorners(corners: Quad, quarterTurns: QuarterTurns): Quad {
  return mapQuad(corners, (_, index) => corners[(index + 4 - quarterTurns) % 4]);
}

export function getPolygonArea(points: readonly Point[]): number {
  const doubledArea = points.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    return sum + x * nextY - nextX * y;
  }, 0);
  return Math.abs(doubledArea) / 2;
}

/** True for a convex quad in clockwise order; any other quad would fold or mirror the page. */
export function isConvexQuad(quad: Quad): boolean {
  return quad.every(([x, y], index) => {
    const [nextX, nextY] = quad[(index + 1) % 4];
    const [lastX, lastY] = quad[(index + 2) % 4];
    return (nextX - x) * (lastY - nextY) - (nextY - y) * (lastX - nextX) > 0;
  });
}
