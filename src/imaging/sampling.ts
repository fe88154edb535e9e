import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkRect,
  type SkShader,
} from '@shopify/react-native-skia';
import type { PixelSource, RgbaImage } from '@/core/edges';
import {
  createHomography,
  invertHomography,
  projectPoint,
  scaleQuad,
  type Homography,
  type Point,
  type Quad,
  type Size,
} from '@/core/geometry';
import { runWithDisposal } from './disposal';
import { createCpuSurface, getImageSize, readArea } from './pixels';

/** Within a tile of this side, perspective departs from an affine map by less than a pixel. */
const AFFINE_TILE_SIDE = 32;

/** Maps the pixels of a rectangle of `outputSize` to those of `quad` (0–1 of `image`). */
function createOutputToImage(image: SkImage, quad: Quad, outputSize: Size): Homography {
  const columnDivisors = [outputSize.width, outputSize.height, 1];
  const unitSquareToImage = createHomography(scaleQuad(quad, getImageSize(image)));
  return unitSquareToImage.map((value, index) => value / columnDivisors[index % 3]);
}

/** Returns the affine map that agrees with `homography` around the given point. */
function linearizeHomography(homography: Homography, [x, y]: Point): Homography {
  const origin = projectPoint(homography, [x, y]);
  const right = projectPoint(homography, [x + 1, y]);
  const below = projectPoint(homography, [x, y + 1]);
  const rows = origin.flatMap((value, axis) => {
    const slopeX = right[axis] - value;
    const slopeY = below[axis] - value;
    return [slopeX, slopeY, value - slopeX * x - slopeY * y];
  });
  return [...rows, 0, 0, 1];
}

function createImageShader(
  image: SkImage,
  outputToImage: Homography,
  mipmapMode: MipmapMode,
): SkShader {
  return runWithDisposal((track) => {
    const matrix = track(Skia.Matrix([...invertHomography(outputToImage)]));
    return image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      mipmapMode,
      matrix,
    );
  });
}

/** Creates a shader that maps `quad` (0–1 of `image`) onto a rectangle of `outputSize`. */
export function createQuadShader(image: SkImage, quad: Quad, outputSize: Size): SkShader {
  return createImageShader(image, createOutputToImage(image, quad, outputSize), MipmapMode.None);
}

export function fillRect(canvas: SkCanvas, rect: SkRect, shader: SkShader): void {
  runWithDisposal((track) => {
    const paint = track(Skia.Paint());
    paint.setAntiAlias(false);
    paint.setShader(shader);
    canvas.drawRect(rect, paint);
  });
}

function drawAffineTile(
  canvas: SkCanvas,
  image: SkImage,
  outputToImage: Homography,
  tile: SkRect,
): void {
  const center: Point = [tile.x + tile.width / 2, tile.y + tile.height / 2];
  const tileToImage = linearizeHomography(outputToImage, center);
  runWithDisposal((track) =>
    fillRect(canvas, tile, track(createImageShader(image, tileToImage, MipmapMode.Nearest))),
  );
}

/** Resamples `quad` of `image` to a small array, averaging when it scales down. */
export function sampleQuad(image: SkImage, quad: Quad, outputSize: Size): RgbaImage {
  const outputToImage = createOutputToImage(image, quad, outputSize);
  return runWithDisposal((track) => {
    const canvas = track(createCpuSurface(outputSize)).getCanvas();
    // Skia's CPU backend ignores mipmaps under perspective, so it is given affine tiles.
    for (let y = 0; y < outputSize.height; y += AFFINE_TILE_SIDE) {
      for (let x = 0; x < outputSize.width; x += AFFINE_TILE_SIDE) {
        const width = Math.min(AFFINE_TILE_SIDE, outputSize.width - x);
        const height = Math.min(AFFINE_TILE_SIDE, outputSize.height - y);
        drawAffineTile(canvas, image, outputToImage, { x, y, width, height });
      }
    }
    return readArea(canvas, outputSize);
  });
}

export function createPixelSource(image: SkImage): PixelSource {
  return {
    size: getImageSize(image),
    sampleQuad: (quad, outputSize) => sampleQuad(image, quad, outputSize),
  };
}
