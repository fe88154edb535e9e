import type { RgbaImage } from '../edges';
import { createHomography, projectPoint, scaleQuad, type Quad } from '../geometry';
import { clamp } from '../math';
import { getLuminance } from './luminance';

/** The local contrast of a page on a square grid. Lighting and perspective do not change it. */
export type PageSignature = Float32Array;

const GRID_SIZE = 32;
const SAMPLES_PER_CELL_SIDE = 3;
/** Leaves out the border, where an inexact corner would include the desk. */
const PAGE_MARGIN = 0.04;
const BACKGROUND_RADIUS = 2;
/** Keeps a logo or a finger from outweighing the text. */
const MAX_CONTRAST = 0.04;
/** The contrast of sensor noise. Without it, two views of a blank page would differ. */
const NOISE_CONTRAST = 0.005;
/** Two views of one page score about 0.9, and two pages of one template about 0.6. */
const MIN_SAME_PAGE_SIMILARITY = 0.7;

function sampleGrid(frame: RgbaImage, corners: Quad): Float32Array {
  const homography = createHomography(scaleQuad(corners, frame));
  const sampleCount = GRID_SIZE * SAMPLES_PER_CELL_SIDE;
  const samples = Array.from({ length: sampleCount }, (_, index) => ({
    position: PAGE_MARGIN + ((index + 0.5) / sampleCount) * (1 - 2 * PAGE_MARGIN),
    cell: Math.floor(index / SAMPLES_PER_CELL_SIDE),
  }));

  const grid = new Float32Array(GRID_SIZE * GRID_SIZE);
  for (const row of samples) {
    for (const column of samples) {
      const point = projectPoint(homography, [column.position, row.position]);
      grid[row.cell * GRID_SIZE + column.cell] += getLuminance(frame, point[0], point[1]);
    }
  }
  return grid;
}

function mapGrid(grid: Float32Array, getValue: (row: number, column: number) => number) {
  return grid.map((_, index) => getValue(Math.floor(index / GRID_SIZE), index % GRID_SIZE));
}

function getNeighborhoodMean(grid: Float32Array, centerRow: number, centerColumn: number): number {
  const top = Math.max(0, centerRow - BACKGROUND_RADIUS);
  const bottom = Math.min(GRID_SIZE, centerRow + BACKGROUND_RADIUS + 1);
  const left = Math.max(0, centerColumn - BACKGROUND_RADIUS);
  const right = Math.min(GRID_SIZE, centerColumn + BACKGROUND_RADIUS + 1);
  let sum = 0;
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) sum += grid[row * GRID_SIZE + column];
  }
  return sum / ((bottom - top) * (right - left));
}

export function createPageSignature(frame: RgbaImage, corners: Quad): PageSignature {
  const grid = sampleGrid(frame, corners);
  return mapGrid(grid, (row, column) => {
    const background = Math.max(1, getNeighborhoodMean(grid, row, column));
    return clamp(grid[row * GRID_SIZE + column] / background - 1, -MAX_CONTRAST, MAX_CONTRAST);
  });
}

function rotateSignature(signature: PageSignature): PageSignature {
  return mapGrid(signature, (row, column) => signature[(GRID_SIZE - 1 - column) * GRID_SIZE + row]);
}

/** The contrast and structure term of SSIM: 1 for equal signatures, near 0 for unrelated ones. */
function getSimilarity(a: PageSignature, b: PageSignature): number {
  const noiseEnergy = 2 * a.length * NOISE_CONTRAST ** 2;
  let product = 0;
  let energy = 0;
  for (let index = 0; index < a.length; index++) {
    product += a[index] * b[index];
    energy += a[index] * a[index] + b[index] * b[index];
  }
  return (2 * product + noiseEnergy) / (energy + noiseEnergy);
}

/** True when the signatures show the same print in any of the four rotations. */
export function isSamePage(a: PageSignature, b: PageSignature): boolean {
  let rotated = b;
  for (let quarterTurns = 0; quarterTurns < 4; quarterTurns++) {
    if (getSimilarity(a, rotated) >= MIN_SAME_PAGE_SIMILARITY) return true;
    rotated = rotateSignature(rotated);
  }
  return false;
}
