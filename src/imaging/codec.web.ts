import type { SkImage } from '@shopify/react-native-skia';
import { transfer } from 'comlink';
import type { RgbaImage } from '@/core/edges';
import type { EncodedImage } from '@/core/photos';
import { codecWorker } from '@/platform/codecWorker/client';
import { createImage, readPixels } from './pixels';

/** Decodes an image file into pixels, which the caller disposes of. */
export async function decodeImage(bytes: Uint8Array<ArrayBuffer>): Promise<SkImage> {
  const pixels = await codecWorker.run((codec) => codec.decodeImage(bytes));
  if (!pixels) throw new Error(`Decoding failed for an image of ${bytes.length} bytes`);
  return createImage(pixels);
}

/** Encodes `image` without EXIF data or a thumbnail. `quality` is 1–100. */
export async function encodeJpeg(image: SkImage, quality: number): Promise<EncodedImage> {
  return encodePixels(readPixels(image), quality);
}

/** `encodeJpeg` for an array. It takes ownership of `pixels.data`. */
export function encodePixels(pixels: RgbaImage, quality: number): Promise<EncodedImage> {
  return codecWorker.run((codec) =>
    codec.encodeJpeg(transfer(pixels, [pixels.data.buffer]), quality),
  );
}
