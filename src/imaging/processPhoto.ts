import { findPageCorners } from '@/core/edges';
import { FULL_FRAME, type Quad } from '@/core/geometry';
import type { PageAdjustments, ScanMode } from '@/core/model';
import type { EncodedImage, QualityIssue, RenderedPage } from '@/core/photos';
import { createPageSource, renderPageSource, type PageAppearance } from './renderPage';
import { createPixelSource } from './sampling';
import { loadImage, renderImage, runWithDisposalAsync } from './toolkit';
import type { DecodedPhoto } from './types';

const DEFAULT_APPEARANCE: PageAppearance = { shadowRemoved: true, filter: 'color' };
const WARM_UP_SIZE = { width: 96, height: 128 };

export interface ImportOptions {
  mode: ScanMode;
  detectEdges: boolean;
  /** Defaults to colour with the shadow removed. */
  appearance?: PageAppearance;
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
  { mode, detectEdges, appearance = DEFAULT_APPEARANCE, onStep }: ImportOptions,
) {
  onStep?.('edges');
  const corners = (detectEdges ? findPageCorners(createPixelSource(photo)) : null) ?? FULL_FRAME;
  onStep?.('render');
  const adjustments = {
    corners,
    shadowRemoved: appearance.shadowRemoved,
    filter: appearance.filter,
  };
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

export function findPhotoCorners(originalUri: string): Promise<Quad | null> {
  return runWithDisposalAsync(async (track) =>
    findPageCorners(createPixelSource(track(await loadImage(originalUri)))),
  );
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
