import { ImageFormat, type SkImage } from '@shopify/react-native-skia';
import { estimatePageSize, type RgbaImage } from '@/core/edges';
import { FULL_FRAME, type Quad, type Size } from '@/core/geometry';
import type { PageAdjustments, PageFilter, ScanMode } from '@/core/model';
import {
  ANALYSIS_PIXEL_COUNT,
  estimateIllumination,
  limitPixelCount,
  type RenderedPage,
} from '@/core/photos';
import { createPageShader } from './pageShader';
import { createImage } from './pixels';
import { renderShader } from './renderShader';
import { createQuadShader, sampleQuad } from './sampling';
import { encodeJpeg, getImageSize, loadImage, runWithDisposalAsync } from './toolkit';

const PAGE_JPEG_QUALITY = 90;
const THUMBNAIL_JPEG_QUALITY = 80;
const THUMBNAIL_PIXEL_COUNT = 60_000;

const NO_ILLUMINATION: RgbaImage = { width: 1, height: 1, data: new Uint8Array(4).fill(255) };

export type PageAppearance = Pick<PageAdjustments, 'shadowRemoved' | 'filter'>;

/** A page located in a photo. */
export interface PageSource {
  photo: SkImage;
  corners: Quad;
  mode: ScanMode;
  /** Of the straightened page. */
  size: Size;
  /** The straightened page, small enough to be analysed in JavaScript. */
  sample: RgbaImage;
}

export function createPageSource(photo: SkImage, corners: Quad, mode: ScanMode): PageSource {
  const size = estimatePageSize(corners, getImageSize(photo), mode);
  const sample = sampleQuad(photo, corners, limitPixelCount(size, ANALYSIS_PIXEL_COUNT));
  return { photo, corners, mode, size, sample };
}

function drawPage(
  { photo, corners, mode, size, sample }: PageSource,
  shadowRemoved: boolean,
  filter: PageFilter,
): Promise<SkImage> {
  return runWithDisposalAsync((track) => {
    const illumination = track(
      createImage(shadowRemoved ? estimateIllumination(sample, mode) : NO_ILLUMINATION),
    );
    const shader = createPageShader(
      track(createQuadShader(photo, corners, size)),
      track(createQuadShader(illumination, FULL_FRAME, size)),
      { blackPoint: 0, whitePoint: 1 },
      filter,
    );
    return renderShader(track(shader), getImageSize(photo), size);
  });
}

export function renderPageSource(
  source: PageSource,
  { shadowRemoved, filter }: PageAdjustments,
): Promise<RenderedPage> {
  return runWithDisposalAsync(async (track) => {
    const page = track(await drawPage(source, shadowRemoved, filter));
    const [image, thumbnail] = await Promise.all([
      encodeJpeg(page, PAGE_JPEG_QUALITY),
      encodeThumbnail(page),
    ]);
    return { image, thumbnail };
  });
}

function encodeThumbnail(page: SkImage) {
  return runWithDisposalAsync((track) => {
    const size = limitPixelCount(getImageSize(page), THUMBNAIL_PIXEL_COUNT);
    return encodeJpeg(
      track(createImage(sampleQuad(page, FULL_FRAME, size))),
      THUMBNAIL_JPEG_QUALITY,
    );
  });
}

export function renderPage(
  originalUri: string,
  adjustments: PageAdjustments,
  mode: ScanMode,
): Promise<RenderedPage> {
  return runWithDisposalAsync(async (track) => {
    const photo = track(await loadImage(originalUri));
    return renderPageSource(createPageSource(photo, adjustments.corners, mode), adjustments);
  });
}

export function renderFilterPreviews(
  originalUri: string,
  { corners, shadowRemoved }: PageAdjustments,
  mode: ScanMode,
): Promise<Record<PageFilter, string>> {
  return runWithDisposalAsync(async (track) => {
    const { sample } = createPageSource(track(await loadImage(originalUri)), corners, mode);
    const source = {
      photo: track(createImage(sample)),
      corners: FULL_FRAME,
      mode,
      size: sample,
      sample,
    };
    const renderPreview = async (filter: PageFilter) => {
      const preview = track(await drawPage(source, shadowRemoved, filter));
      return `data:image/jpeg;base64,${preview.encodeToBase64(ImageFormat.JPEG, THUMBNAIL_JPEG_QUALITY)}`;
    };
    return {
      color: await renderPreview('color'),
      grayscale: await renderPreview('grayscale'),
      blackAndWhite: await renderPreview('blackAndWhite'),
    };
  });
}
