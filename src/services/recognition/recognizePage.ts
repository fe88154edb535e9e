import { rotateBox, rotateSize, type Box, type QuarterTurns, type Size } from '@/core/geometry';
import type { PageRecognition, RecognitionEngines, ScanMode } from '@/core/model';
import { findUprightTurns, normalizeAngle, sortInReadingOrder } from '@/core/recognition';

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

export async function recognizePage(
  engines: RecognitionEngines,
  image: Size & { uri: string },
  { allowRotation }: RecognizePageOptions,
): Promise<RecognizedPage> {
  const [textBlocks, faces, barcodes] = await Promise.all([
    engines.ocrEngine.recognize(image.uri),
    engines.faceDetector.detect(image.uri),
    engines.barcodeDetector.detect(image.uri),
  ]);
  const quarterTurns = allowRotation ? findUprightTurns(textBlocks) : 0;
  const rotate = (box: Box) => rotateBox(box, quarterTurns);
  const rotatedBlocks = textBlocks.map((block) => ({
    ...block,
    box: rotate(block.box),
    words: block.words.map((word) => ({ ...word, box: rotate(word.box) })),
    angle: normalizeAngle(block.angle + 90 * quarterTurns),
  }));
  return {
    quarterTurns,
    recognition: {
      ...rotateSize(image, quarterTurns),
      textBlocks: sortInReadingOrder(rotatedBlocks),
      faces: faces.map(rotate),
      barcodes: barcodes.map(rotate),
    },
  };
}
