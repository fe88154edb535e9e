import { rotateSize, type Box, type QuarterTurns } from '../geometry';
import type { BarcodeDetector, FaceDetector } from '../model';
import { createRegion, FULL_BOX, mapFromTile, type SourceImage } from './regions';
import { getBands, getTiles, mergeOverlappingBoxes } from './tiles';

/**
 * Tile sides relative to the page's long side. The first shows the portrait of an ID copied onto
 * A4, the second a ghost portrait of about 3% of an ID's width.
 */
const SMALL_FACE_TILE_SIDES = [0.6, 0.3];

/** One tile at a time, so that a phone holds one bitmap. */
async function detectInTiles(
  detector: FaceDetector | BarcodeDetector,
  image: SourceImage,
  quarterTurns: QuarterTurns,
  tiles: readonly Box[],
): Promise<Box[]> {
  const boxes: Box[] = [];
  for (const tile of tiles) {
    const tileBoxes = await detector.detect(image.uri, createRegion(tile, quarterTurns));
    boxes.push(...tileBoxes.map((box) => mapFromTile(box, tile)));
  }
  return mergeOverlappingBoxes(boxes);
}

export function findFaces(
  detector: FaceDetector,
  image: SourceImage,
  quarterTurns: QuarterTurns,
  { includeSmallFaces }: { includeSmallFaces: boolean },
): Promise<Box[]> {
  const tileSides = includeSmallFaces ? SMALL_FACE_TILE_SIDES : [];
  const tiles = tileSides.flatMap((side) => getTiles(rotateSize(image, quarterTurns), side));
  return detectInTiles(detector, image, quarterTurns, [FULL_BOX, ...tiles]);
}

export function findBarcodes(
  detector: BarcodeDetector,
  image: SourceImage,
  quarterTurns: QuarterTurns,
): Promise<Box[]> {
  const bands = getBands(rotateSize(image, quarterTurns));
  // The whole page shows a barcode that is taller than the overlap of two bands.
  const tiles = bands.length > 1 ? [FULL_BOX, ...bands] : bands;
  return detectInTiles(detector, image, quarterTurns, tiles);
}
