export type Point = readonly [x: number, y: number];

/** Four corners, clockwise from the top left. */
export type Quad = readonly [Point, Point, Point, Point];

/** An axis-aligned rectangle. Stored boxes are normalised to 0–1 of their image. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Clockwise rotation in steps of 90°. */
export type QuarterTurns = 0 | 1 | 2 | 3;
