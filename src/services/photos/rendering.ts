import type { RgbaImage } from '@/core/edges';
import type { Quad } from '@/core/geometry';
import type { PageAdjustments, PageFilter, ScanMode } from '@/core/model';
import type { RenderedPage } from '@/core/photos';
import { loadImaging, queuePhotoTask } from './imagingModule';

export function renderPage(
  originalUri: string,
  adjustments: PageAdjustments,
  mode: ScanMode,
): Promise<RenderedPage> {
  return queuePhotoTask((imaging) => imaging.renderPage(originalUri, adjustments, mode));
}

/** Returns a screen-sized data: URI of the page under each filter. */
export function renderFilterPreviews(
  originalUri: string,
  adjustments: PageAdjustments,
  mode: ScanMode,
): Promise<Record<PageFilter, string>> {
  return queuePhotoTask((imaging) => imaging.renderFilterPreviews(originalUri, adjustments, mode));
}

/** Returns null when the photo shows no page, or is already cropped. */
export function findPhotoCorners(originalUri: string): Promise<Quad | null> {
  return queuePhotoTask((imaging) => imaging.findPhotoCorners(originalUri));
}

/** Returns an upright camera frame with a long side of `DETECTION_SIZE`. */
export async function readFramePixels(uri: string): Promise<RgbaImage> {
  const { decodeFrame } = await loadImaging();
  return decodeFrame(uri);
}
