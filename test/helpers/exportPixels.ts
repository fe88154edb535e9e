import sharp from 'sharp';
import { scaleBox } from '@/core/geometry';

const BRAND_RGB = [0x3e, 0x51, 0xfb];
const MAX_CHANNEL_ERROR = 30;
const BOTTOM_RIGHT_CORNER = { x: 0.75, y: 0.9, w: 0.25, h: 0.1 };
const MIN_MARK_FRACTION = 0.01;

export const decodeJpeg = (bytes) => sharp(bytes).raw().toBuffer({ resolveWithObject: true });

/** The fraction of the pixels in a normalised `box` whose `[red, green, blue]` match. */
export function getPixelFraction({ data, info }, box, isMatch) {
  const { x, y, w, h } = scaleBox(box, info);
  let pixelCount = 0;
  let matchCount = 0;
  for (let row = Math.ceil(y); row < Math.floor(y + h); row++) {
    for (let column = Math.ceil(x); column < Math.floor(x + w); column++) {
      const offset = (row * info.width + column) * info.channels;
      pixelCount++;
      if (isMatch([data[offset], data[offset + 1], data[offset + 2]])) matchCount++;
    }
  }
  return matchCount / pixelCount;
}

/** Whether the free plan's brand-coloured mark is in the bottom right corner of `image`. */
export function isImageMarked(image) {
  const isBrandColor = (rgb) =>
    rgb.every((value, index) => Math.abs(value - BRAND_RGB[index]) < MAX_CHANNEL_ERROR);
  return getPixelFraction(image, BOTTOM_RIGHT_CORNER, isBrandColor) > MIN_MARK_FRACTION;
}
