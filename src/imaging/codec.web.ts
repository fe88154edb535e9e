import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/core/geometry';
import type { EncodedImage } from '@/core/photos';
import { createImage, readPixels } from './pixels';

// The browser's codecs use SIMD and are several times faster than CanvasKit's.

function createContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error(`getContext failed for a ${width} × ${height} canvas`);
  return context;
}

/** Decodes an image file into pixels, which the caller disposes of. */
export async function decodeImage(bytes: Uint8Array<ArrayBuffer>): Promise<SkImage> {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const { width, height } = bitmap;
  const context = createContext(bitmap);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const { data } = context.getImageData(0, 0, width, height);
  return createImage({ width, height, data: new Uint8Array(data.buffer) });
}

/** Encodes `image` without EXIF data or a thumbnail. `quality` is 1–100. */
export async function encodeJpeg(image: SkImage, quality: number): Promise<EncodedImage> {
  const { width, height, data } = readPixels(image);
  const context = createContext({ width, height });
  context.putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
  const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return { width, height, bytes: new Uint8Array(await blob.arrayBuffer()) };
}
