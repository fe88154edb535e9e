import {
  AlphaType,
  ColorType,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import { BYTES_PER_PIXEL, type RgbaImage } from '@/core/edges';
import type { Size } from '@/core/geometry';
import { runWithDisposal } from './disposal';

// Skia copies opaque pixels as they are. Converting alpha is 40 times slower in CanvasKit.
const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Reads an area of the given size from the top left of `source`. */
export function readArea(source: SkImage | SkCanvas, { width, height }: Size): RgbaImage {
  const data = source.readPixels(0, 0, { width, height, ...PIXEL_FORMAT });
  if (!(data instanceof Uint8Array)) {
    throw new Error(`readPixels failed for ${width} × ${height} pixels`);
  }
  return { width, height, data };
}

export function readPixels(image: SkImage): RgbaImage {
  return readArea(image, getImageSize(image));
}

/** Copies opaque pixels into a new image, which the caller disposes of. */
export function createImage({ width, height, data }: RgbaImage): SkImage {
  const image = runWithDisposal((track) =>
    Skia.Image.MakeImage(
      { width, height, ...PIXEL_FORMAT },
      track(Skia.Data.fromBytes(data)),
      width * BYTES_PER_PIXEL,
    ),
  );
  if (!image) throw new Error(`MakeImage failed for ${width} × ${height} pixels`);
  return image;
}

export function createCpuSurface({ width, height }: Size): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Surface.Make failed for ${width} × ${height} pixels`);
  return surface;
}
