import { ImageFormat, type SkImage } from '@shopify/react-native-skia';
import { estimatePageSize, type RgbaImage } from '@/core/edges';
import { FULL_FRAME, type Quad } from '@/core/geometry';
import type { PageAdjustments, PageFilter, ScanMode } from '@/core/model';
import {
  ANALYSIS_PIXEL_COUNT,
  estimateIllumination,
  limitPixelCount,
  UNIFORM_ILLUMINATION,
  type Illumination,
  type RenderedPage,
} from '@/core/photos';
import { encodePixels } from './codec';
import { createPageShader, type PageRegion } from './pageShader';
import { createImage } from './pixels';
import { renderShader } from './renderShader';
import { sampleQuad } from './sampling';
import { getImageSize, loadImage, runWithDisposalAsync } from './toolkit';

const PAGE_JPEG_QUALITY = 90;
const PREVIEW_JPEG_QUALITY = 80;
const PREVIEW_PIXEL_COUNT = 570_000;
const THUMBNAIL_PIXEL_COUNT = 60_000;

export type PageAppearance = Pick<PageAdjustments, 'shadowRemoved' | 'filter'>;

export interface AnalyzedPage extends PageRegion {
  /** The straightened page, small enough to be read in JavaScript. */
  sample: RgbaImage;
  illumination: Illumination;
}

export function analyzePage(photo: SkImage, corners: Quad, mode: ScanMode): AnalyzedPage {
  const size = estimatePageSize(corners, getImageSize(photo), mode);
  const sample = sampleQuad(photo, corners, limitPixelCount(size, ANALYSIS_PIXEL_COUNT));
  return { photo, corners, size, sample, illumination: estimateIllumination(sample, mode) };
}

export function drawPage(
  page: AnalyzedPage,
  { shadowRemoved, filter }: PageAppearance,
): Promise<RgbaImage> {
  // Thresholding an uncorrected page would make its shadows black and lose the text in them.
  const isCorrected = shadowRemoved || filter === 'blackAndWhite';
  const illumination = isCorrected ? page.illumination : UNIFORM_ILLUMINATION;
  return runWithDisposalAsync((track) => {
    const shader = track(createPageShader(page, illumination, filter));
    return renderShader(shader, getImageSize(page.photo), page.size);
  });
}

/** Takes ownership of `pixels.data`. */
export function encodePage(pixels: RgbaImage): Promise<RenderedPage> {
  return runWithDisposalAsync(async (track) => {
    const pageImage = track(createImage(pixels));
    const thumbnailSize = limitPixelCount(pixels, THUMBNAIL_PIXEL_COUNT);
    const [image, thumbnail] = await Promise.all([
      encodePixels(pixels, PAGE_JPEG_QUALITY),
      encodePixels(sampleQuad(pageImage, FULL_FRAME, thumbnailSize), PREVIEW_JPEG_QUALITY),
    ]);
    return { image, thumbnail };
  });
}

export function renderPage(
  originalUri: string,
  adjustments: PageAdjustments,
  mode: ScanMode,
): Promise<RenderedPage> {
  return runWithDisposalAsync(async (track) => {
    const photo = track(await loadImage(originalUri));
    return encodePage(await drawPage(analyzePage(photo, adjustments.corners, mode), adjustments));
  });
}

export function renderFilterPreviews(
  originalUri: string,
  { corners, shadowRemoved }: PageAdjustments,
  mode: ScanMode,
): Promise<Record<PageFilter, string>> {
  return runWithDisposalAsync(async (track) => {
    const page = analyzePage(track(await loadImage(originalUri)), corners, mode);
    const size = limitPixelCount(page.size, PREVIEW_PIXEL_COUNT);
    const photo = track(createImage(sampleQuad(page.photo, corners, size)));
    const smallPage = { ...page, photo, corners: FULL_FRAME, size };
    async function renderPreview(filter: PageFilter): Promise<string> {
      const preview = track(createImage(await drawPage(smallPage, { shadowRemoved, filter })));
      return `data:image/jpeg;base64,${preview.encodeToBase64(ImageFormat.JPEG, PREVIEW_JPEG_QUALITY)}`;
    }
    return {
      color: await renderPreview('color'),
      grayscale: await renderPreview('grayscale'),
      blackAndWhite: await renderPreview('blackAndWhite'),
    };
  });
}
