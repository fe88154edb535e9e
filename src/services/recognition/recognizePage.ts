import { rotateSize, type QuarterTurns } from '@/core/geometry';
import type { PageRecognition, RecognitionEngines, ScanMode } from '@/core/model';
import {
  addSidewaysText,
  findBarcodes,
  findFaces,
  normalizeTurns,
  readUprightText,
  rotateRecognition,
  sortInReadingOrder,
  type SourceImage,
} from '@/core/recognition';

interface RecognizePageOptions {
  mode: ScanMode;
  allowRotation: boolean;
}

interface RecognizedPage {
  /** The clockwise rotation that makes the page upright. */
  quarterTurns: QuarterTurns;
  /** In the coordinates of the page after that rotation. */
  recognition: PageRecognition;
}

const MAX_PREFETCHED_PAGE_COUNT = 4;

/** By image URI. An edited page gets a new file, so an entry never goes out of date. */
const prefetchedPages = new Map<string, Promise<RecognizedPage>>();

async function recognizeUprightPage(
  { ocrEngine, faceDetector, barcodeDetector }: RecognitionEngines,
  image: SourceImage,
  mode: ScanMode,
): Promise<RecognizedPage> {
  // IDs are often imported as documents, so both get the passes for small faces and sideways print.
  const mayShowId = mode === 'id' || mode === 'document';
  const findObjects = (quarterTurns: QuarterTurns) =>
    Promise.all([
      findFaces(faceDetector, image, quarterTurns, { includeSmallFaces: mayShowId }),
      findBarcodes(barcodeDetector, image, quarterTurns),
    ]);

  // Most pages are upright, so the detectors start before the text has settled the rotation.
  const [pageText, unrotatedObjects] = await Promise.all([
    readUprightText(ocrEngine, image),
    findObjects(0),
  ]);
  const { quarterTurns } = pageText;
  const [textBlocks, [faces, barcodes]] = await Promise.all([
    mayShowId ? addSidewaysText(ocrEngine, image, pageText) : pageText.textBlocks,
    quarterTurns === 0 ? unrotatedObjects : findObjects(quarterTurns),
  ]);

  return {
    quarterTurns,
    recognition: {
      ...rotateSize(image, quarterTurns),
      textBlocks: sortInReadingOrder(textBlocks),
      faces,
      barcodes,
    },
  };
}

/** Starts a recognition whose result the next `recognizePage` call for `image` takes over. */
export async function prefetchRecognition(
  engines: RecognitionEngines,
  image: SourceImage,
  mode: ScanMode,
): Promise<void> {
  if (prefetchedPages.has(image.uri)) return;
  const [oldestUri] = prefetchedPages.keys();
  if (prefetchedPages.size === MAX_PREFETCHED_PAGE_COUNT) prefetchedPages.delete(oldestUri);
  const page = recognizeUprightPage(engines, image, mode);
  prefetchedPages.set(image.uri, page);
  await page.catch(() => prefetchedPages.delete(image.uri));
}

/** A page that may not be rotated is still read upright, since the engines find the most that way. */
export async function recognizePage(
  engines: RecognitionEngines,
  image: SourceImage,
  { mode, allowRotation }: RecognizePageOptions,
): Promise<RecognizedPage> {
  const prefetchedPage = prefetchedPages.get(image.uri);
  prefetchedPages.delete(image.uri);
  const page = await (prefetchedPage ?? recognizeUprightPage(engines, image, mode));
  if (allowRotation) return page;
  return {
    quarterTurns: 0,
    recognition: rotateRecognition(page.recognition, normalizeTurns(-page.quarterTurns)),
  };
}
