import type { Size } from '../geometry';

/**
 * Returns `seeds` and the indices connected to them through steps that `canEnter` allows. It sets
 * `visited` for each of them, and never enters an index that is already set.
 */
export function growRegion(
  { width, height }: Size,
  seeds: number[],
  visited: Uint8Array,
  canEnter: (index: number, fromIndex: number) => boolean,
): number[] {
  const region = [...seeds];
  for (const seed of seeds) visited[seed] = 1;
  function visitNeighbor(index: number, fromIndex: number): void {
    if (visited[index] || !canEnter(index, fromIndex)) return;
    visited[index] = 1;
    region.push(index);
  }
  for (let position = 0; position < region.length; position++) {
    const index = region[position];
    if (index % width > 0) visitNeighbor(index - 1, index);
    if (index % width < width - 1) visitNeighbor(index + 1, index);
    if (index >= width) visitNeighbor(index - width, index);
    if (index < width * (height - 1)) visitNeighbor(index + width, index);
  }
  return region;
}

/** Returns the indices of each 4-connected region in which `mask` is set. */
export function findRegions(size: Size, mask: Uint8Array): number[][] {
  const visited = new Uint8Array(mask.length);
  const regions: number[][] = [];
  for (let seed = 0; seed < mask.length; seed++) {
    if (mask[seed] && !visited[seed]) {
      regions.push(growRegion(size, [seed], visited, (index) => mask[index] !== 0));
    }
  }
  return regions;
}
