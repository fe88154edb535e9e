import type { SkImage } from '@shopify/react-native-skia';
import { findPageCorners, type PixelSource } from '@/core/edges';
import { createHomography, FULL_FRAME, mapQuad, projectPoint, type Quad } from '@/core/geometry';
import type { PageAdjustments, ScanMode } from '@/core/model';
import {
  findQualityIssues,
  type EncodedImage,
  type QualityIssue,
  type RenderedPage,
} from '@/core/photos';
import { waitFor } from '@/core/task';
import type { PageRegion } from './pageShader';
import { analyzePage, drawPage, encodePage, type PageAppearance } from './renderPage';
import { preloadTexture } from './renderShader';
import { createPixelSource, sampleQuad } from './sampling';
import { loadImage, runWithDisposalAsync } from './toolkit';
import type { DecodedPhoto } from './types';

const DEFAULT_APPEARANCE: PageAppearance = { shadowRemoved: true, filter: 'color' };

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

/** Reads the photo in the coordinates of its straightened page. */
function createPagePixelSource({ photo, corners, size }: PageRegion): PixelSource {
  const pageToPhoto = createHomography(corners);
  const toPhotoQuad = (quad: Quad) => mapQuad(quad, (point) => projectPoint(pageToPhoto, point));
  return {
    size,
    sampleQuad: (quad, outputSize) => sampleQuad(photo, toPhotoQuad(quad), outputSize),
  };
}

async function extractPage(
  photo: SkImage,
  { mode, detectEdges, appearance = DEFAULT_APPEARANCE, onStep }: ImportOptions,
): Promise<Omit<ImportedPhoto, 'original'>> {
  onStep?.('edges');
  preloadTexture(photo);
  const corners = (detectEdges ? findPageCorners(createPixelSource(photo)) : null) ?? FULL_FRAME;
  await waitFor(0);
  onStep?.('render');
  const analyzedPage = analyzePage(photo, corners, mode);
  const pixels = await drawPage(analyzedPage, appearance);
  // In the browser, a worker encodes the page during the quality check.
  const page = encodePage(pixels);
  const qualityIssues = findQualityIssues(
    createPagePixelSource(analyzedPage),
    analyzedPage.sample,
    mode,
  );
  return {
    adjustments: { corners, shadowRemoved: appearance.shadowRemoved, filter: appearance.filter },
    page: await page,
    qualityIssues,
  };
}

/** Turns a photo into a page, and disposes of `photo.image`. */
export function processPhoto(
  photo: DecodedPhoto,
  pendingOptions: ImportOptions | Promise<ImportOptions>,
): Promise<ImportedPhoto> {
  return runWithDisposalAsync(async (track) => {
    const image = track(photo.image);
    const original = photo.encodeOriginal();
    const extractedPage = Promise.resolve(pendingOptions).then((options) =>
      extractPage(image, options),
    );
    // The image must outlive both tasks, even if one of them fails early.
    await Promise.allSettled([original, extractedPage]);
    return { original: await original, ...(await extractedPage) };
  });
}

export function findPhotoCorners(originalUri: string): Promise<Quad | null> {
  return runWithDisposalAsync(async (track) =>
    findPageCorners(createPixelSource(track(await loadImage(originalUri)))),
  );
}
