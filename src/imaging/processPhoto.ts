import { findPageCorners } from '@/core/edges';
import { FULL_FRAME } from '@/core/geometry';
import type { PageAdjustments, ScanMode } from '@/core/model';
import type { EncodedImage, QualityIssue, RenderedPage } from '@/core/photos';
import { createPageSource, renderPageSource } from './renderPage';
import { createPixelSource } from './sampling';
import { renderImage, runWithDisposalAsync } from './toolkit';
import type { DecodedPhoto } from './types';

const WARM_UP_SIZE = { width: 96, height: 128 };

export interface ImportOptions {
  mode: ScanMode;
  detectEdges: boolean;
  /** Called as each step after decoding starts. */
  onStep?: (step: 'edges' | 'render') => void;
}

export interface ImportedPhoto {
  /** The upright photo, without its metadata. */
  original: EncodedImage;
  adjustments: PageAdjustments;
  page: RenderedPage;
  qualityIssues: QualityIssue[];
}

async function extractPage(
  photo: DecodedPhoto['image'],
  { mode, detectEdges, onStep }: ImportOptions,
) {
  onStep?.('edges');
  const corners = (detectEdges ? findPageCorners(createPixelSource(photo)) : null) ?? FULL_FRAME;
  onStep?.('render');
  const adjustments: PageAdjustments = { corners, shadowRemoved: true, filter: 'color' };
  const source = createPageSource(photo, corners, mode);
  return { adjustments, page: await renderPageSource(source, adjustments), qualityIssues: [] };
}

/** Turns a photo into a page with the default adjustments, and disposes of `photo.image`. */
export function processPhoto(photo: DecodedPhoto, options: ImportOptions): Promise<ImportedPhoto> {
  return runWithDisposalAsync(async (track) => {
    const [original, extractedPage] = await Promise.all([
      photo.encodeOriginal(),
      extractPage(track(photo.image), options),
    ]);
    return { original, ...extractedPage };
  });
}

/** Processes a blank photo, which starts the codecs, opens the GPU surface and compiles the shader. */
export async function warmUpProcessing(): Promise<void> {
  await runWithDisposalAsync((track) =>
    extractPage(track(renderImage(WARM_UP_SIZE, () => {})), {
      mode: 'document',
      detectEdges: true,
    }),
  );
}
