import { DETECTION_SIZE, type RgbaImage } from '@/core/edges';
import { FULL_FRAME, limitSize } from '@/core/geometry';
import { getStoredPhotoSize, ORIGINAL_JPEG_QUALITY, type PhotoFile } from '@/core/photos';
import { convertPhoto } from '@/platform/convertPhoto';
import { sampleQuad } from './sampling';
import {
  decodeImage,
  encodeJpeg,
  getImageSize,
  renderImage,
  runWithDisposalAsync,
} from './toolkit';
import type { DecodedPhoto } from './types';

/** expo-image-manipulator decodes at full size, which takes 260 MB at this limit. */
export const MAX_PHOTO_MEGAPIXELS = 65;

/** Android resizes without averaging, so Skia does the last part of a frame's reduction. */
const FRAME_OVERSAMPLING = 3;

async function decodeOpaquePhoto(uri: string): Promise<DecodedPhoto> {
  const bytes = await convertPhoto(uri, { getOutputSize: getStoredPhotoSize, outputFormat: 'jpg' });
  const image = await decodeImage(bytes);
  return { image, encodeOriginal: async () => ({ ...getImageSize(image), bytes }) };
}

/** Android's JPEG encoder makes transparent pixels black, so Skia puts them on white first. */
async function decodeTransparentPhoto(uri: string): Promise<DecodedPhoto> {
  const bytes = await convertPhoto(uri, { getOutputSize: getStoredPhotoSize, outputFormat: 'png' });
  const image = await runWithDisposalAsync(async (track) => {
    const source = track(await decodeImage(bytes));
    return renderImage(getImageSize(source), (canvas) => canvas.drawImage(source, 0, 0));
  });
  return { image, encodeOriginal: () => encodeJpeg(image, ORIGINAL_JPEG_QUALITY) };
}

export function decodePhoto({ uri, format }: PhotoFile): Promise<DecodedPhoto> {
  const isCameraFormat = format === 'jpg' || format === 'heic';
  return isCameraFormat ? decodeOpaquePhoto(uri) : decodeTransparentPhoto(uri);
}

export async function decodeFrame(uri: string): Promise<RgbaImage> {
  const bytes = await convertPhoto(uri, {
    getOutputSize: (size) => limitSize(size, DETECTION_SIZE * FRAME_OVERSAMPLING),
    outputFormat: 'jpg',
  });
  return runWithDisposalAsync(async (track) => {
    const image = track(await decodeImage(bytes));
    return sampleQuad(image, FULL_FRAME, limitSize(getImageSize(image), DETECTION_SIZE));
  });
}
