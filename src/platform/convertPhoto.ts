import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { Size } from '@/core/geometry';
import { ORIGINAL_JPEG_QUALITY } from '@/core/photos';

export interface ConversionOptions {
  /** Receives the size of the upright photo. */
  getOutputSize: (size: Size) => Size;
  outputFormat: 'jpg' | 'png';
}

const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function encodeImage(image: ImageRef, format: SaveFormat): Promise<Uint8Array<ArrayBuffer>> {
  const { uri } = await image.saveAsync({ format, compress: ORIGINAL_JPEG_QUALITY / 100 });
  const cacheFile = new File(uri);
  try {
    return await cacheFile.bytes();
  } finally {
    cacheFile.delete();
  }
}

/** Applies the EXIF orientation, resizes and drops the metadata, with the system's codecs. */
export async function convertPhoto(
  uri: string,
  { getOutputSize, outputFormat }: ConversionOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(uri);
  let uprightImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    uprightImage = await context.renderAsync();
    const outputSize = getOutputSize(uprightImage);
    if (outputSize.width !== uprightImage.width || outputSize.height !== uprightImage.height) {
      resizedImage = await context.resize(outputSize).renderAsync();
    }
    return await encodeImage(resizedImage ?? uprightImage, SAVE_FORMATS[outputFormat]);
  } finally {
    resizedImage?.release();
    uprightImage?.release();
    context.release();
  }
}
