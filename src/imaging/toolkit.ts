import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Box, Size } from '@/core/geometry';
import type { EncodedImage } from '@/core/photos';
import { readLocalUri } from '@/platform/readLocalUri';
import { decodeImage, encodeJpeg } from './codec';
import { runWithDisposal, runWithDisposalAsync, type Track } from './disposal';
import { createCpuSurface, createImage, readArea } from './pixels';

export { decodeImage, encodeJpeg } from './codec';
export { runWithDisposal, runWithDisposalAsync, type Track } from './disposal';
export { getImageSize, readPixels } from './pixels';

/** Objects passed to `track` are disposed of once the drawing is finished. */
export type Draw = (canvas: SkCanvas, track: Track) => void;

/** Below this scale, bilinear sampling skips source pixels and thin strokes break up. */
const MIPMAP_SCALE_THRESHOLD = 0.5;

/** Decodes the image at a file:, blob: or data: URI. The caller disposes of it. */
export async function loadImage(uri: string): Promise<SkImage> {
  return decodeImage(await readLocalUri(uri));
}

/** Draws on a white CPU surface, so equal input gives equal pixels. The caller disposes of them. */
export function renderImage(size: Size, draw: Draw): SkImage {
  return runWithDisposal((track) => {
    const canvas = track(createCpuSurface(size)).getCanvas();
    canvas.clear(Skia.Color('white'));
    draw(canvas, track);
    return createImage(readArea(canvas, size));
  });
}

/** `renderImage`, then `encodeJpeg`. */
export function renderJpeg(size: Size, quality: number, draw: Draw): Promise<EncodedImage> {
  return runWithDisposalAsync((track) => encodeJpeg(track(renderImage(size, draw)), quality));
}

/** Draws all of `image` into `target`, a box in canvas units. */
export function drawScaledImage(canvas: SkCanvas, image: SkImage, target: Box): void {
  const needsMipmaps = target.w / image.width() < MIPMAP_SCALE_THRESHOLD;
  canvas.drawImageRectOptions(
    image,
    { x: 0, y: 0, width: image.width(), height: image.height() },
    { x: target.x, y: target.y, width: target.w, height: target.h },
    FilterMode.Linear,
    needsMipmaps ? MipmapMode.Nearest : MipmapMode.None,
  );
}
