import { expose, transfer } from 'comlink';
import type { RgbaImage } from '@/core/edges';
import { limitSize, type Size } from '@/core/geometry';
import { getStoredPhotoSize, type PhotoFile } from '@/core/photos';
import { createContext } from '@modules/recognition/src/web/canvas';

type Bytes = Uint8Array<ArrayBuffer>;

/** Frees the canvas's pixels without waiting for garbage collection. */
function releaseContext({ canvas }: OffscreenCanvasRenderingContext2D): void {
  canvas.width = 0;
}

/** Returns upright sRGB pixels on a white background, or null if `source` cannot be decoded. */
async function rasterizeSource(
  source: Blob | ImageData,
  getOutputSize: (size: Size) => Size,
): Promise<RgbaImage | null> {
  const bitmap = await createImageBitmap(source).catch(() => null);
  if (!bitmap) return null;
  const { width, height } = getOutputSize(bitmap);
  const context = createContext({ width, height });
  context.drawImage(bitmap, 0, 0, width, height);
  const { buffer } = context.getImageData(0, 0, width, height).data;
  bitmap.close();
  releaseContext(context);
  return transfer({ width, height, data: new Uint8Array(buffer) }, [buffer]);
}

const codec = {
  decodeImage: (bytes: Bytes, maxSide = Infinity) =>
    rasterizeSource(new Blob([bytes]), (size) => limitSize(size, maxSide)),

  async decodePhoto({ bytes, format }: PhotoFile): Promise<RgbaImage | null> {
    const pixels = await rasterizeSource(new Blob([bytes]), getStoredPhotoSize);
    if (pixels || format !== 'heic') return pixels;
    // Only Safari decodes HEIC itself.
    const { decodeHeic } = await import('./decodeHeic');
    const imageData = await decodeHeic(bytes);
    return imageData && rasterizeSource(imageData, getStoredPhotoSize);
  },

  async encodeJpeg({ width, height, data }: RgbaImage, quality: number): Promise<Bytes> {
    const context = createContext({ width, height });
    const clampedData = new Uint8ClampedArray(data.buffer as ArrayBuffer);
    context.putImageData(new ImageData(clampedData, width, height), 0, 0);
    const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    releaseContext(context);
    const buffer = await blob.arrayBuffer();
    return transfer(new Uint8Array(buffer), [buffer]);
  },
};

export type Codec = typeof codec;

expose(codec);
