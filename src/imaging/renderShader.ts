import { Skia, type SkImage, type SkShader, type SkSurface } from '@shopify/react-native-skia';
import type { RgbaImage } from '@/core/edges';
import type { Size } from '@/core/geometry';
import { waitFor } from '@/core/task';
import { runWithDisposal, runWithDisposalAsync } from './disposal';
import { BYTES_PER_PIXEL, createCpuSurface, createImage, readArea } from './pixels';
import { fillRect } from './sampling';

/** The texture size that every supported GPU accepts. Skia draws nothing from a larger image. */
const MAX_TEXTURE_SIDE = 4096;
const GPU_BAND_HEIGHT = 512;
const CPU_BAND_HEIGHT = 128;
const PROBE_RECT = { x: 0, y: 0, width: 1, height: 1 };

/** Shared by all renders, because each offscreen surface opens a WebGL context in the browser. */
let gpuSurface: SkSurface | null = null;

function getGpuSurface(): SkSurface | null {
  try {
    return (gpuSurface ??= Skia.Surface.MakeOffscreen(MAX_TEXTURE_SIDE, GPU_BAND_HEIGHT));
  } catch {
    return null;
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

async function renderInBands(
  surface: SkSurface,
  shader: SkShader,
  { width, height }: Size,
): Promise<RgbaImage> {
  const canvas = surface.getCanvas();
  const data = new Uint8Array(width * height * BYTES_PER_PIXEL);
  for (let top = 0; top < height; top += surface.height()) {
    await waitFor(0);
    const bandSize = { width, height: Math.min(surface.height(), height - top) };
    canvas.save();
    canvas.translate(0, -top);
    fillRect(canvas, { x: 0, y: top, ...bandSize }, shader);
    canvas.restore();
    data.set(readArea(canvas, bandSize).data, top * width * BYTES_PER_PIXEL);
  }
  return { width, height, data };
}

/** Returns null when there is no GPU, or its context has been lost. */
async function renderOnGpu(shader: SkShader, size: Size): Promise<RgbaImage | null> {
  const surface = getGpuSurface();
  if (!surface) return null;
  try {
    const pixels = await renderInBands(surface, shader, size);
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
    return renderInBands(surface, shader, size);
  });
}

/**
 * Evaluates `shader`, whose largest input image has `inputSize`, into an image that the caller
 * disposes of. It works in horizontal bands and lets the UI handle events between them.
 */
export async function renderShader(
  shader: SkShader,
  inputSize: Size,
  outputSize: Size,
): Promise<SkImage> {
  const fitsGpu = [inputSize, outputSize].every(
    ({ width, height }) => Math.max(width, height) <= MAX_TEXTURE_SIDE,
  );
  const gpuPixels = fitsGpu ? await renderOnGpu(shader, outputSize) : null;
  return createImage(gpuPixels ?? (await renderOnCpu(shader, outputSize)));
}
