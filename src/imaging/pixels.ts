import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/core/geometry';
import { runWithDisposal } from './disposal';

type RgbaImage = Size & { data: Uint8Array };

const BYTES_PER_PIXEL = 4;
const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

export function readPixels(image: SkImage): RgbaImage {
  const size = getImageSize(image);
  const data = image.readPixels(0, 0, { ...size, ...PIXEL_FORMAT });
  if (!(data instanceof Uint8Array)) {
    throw new Error(`readPixels failed for a ${size.width} × ${size.height} image`);
  }
  return { ...size, data };
}

/** Copies opaque pixels into a new image, which the caller disposes of. */
export function createImage({ width, height, data }: RgbaImage): SkImage {
  const image = runWithDisposal((track) =>
    Skia.Image.MakeImage(
      { width, height, ...PIXEL_FORMAT, alphaType: AlphaType.Opaque },
      track(Skia.Data.fromBytes(data)),
      width * BYTES_PER_PIXEL,
    ),
  );
  if (!image) throw new Error(`MakeImage failed for ${width} × ${height} pixels`);
  return image;
}
