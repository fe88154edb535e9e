import { rotateBox, rotateSize, type Box, type QuarterTurns, type Size } from '../geometry';
import type { ImageRegion, PageRecognition, TextBlock } from '../model';
import { normalizeAngle, normalizeTurns } from './orientation';

export interface SourceImage extends Size {
  uri: string;
}

export const FULL_BOX: Box = { x: 0, y: 0, w: 1, h: 1 };
export const FULL_REGION: ImageRegion = { ...FULL_BOX, quarterTurns: 0 };

/** Converts a box that is normalized to `tile` into page coordinates. */
export function mapFromTile(box: Box, tile: Box): Box {
  return {
    x: tile.x + box.x * tile.w,
    y: tile.y + box.y * tile.h,
    w: box.w * tile.w,
    h: box.h * tile.h,
  };
}

/** The region that shows `box`, which is normalized to the rotated crop of `region`. */
export function getSubregion(region: ImageRegion, box: Box): ImageRegion {
  const { quarterTurns } = region;
  return { ...mapFromTile(rotateBox(box, normalizeTurns(-quarterTurns)), region), quarterTurns };
}

/** The region that shows `tile` of the page as it is after `quarterTurns`. */
export function createRegion(tile: Box, quarterTurns: QuarterTurns): ImageRegion {
  return getSubregion({ ...FULL_BOX, quarterTurns }, tile);
}

export function mapBlockBoxes(block: TextBlock, transform: (box: Box) => Box): TextBlock {
  const words = block.words.map((word) => ({ ...word, box: transform(word.box) }));
  return { ...block, box: transform(block.box), words };
}

/** Returns the blocks as they are after their page is rotated clockwise. */
export function rotateBlocks(
  textBlocks: readonly TextBlock[],
  quarterTurns: QuarterTurns,
): TextBlock[] {
  return textBlocks.map((block) => ({
    ...mapBlockBoxes(block, (box) => rotateBox(box, quarterTurns)),
    angle: normalizeAngle(block.angle + 90 * quarterTurns),
  }));
}

export function rotateRecognition(
  page: PageRecognition,
  quarterTurns: QuarterTurns,
): PageRecognition {
  const rotate = (box: Box) => rotateBox(box, quarterTurns);
  return {
    ...rotateSize(page, quarterTurns),
    textBlocks: rotateBlocks(page.textBlocks, quarterTurns),
    faces: page.faces.map(rotate),
    barcodes: page.barcodes.map(rotate),
  };
}
