import type { PixelSource } from '../../edges';
import { getBoxCorners, normalizeBox } from '../../geometry';
import type { ScanMode } from '../../model';
import { limitPixelCount } from '../photoSize';
import type { Plane } from '../plane';
import { listTiles, measureSharpness, measureTile } from './sharpness';

/** The resolution at which each kind of paper's small print is just readable. */
const READING_PIXEL_COUNTS: Record<ScanMode, number> = {
  document: 900_000,
  receipt: 400_000,
  id: 250_000,
  card: 250_000,
};
const PATCH_SIDE = 48;
const PATCH_COUNT = 10;
/** A Gaussian blur of about 1.7 pixels. */
const MIN_SHARPNESS = 0.28;

/** Samples `page` where its small copy, `luma`, shows the most detail along both axes. */
export function isBlurred(page: PixelSource, luma: Plane, mode: ScanMode): boolean {
  const readingSize = limitPixelCount(page.size, READING_PIXEL_COUNTS[mode]);
  const tileSide = Math.ceil((PATCH_SIDE * luma.width) / readingSize.width);
  const patches = listTiles(luma, tileSide)
    .map((tile) => {
      const { stepX, stepY } = measureTile(luma, tile);
      return { tile, detail: Math.min(stepX, stepY) };
    })
    .sort((a, b) => b.detail - a.detail)
    .slice(0, PATCH_COUNT)
    .map(({ tile }) =>
      page.sampleQuad(getBoxCorners(normalizeBox(tile, luma)), {
        width: PATCH_SIDE,
        height: PATCH_SIDE,
      }),
    );
  return measureSharpness(patches) < MIN_SHARPNESS;
}
