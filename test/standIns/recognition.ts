import type { Box } from '@/core/geometry';
import type { PageRecognition, RecognitionEngines, TextBlock } from '@/core/model';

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

export function createStandInEngines(initialContent: PageContent = {}): StandInEngines {
  let content = initialContent;
  let failure: Error | null = null;

  async function getContent(): Promise<Required<PageContent>> {
    if (failure) throw failure;
    return { textBlocks: [], faces: [], barcodes: [], ...content };
  }

  return {
    ocrEngine: { recognize: async () => (await getContent()).textBlocks },
    faceDetector: { detect: async () => (await getContent()).faces },
    barcodeDetector: { detect: async () => (await getContent()).barcodes },
    setContent(nextContent) {
      content = nextContent;
    },
    setFailure(error) {
      failure = error;
    },
  };
}
