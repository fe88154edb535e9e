import type { Size } from '@/core/geometry';

export function createContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a ${width}x${height} canvas`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  return context;
}

export async function decodeImage(imageUri: string): Promise<ImageBitmap> {
  const response = await fetch(imageUri);
  return createImageBitmap(await response.blob());
}
