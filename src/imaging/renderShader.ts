import {
  Skia,
  type SkCanvas,
  type SkImage,
  type SkRect,
  type SkShader,
  type SkSurface,
} from '@shopify/react-native-skia';
import { BYTES_PER_PIXEL, type RgbaImage } from '@/core/edges';
import { FULL_FRAME, type Size } from '@/core/geometry';
import { waitFor } from '@/core/task';
import { runWithDisposal, runWithDisposalAsync } from './disposal';
import { createCpuSurface, getImageSize, readArea } from './pixels';
import { createQuadShader, fillRect } from './sampling';

/** The texture size that every supported GPU accepts. Skia draws nothing from a larger image. */
const MAX_TEXTURE_SIDE = 4096;
/** Each read waits for the GPU, and in CanvasKit also rebuilds the mipmaps of the whole surface. */
const GPU_TILE_SIZE = { width: 2048, height: 512 };
const CPU_BAND_HEIGHT = 128;
const PROBE_RECT = { x: 0, y: 0, width: 1, height: 1 };

/** Shared by all renders, because each offscreen surface opens a WebGL context in the browser. */
let gpuSurface: SkSurface | null = null;

function getGpuSurface(): SkSurface | null {
  try {
    return (gpuSurface ??= Skia.Surface.MakeOffscreen(GPU_TILE_SIZE.width, GPU_TILE_SIZE.height));
  } catch {
    return null;
  }
}

function fitsTexture({ width, height }: Size): boolean {
  return Math.max(width, height) <= MAX_TEXTURE_SIDE;
}

/** Starts uploading `image`, so that the GPU receives it while JavaScript does other work. */
export function preloadTexture(image: SkImage): void {
  const surface = fitsTexture(getImageSize(image)) ? getGpuSurface() : null;
  if (!surface) return;
  try {
    // Skia uploads an image when it is first drawn, and keeps the texture until its disposal.
    runWithDisposal((track) =>
      fillRect(
        surface.getCanvas(),
        PROBE_RECT,
        track(createQuadShader(image, FULL_FRAME, PROBE_RECT)),
      ),
    );
    surface.flush();
  } catch {
    // The context is lost; the next render opens a new one.
    gpuSurface = null;
  }
}

/** A lost GPU context reports no error; it only stops changing the pixels that are read back. */
function isSurfaceWorking(surface: SkSurface): boolean {
  const canvas = surface.getCanvas();
  return [0, 255].every((level) =>
    runWithDisposal((track) => {
      const shader = track(Skia.Shader.MakeColor(Skia.Color(`rgb(${level}, 0, 0)`)));
      fillRect(canvas, PROBE_RECT, shader);
      return readArea(canvas, PROBE_RECT).data[0] === level;
    }),
  );
}

function renderTile(canvas: SkCanvas, shader: SkShader, tile: SkRect, output: RgbaImage): void {
  canvas.save();
  canvas.translate(-tile.x, -tile.y);
  fillRect(canvas, tile, shader);
  canvas.restore();
  const { data } = readArea(canvas, tile);
  const rowLength = tile.width * BYTES_PER_PIXEL;
  for (let row = 0; row < tile.height; row++) {
    const outputOffset = ((tile.y + row) * output.width + tile.x) * BYTES_PER_PIXEL;
    output.data.set(data.subarray(row * rowLength, (row + 1) * rowLength), outputOffset);
  }
}

async function renderInTiles(
  surface: SkSurface,
  shader: SkShader,
  { width, height }: Size,
): Promise<RgbaImage> {
  const canvas = surface.getCanvas();
  const output = { width, height, data: new Uint8Array(width * height * BYTES_PER_PIXEL) };
  for (let y = 0; y < height; y += surface.height()) {
    await waitFor(0);
    const tileHeight = Math.min(surface.height(), height - y);
    for (let x = 0; x < width; x += surface.width()) {
      const tileWidth = Math.min(surface.width(), width - x);
      renderTile(canvas, shader, { x, y, width: tileWidth, height: tileHeight }, output);
    }
  }
  return output;
}

/** Returns null when there is no GPU, or its context has been lost. */
async function renderOnGpu(shader: SkShader, size: Size): Promise<RgbaImage | null> {
  const surface = getGpuSurface();
  if (!surface) return null;
  try {
    const pixels = await renderInTiles(surface, shader, size);
    if (isSurfaceWorking(surface)) return pixels;
  } catch {
    // Reading fails once Skia has noticed the loss, which is handled in the same way.
  }
  gpuSurface = null;
  return null;
}

function renderOnCpu(shader: SkShader, size: Size): Promise<RgbaImage> {
  return runWithDisposalAsync((track) => {
    const surface = track(createCpuSurface({ width: size.width, height: CPU_BAND_HEIGHT }));
    return renderInTiles(surface, shader, size);
  });
}

/**
 * Evaluates `shader`, whose largest input image has `inputSize`. It works in tiles and lets the UI
 * handle events between their rows.
 */
export async function renderShader(
  shader: SkShader,
  inputSize: Size,
  outputSize: Size,
): Promise<RgbaImage> {
  const fitsGpu = [inputSize, outputSize].every(fitsTexture);
  const gpuPixels = fitsGpu ? await renderOnGpu(shader, outputSize) : null;
  return gpuPixels ?? renderOnCpu(shader, outputSize);
}
