import sharp from 'sharp';
import { ORIGINAL_JPEG_QUALITY } from '@/core/photos';
import type { ConversionOptions } from '@/platform/convertPhoto';
import { readLocalUri } from '@/platform/readLocalUri';

/** Does the job of expo-image-manipulator under Node. Reads blob: and data: URIs. */
export async function convertPhoto(
  uri: string,
  { getOutputSize, outputFormat }: ConversionOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const image = sharp(await readLocalUri(uri), { autoOrient: true });
  const { autoOrient: uprightSize } = await image.metadata();
  image.resize({ ...getOutputSize(uprightSize), fit: 'fill' });
  const encoder =
    outputFormat === 'png' ? image.png() : image.jpeg({ quality: ORIGINAL_JPEG_QUALITY });
  return new Uint8Array(await encoder.toBuffer());
}
