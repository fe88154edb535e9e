import { expose, transfer } from 'comlink';
import type { RgbaImage } from '@/core/edges';
import { limitSize, type Size } from '@/core/geometry';
import {
  getStoredPhotoSize,
  ORIGINAL_JPEG_QUALITY,
  type EncodedImage,
  type PhotoFile,
} from '@/core/photos';
import { createContext } from '@/platform/workers/canvas';

type Bytes = Uint8Array<ArrayBuffer>;
type Context = OffscreenCanvasRenderingContext2D;

/** Above this scale, bilinear sampling reads every source pixel, so mipmaps only cost time. */
const MIN_BILINEAR_SCALE = 0.5;

/** Each photo's canvas, kept from `decodePhoto` to `encodePhoto` to save copying its pixels back. */
const photoContexts = new Map<number, Context>();
let nextPhotoId = 0;

/** Frees the canvas's pixels without waiting for garbage collection. */
function releaseContext({ canvas }: Context): void {
  canvas.width = 0;
}

/** Draws `source` upright, in sRGB and on white. Returns null if it cannot be decoded. */
async function drawSource(
  source: Blob | ImageData,
  getOutputSize: (size: Size) => Size,
): Promise<Context | null> {
  const bitmap = await createImageBitmap(source).catch(() => null);
  if (!bitmap) return null;
  const { width, height } = getOutputSize(bitmap);
  const context = createContext({ width, height });
  if (width / bitmap.width > MIN_BILINEAR_SCALE) context.imageSmoothingQuality = 'low';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}

async function drawPhoto({ bytes, format }: PhotoFile): Promise<Context | null> {
  const context = await drawSource(new Blob([bytes]), getStoredPhotoSize);
  if (context || format !== 'heic') return context;
  // Only Safari decodes HEIC itself.
  const { decodeHeic } = await import('./decodeHeic');
  const imageData = await decodeHeic(bytes);
  return imageData && drawSource(imageData, getStoredPhotoSize);
}

function readPixels(context: Context): RgbaImage {
  const { width, height } = context.canvas;
  const { buffer } = context.getImageData(0, 0, width, height).data;
  return { width, height, data: new Uint8Array(buffer) };
}

async function encodeAndRelease(context: Context, quality: number): Promise<EncodedImage> {
  const { width, height } = context.canvas;
  const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  releaseContext(context);
  const buffer = await blob.arrayBuffer();
  return transfer({ width, height, bytes: new Uint8Array(buffer) }, [buffer]);
}

const codec = {
  async decodeImage(bytes: Bytes, maxSide = Infinity): Promise<RgbaImage | null> {
    const context = await drawSource(new Blob([bytes]), (size) => limitSize(size, maxSide));
    if (!context) return null;
    const pixels = readPixels(context);
    releaseContext(context);
    return transfer(pixels, [pixels.data.buffer]);
  },

  /** The photo stays in memory until its `id` is passed to `encodePhoto`. */
  async decodePhoto(file: PhotoFile): Promise<{ id: number; pixels: RgbaImage } | null> {
    const context = await drawPhoto(file);
    if (!context) return null;
    const id = nextPhotoId++;
    photoContexts.set(id, context);
    const pixels = readPixels(context);
    return transfer({ id, pixels }, [pixels.data.buffer]);
  },

  encodePhoto(id: number): Promise<EncodedImage> {
    const context = photoContexts.get(id);
    if (!context) throw new Error(`No decoded photo has id ${id}`);
    photoContexts.delete(id);
    return encodeAndRelease(context, ORIGINAL_JPEG_QUALITY);
  },

  encodeJpeg({ width, height, data }: RgbaImage, quality: number): Promise<EncodedImage> {
    const context = createContext({ width, height });
    const clampedData = new Uint8ClampedArray(data.buffer as ArrayBuffer);
    context.putImageData(new ImageData(clampedData, width, height), 0, 0);
    return encodeAndRelease(context, quality);
  },
};

export type Codec = typeof codec;

expose(codec);
