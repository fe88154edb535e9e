import { DETECTION_SIZE, type RgbaImage } from '@/core/edges';
import type { PhotoFile } from '@/core/photos';
import { codecWorker, photoCodecWorker } from '@/platform/codecWorker/client';
import { readLocalUri } from '@/platform/readLocalUri';
import { createImage } from './pixels';
import type { DecodedPhoto } from './types';

// In the browser, expo-image-manipulator resizes in a JavaScript loop and encodes a full-size PNG
// for every result, both on the main thread. The codec worker does its job instead.

export const MAX_PHOTO_MEGAPIXELS = 200;

export async function decodePhoto(file: PhotoFile): Promise<DecodedPhoto> {
  const photo = await photoCodecWorker.run((codec) => codec.decodePhoto(file));
  if (!photo) throw new Error(`Decoding failed for a photo of format ${file.format}`);
  return {
    image: createImage(photo.pixels),
    encodeOriginal: () => photoCodecWorker.run((codec) => codec.encodePhoto(photo.id)),
  };
}

export async function decodeFrame(uri: string): Promise<RgbaImage> {
  const bytes = await readLocalUri(uri);
  const pixels = await codecWorker.run((codec) => codec.decodeImage(bytes, DETECTION_SIZE));
  if (!pixels) throw new Error(`Decoding failed for a frame of ${bytes.length} bytes`);
  return pixels;
}
