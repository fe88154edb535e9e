import { rotateSize, type Box, type QuarterTurns } from '../geometry';
import type { BarcodeDetector, FaceDetector } from '../model';
import { createRegion, FULL_BOX, mapFromTile, type SourceImage } from './regions';
import { getBands, getTiles, mergeOverlappingBoxes } from './tiles';

/**
 * `tileSide` is relative to the page's long side. The first level shows the portrait of an ID copied
 * onto A4, the second a ghost portrait of about 3% of an ID's width. A real face that fills more
 * than `maxExtent` of a tile is found one level up, so such a detection is enlarged print.
 */
const SMALL_FACE_LEVELS = [
  { tileSide: 0.6, maxExtent: 0.5 },
  { tileSide: 0.3, maxExtent: 0.22 },
];

/** One tile at a time, so that a phone holds one bitmap. */
async function detectInTiles(
  detector: FaceDetector | BarcodeDetector,
  image: SourceImage,
  quarterTurns: QuarterTurns,
  tiles: readonly Box[],
  maxExtent = Infinity,
): Promise<Box[]> {
  const boxes: Box[] = [];
  for (const tile of tiles) {
    const tileBoxes = await detector.detect(image.uri, createRegion(tile, quarterTurns));
    boxes.push(
      ...tileBoxes
        .filter((box) => Math.min(box.w, box.h) <= maxExtent)
        .map((box) => mapFromTile(box, tile)),
    );
  }
  return boxes;
}

export async function findFaces(
  detector: FaceDetector,
  image: SourceImage,
  quarterTurns: QuarterTurns,
  { includeSmallFaces }: { includeSmallFaces: boolean },
): Promise<Box[]> {
  const faces = await detectInTiles(detector, image, quarterTurns, [FULL_BOX]);
  for (const { tileSide, maxExtent } of includeSmallFaces ? SMALL_FACE_LEVELS : []) {
    const tiles = getTiles(rotateSize(image, quarterTurns), tileSide);
    faces.push(...(await detectInTiles(detector, image, quarterTurns, tiles, maxExtent)));
  }
  return mergeOverlappingBoxes(faces);
}

export async function findBarcodes(
  detector: BarcodeDetector,
  image: SourceImage,
  quarterTurns: QuarterTurns,
): Promise<Box[]> {
  const bands = getBands(rotateSize(image, quarterTurns));
  // The whole page shows a barcode that is taller than the overlap of two bands.
  const tiles = bands.length > 1 ? [FULL_BOX, ...bands] : bands;
  return mergeOverlappingBoxes(await detectInTiles(detector, image, quarterTurns, tiles));
}
