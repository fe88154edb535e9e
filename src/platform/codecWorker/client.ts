import { transfer } from 'comlink';
import type { RgbaImage } from '@/core/edges';
import type { EncodedImage } from '@/core/photos';
import { createWorkerClient } from '@modules/recognition/src/web/workerClient';
import type { Codec } from './codec.worker';

/** The browser's own codecs, which use SIMD, unlike CanvasKit's, and leave the main thread free. */
export const codecWorker = createWorkerClient<Codec>('codec');

/** Transfers `pixels.data` to the worker, so the caller cannot read it afterwards. */
export async function encodePixels(pixels: RgbaImage, quality: number): Promise<EncodedImage> {
  const bytes = await codecWorker.run((codec) =>
    codec.encodeJpeg(transfer(pixels, [pixels.data.buffer]), quality),
  );
  return { width: pixels.width, height: pixels.height, bytes };
}
