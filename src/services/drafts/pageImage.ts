import type { PageImage } from '@/core/model';
import type { RenderedPage } from '@/core/photos';
import type { WriteImage } from '../storage';

/** The fields that saved pages and draft pages have in common. */
export function getPageImage(page: PageImage): PageImage {
  return {
    originalPath: page.originalPath,
    processedPath: page.processedPath,
    thumbnailPath: page.thumbnailPath,
    width: page.width,
    height: page.height,
    corners: page.corners,
    shadowRemoved: page.shadowRemoved,
    filter: page.filter,
    orientationLocked: page.orientationLocked,
  };
}

export async function writeRenderedPage(
  writeImage: WriteImage,
  { image, thumbnail }: RenderedPage,
) {
  const [processedPath, thumbnailPath] = await Promise.all([
    writeImage(image.bytes),
    writeImage(thumbnail.bytes),
  ]);
  return { processedPath, thumbnailPath, width: image.width, height: image.height };
}
