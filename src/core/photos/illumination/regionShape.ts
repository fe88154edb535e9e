import type { Size } from '../../geometry';
import { createBorderMask } from '../plane';
import { growRegion } from '../regions';

/** Cropping can leave a sliver of the desk, so a region this close to the border touches it. */
const BORDER_MARGIN = 3;
const MIN_STRAIGHT_SIDE_SHARE = 0.7;

/** Returns the region's extent, and its cell count at each end that is away from the border. */
function measureAxis(coordinates: number[], axisLength: number) {
  const min = coordinates.reduce((a, b) => Math.min(a, b));
  const max = coordinates.reduce((a, b) => Math.max(a, b));
  const countCells = (coordinate: number) =>
    coordinates.filter((value) => value === coordinate).length;
  // A side is measured one cell in, which allows for a slight skew.
  const sideLengths: number[] = [];
  if (min > BORDER_MARGIN) sideLengths.push(countCells(Math.min(min + 1, max)));
  if (max < axisLength - 1 - BORDER_MARGIN) sideLengths.push(countCells(Math.max(max - 1, min)));
  return { extent: max - min + 1, sideLengths };
}

export function getRegionShape(region: number[], { width, height }: Size) {
  const horizontal = measureAxis(
    region.map((index) => index % width),
    width,
  );
  const vertical = measureAxis(
    region.map((index) => Math.floor(index / width)),
    height,
  );
  const sideShares = [
    ...horizontal.sideLengths.map((length) => length / vertical.extent),
    ...vertical.sideLengths.map((length) => length / horizontal.extent),
  ];
  return {
    touchesBorder: sideShares.length < 4,
    isRectangle: sideShares.every((share) => share >= MIN_STRAIGHT_SIDE_SHARE),
  };
}

/** Returns the cells that cannot be reached from the border without crossing `region`. */
export function findEnclosedCells(region: number[], size: Size): number[] {
  const isBorder = createBorderMask(size, 1);
  const cells = [...isBorder.keys()];
  const visited = new Uint8Array(cells.length);
  for (const cell of region) visited[cell] = 1;
  const openBorderCells = cells.filter((cell) => isBorder[cell] && !visited[cell]);
  growRegion(size, openBorderCells, visited, () => true);
  return cells.filter((cell) => !visited[cell]);
}
