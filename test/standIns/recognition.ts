import { getCoverage, rotateBox, type Box } from '@/core/geometry';
import type { ImageRegion, PageRecognition, RecognitionEngines, TextBlock } from '@/core/model';
import { FULL_REGION, mapBlockBoxes, rotateBlocks } from '@/core/recognition';

const MIN_VISIBLE_SHARE = 0.9;

type PageContent = Partial<Pick<PageRecognition, 'textBlocks' | 'faces' | 'barcodes'>>;

export interface StandInEngines extends RecognitionEngines {
  /** Replaces what the engines find on every page. */
  setContent(content: PageContent): void;
  /** Makes every call reject with `error`, until it is set to null. */
  setFailure(error: Error | null): void;
}

/** An upright line whose characters share the width of `box` equally. */
export function createTextBlock(text: string, box: Box): TextBlock {
  const characterWidth = box.w / text.length;
  const words = [...text.matchAll(/\S+/g)].map((match) => ({
    text: match[0],
    box: { ...box, x: box.x + match.index * characterWidth, w: match[0].length * characterWidth },
  }));
  return { text, box, words, angle: 0, confidence: 1 };
}

function isVisible(box: Box, region: ImageRegion): boolean {
  return (region.w === 1 && region.h === 1) || getCoverage(box, region) >= MIN_VISIBLE_SHARE;
}

function mapIntoCrop({ x, y, w, h }: Box, crop: Box): Box {
  return { x: (x - crop.x) / crop.w, y: (y - crop.y) / crop.h, w: w / crop.w, h: h / crop.h };
}

function getBlocksInRegion(blocks: TextBlock[], region = FULL_REGION): TextBlock[] {
  const visibleBlocks = blocks
    .filter((block) => isVisible(block.box, region))
    .map((block) => mapBlockBoxes(block, (box) => mapIntoCrop(box, region)));
  return rotateBlocks(visibleBlocks, region.quarterTurns);
}

function getBoxesInRegion(boxes: Box[], region = FULL_REGION): Box[] {
  return boxes
    .filter((box) => isVisible(box, region))
    .map((box) => rotateBox(mapIntoCrop(box, region), region.quarterTurns));
}

/** Engines that see the same fixed content on every image, cropped and rotated as requested. */
export function createStandInEngines(initialContent: PageContent = {}): StandInEngines {
  let content = initialContent;
  let failure: Error | null = null;

  async function getContent(): Promise<Required<PageContent>> {
    if (failure) throw failure;
    return { textBlocks: [], faces: [], barcodes: [], ...content };
  }

  return {
    ocrEngine: {
      readsAllDirections: true,
      recognize: async (_, region) => getBlocksInRegion((await getContent()).textBlocks, region),
    },
    faceDetector: {
      detect: async (_, region) => getBoxesInRegion((await getContent()).faces, region),
    },
    barcodeDetector: {
      detect: async (_, region) => getBoxesInRegion((await getContent()).barcodes, region),
    },
    setContent(nextContent) {
      content = nextContent;
    },
    setFailure(error) {
      failure = error;
    },
  };
}
