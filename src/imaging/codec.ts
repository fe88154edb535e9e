import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';
import type { RgbaImage } from '@/core/edges';
import type { EncodedImage } from '@/core/photos';
import { runWithDisposal, runWithDisposalAsync } from './disposal';
import { createImage, getImageSize } from './pixels';

/** Decodes an image file into pixels, which the caller disposes of. */
export async function decodeImage(bytes: Uint8Array<ArrayBuffer>): Promise<SkImage> {
  const image = runWithDisposal((track) => {
    const deferredImage = Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBytes(bytes)));
    // A deferred image too large for Skia's cache would be decoded again by every draw.
    return deferredImage && track(deferredImage).makeNonTextureImage();
  });
  if (!image) throw new Error(`Decoding failed for an image of ${bytes.length} bytes`);
  return image;
}

/** Encodes `image` without EXIF data or a thumbnail. `quality` is 1–100. */
export async function encodeJpeg(image: SkImage, quality: number): Promise<EncodedImage> {
  const bytes = image.encodeToBytes(ImageFormat.JPEG, quality);
  return { ...getImageSize(image), bytes: new Uint8Array(bytes) };
}

/** `encodeJpeg` for an array. It takes ownership of `pixels.data`. */
export function encodePixels(pixels: RgbaImage, quality: number): Promise<EncodedImage> {
  return runWithDisposalAsync((track) => encodeJpeg(track(createImage(pixels)), quality));
}
