import type { RgbaImage } from '../../edges';
import { createLumaPlane, createPlane, type Plane } from '../plane';

/** About 1.5 mm on A4, so nearly every cell of a text block has some paper in it. */
const CELL_SIDE = 3;

export interface CellGrid {
  /** The red, green and blue of each cell's brightest pixel. */
  channels: Plane[];
  maxLuma: Plane;
  minLuma: Plane;
}

export function createCellGrid(page: RgbaImage): CellGrid {
  const width = Math.ceil(page.width / CELL_SIDE);
  const height = Math.ceil(page.height / CELL_SIDE);
  const [red, green, blue, maxLuma, minLuma] = Array.from({ length: 5 }, () =>
    createPlane({ width, height }),
  );
  minLuma.values.fill(255);
  const lumas = createLumaPlane(page).values;
  const columns = Array.from({ length: page.width }, (_, x) =>
    Math.floor((x * width) / page.width),
  );
  for (let y = 0; y < page.height; y++) {
    const rowOffset = Math.floor((y * height) / page.height) * width;
    for (let x = 0; x < page.width; x++) {
      const pixel = y * page.width + x;
      const cell = rowOffset + columns[x];
      const luma = lumas[pixel];
      if (luma < minLuma.values[cell]) minLuma.values[cell] = luma;
      if (luma <= maxLuma.values[cell]) continue;
      maxLuma.values[cell] = luma;
      red.values[cell] = page.data[4 * pixel];
      green.values[cell] = page.data[4 * pixel + 1];
      blue.values[cell] = page.data[4 * pixel + 2];
    }
  }
  return { channels: [red, green, blue], maxLuma, minLuma };
}

/** Steps this small are sensor noise. */
const NOISE_STEP = 8;

function getTotalVariation({ width, values }: Plane): number {
  let variation = 1;
  for (let cell = width; cell < values.length; cell++) {
    variation += Math.max(0, Math.abs(values[cell] - values[cell - width]) - NOISE_STEP);
  }
  return variation;
}

/**
 * Above 1 for dark print on light stock, and below 1 for the reverse: thin strokes change a cell's
 * darkest pixel or its brightest, but not both.
 */
export function getInkPolarity({ minLuma, maxLuma }: CellGrid): number {
  return getTotalVariation(minLuma) / getTotalVariation(maxLuma);
}
