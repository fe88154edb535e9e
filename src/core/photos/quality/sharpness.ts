import type { RgbaImage } from '../../edges';
import type { Box, Size } from '../../geometry';
import { getMedian } from '../../math';
import { createLumaPlane, type Plane } from '../plane';

const TILE_SIDE = 24;
/** A tile with less contrast than this is blank paper and noise. */
const MIN_CONTRAST = 20;

/** The whole square tiles that fit in `size`, in pixels. */
export function listTiles({ width, height }: Size, side: number): Box[] {
  const tiles: Box[] = [];
  for (let y = 0; y + side <= height; y += side) {
    for (let x = 0; x + side <= width; x += side) tiles.push({ x, y, w: side, h: side });
  }
  return tiles;
}

/** Returns a tile's contrast and its largest steps between neighbouring pixels. */
export function measureTile({ width, values }: Plane, tile: Box) {
  let [min, max, stepX, stepY] = [255, 0, 0, 0];
  for (let y = tile.y + 1; y < tile.y + tile.h; y++) {
    for (let x = tile.x + 1; x < tile.x + tile.w; x++) {
      const index = y * width + x;
      const value = values[index];
      min = Math.min(min, value);
      max = Math.max(max, value);
      stepX = Math.max(stepX, Math.abs(value - values[index - 1]));
      stepY = Math.max(stepY, Math.abs(value - values[index - width]));
    }
  }
  return { contrast: max - min, stepX, stepY };
}

/**
 * Returns the share of an edge's contrast that is crossed within one pixel: near 1 when sharp, and
 * falling with blur along either axis. It does not depend on exposure. Blank images score 1.
 */
export function measureSharpness(images: RgbaImage[]): number {
  const tiles = images
    .map(createLumaPlane)
    .flatMap((luma) => listTiles(luma, TILE_SIDE).map((tile) => measureTile(luma, tile)))
    .filter(({ contrast }) => contrast >= MIN_CONTRAST);
  if (tiles.length === 0) return 1;
  return Math.min(
    1,
    getMedian(tiles.map(({ stepX, contrast }) => stepX / contrast)),
    getMedian(tiles.map(({ stepY, contrast }) => stepY / contrast)),
  );
}
