import {
  AlphaType,
  ColorType,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { scaleSize, type Box, type Size } from '@/core/geometry';
import type { RedactionStyle } from '@/core/model';
import type { EncodedImage } from '@/core/photos';
import { createBlurTexture, getPixelBoxes, listSamplePoints } from '@/core/redaction';
import { createImage } from './pixels';
import {
  drawScaledImage,
  getImageSize,
  loadImage,
  renderImage,
  renderJpeg,
  runWithDisposal,
  runWithDisposalAsync,
} from './toolkit';

const JPEG_QUALITY = 90;
/** The B and C parameters of the cubic B-spline, the smoothest cubic filter. */
const B_SPLINE = [1, 0] as const;
/** Cubic sampling is slow at full size, so it only enlarges the texture by this factor. */
const SMOOTHING_SCALE = 4;
const SINGLE_PIXEL = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Opaque,
};

function smoothTexture(texture: SkImage): SkImage {
  const size = getImageSize(texture);
  const smoothedSize = scaleSize(size, SMOOTHING_SCALE);
  return renderImage(smoothedSize, (canvas) =>
    canvas.drawImageRectCubic(
      texture,
      { x: 0, y: 0, ...size },
      { x: 0, y: 0, ...smoothedSize },
      ...B_SPLINE,
    ),
  );
}

function drawBlur(canvas: SkCanvas, pixelBoxes: Box[], size: Size): void {
  for (const box of pixelBoxes) {
    const samples = listSamplePoints(box, pixelBoxes, size)
      .map(([x, y]) => canvas.readPixels(x, y, SINGLE_PIXEL))
      .filter((pixel) => pixel !== null);
    runWithDisposal((track) => {
      const texture = track(createImage(createBlurTexture(box, samples)));
      drawScaledImage(canvas, track(smoothTexture(texture)), box);
    });
  }
}

/** Renders a new JPEG of the image at `imageUri` in which no pixel under `boxes` survives. */
export function renderRedaction(
  imageUri: string,
  boxes: readonly Box[],
  style: RedactionStyle,
): Promise<EncodedImage> {
  return runWithDisposalAsync(async (track) => {
    const page = track(await loadImage(imageUri));
    const size = getImageSize(page);
    const pixelBoxes = getPixelBoxes(boxes, size);
    const paint = track(Skia.Paint());
    paint.setColor(Skia.Color('black'));
    paint.setAntiAlias(false);

    return renderJpeg(size, JPEG_QUALITY, (canvas) => {
      canvas.drawImage(page, 0, 0);
      for (const { x, y, w, h } of pixelBoxes)
        canvas.drawRect({ x, y, width: w, height: h }, paint);
      // The blur reads only from the canvas, on which the hidden pixels are already overwritten.
      if (style === 'blur') drawBlur(canvas, pixelBoxes, size);
    });
  });
}
