import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkShader,
} from '@shopify/react-native-skia';
import type { PixelSource, RgbaImage } from '@/core/edges';
import {
  createHomography,
  invertHomography,
  scaleQuad,
  type Quad,
  type Size,
} from '@/core/geometry';
import { runWithDisposal } from './disposal';
import { createCpuSurface, getImageSize, readArea } from './pixels';

/** Creates a shader that maps `quad` (0–1 of `image`) onto a rectangle of `outputSize`. */
export function createQuadShader(
  image: SkImage,
  quad: Quad,
  outputSize: Size,
  mipmapMode = MipmapMode.None,
): SkShader {
  const imageToUnitSquare = invertHomography(
    createHomography(scaleQuad(quad, getImageSize(image))),
  );
  const rowScales = [outputSize.width, outputSize.height, 1];
  const imageToOutput = imageToUnitSquare.map(
    (value, index) => value * rowScales[Math.floor(index / 3)],
  );
  return runWithDisposal((track) =>
    image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      mipmapMode,
      track(Skia.Matrix(imageToOutput)),
    ),
  );
}

export function fillWithShader(canvas: SkCanvas, shader: SkShader): void {
  runWithDisposal((track) => {
    const paint = track(Skia.Paint());
    paint.setShader(shader);
    canvas.drawPaint(paint);
  });
}

/** Resamples `quad` of `image` to a small array, averaging when it scales down. */
export function sampleQuad(image: SkImage, quad: Quad, outputSize: Size): RgbaImage {
  return runWithDisposal((track) => {
    const canvas = track(createCpuSurface(outputSize)).getCanvas();
    fillWithShader(canvas, track(createQuadShader(image, quad, outputSize, MipmapMode.Nearest)));
    return readArea(canvas, outputSize);
  });
}

export function createPixelSource(image: SkImage): PixelSource {
  return {
    size: getImageSize(image),
    sampleQuad: (quad, outputSize) => sampleQuad(image, quad, outputSize),
  };
}
