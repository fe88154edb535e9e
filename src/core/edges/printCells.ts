import type { Point, Quad } from '../geometry';
import { clamp } from '../math';
import { BYTES_PER_PIXEL } from './pixels';
import { getInsideDistance, getQuadSides } from './segments';
import type { RgbaImage } from './types';

const CELL_SIZE = 8;
const CELL_RADIUS = CELL_SIZE * Math.SQRT1_2;
/** The gradient of print in its weakest direction: in gray levels, and relative to its ground. */
const MIN_PRINT_GRADIENT = 4;
const MIN_RELATIVE_GRADIENT = 0.03;

const MIN_PRINT_CELL_COUNT = 5;
const MIN_PRINT_DENSITY = 0.25;
const DESK_DENSITY_FACTOR = 4;

export interface Cell {
  center: Point;
  /** The lightest luma in the cell: the paper, where it holds dark print. */
  groundLuma: number;
  hasPrint: boolean;
}

/**
 * Tests the cell around `center` for detail in every direction (the smaller eigenvalue of the
 * structure tensor). Print has that; straight edges, shadows and wood grain do not.
 */
export function measureCell({ width, height, data }: RgbaImage, center: Point): Cell {
  const left = clamp(Math.round(center[0] - CELL_SIZE / 2), 0, width - CELL_SIZE);
  const top = clamp(Math.round(center[1] - CELL_SIZE / 2), 0, height - CELL_SIZE);
  const rowStride = width * BYTES_PER_PIXEL;
  let groundLuma = 0;
  let xx = 0;
  let yy = 0;
  let xy = 0;
  for (let y = top; y < top + CELL_SIZE; y += 2) {
    for (let x = left; x < left + CELL_SIZE; x += 2) {
      // Green stands in for luma, which takes three times the reads.
      const offset = (y * width + x) * BYTES_PER_PIXEL + 1;
      const topLeft = data[offset];
      const topRight = data[offset + BYTES_PER_PIXEL];
      const bottomLeft = data[offset + rowStride];
      const bottomRight = data[offset + rowStride + BYTES_PER_PIXEL];
      const dx = (topRight + bottomRight - topLeft - bottomLeft) / 2;
      const dy = (bottomLeft + bottomRight - topLeft - topRight) / 2;
      xx += dx * dx;
      yy += dy * dy;
      xy += dx * dy;
      groundLuma = Math.max(groundLuma, topLeft, topRight, bottomLeft, bottomRight);
    }
  }
  const smallerEigenvalue = ((xx + yy) / 2 - Math.hypot((xx - yy) / 2, xy)) / (CELL_SIZE / 2) ** 2;
  const hasPrint =
    smallerEigenvalue > Math.max(MIN_PRINT_GRADIENT, MIN_RELATIVE_GRADIENT * groundLuma) ** 2;
  return { center, groundLuma, hasPrint };
}

/** Measures a grid of cells that reaches all four borders of `image`. */
export function measureCellGrid(image: RgbaImage): Cell[] {
  const cells: Cell[] = [];
  for (let top = 0; top < image.height; top += CELL_SIZE) {
    const y = Math.min(top, image.height - CELL_SIZE) + CELL_SIZE / 2;
    for (let left = 0; left < image.width; left += CELL_SIZE) {
      const x = Math.min(left, image.width - CELL_SIZE) + CELL_SIZE / 2;
      cells.push(measureCell(image, [x, y]));
    }
  }
  return cells;
}

/** Splits `cells` by the clockwise quad `corners`, leaving out those that its sides cross. */
export function partitionCells(cells: readonly Cell[], corners: Quad) {
  const sides = getQuadSides(corners);
  const inside: Cell[] = [];
  const outside: Cell[] = [];
  for (const cell of cells) {
    const distance = getInsideDistance(sides, cell.center);
    if (distance > CELL_RADIUS) inside.push(cell);
    if (distance < -CELL_RADIUS) outside.push(cell);
  }
  return { inside, outside };
}

export function countPrintCells(cells: readonly Cell[]): number {
  return cells.filter((cell) => cell.hasPrint).length;
}

/** True when `cells` hold clearly more print than the desk's own pattern in `deskCells` explains. */
export function isPrintedRegion(cells: readonly Cell[], deskCells: readonly Cell[]): boolean {
  const printCount = countPrintCells(cells);
  const deskDensity = countPrintCells(deskCells) / Math.max(1, deskCells.length);
  return (
    printCount >= MIN_PRINT_CELL_COUNT &&
    printCount / cells.length >= MIN_PRINT_DENSITY + DESK_DENSITY_FACTOR * deskDensity
  );
}
