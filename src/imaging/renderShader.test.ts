import { Skia } from '@shopify/react-native-skia';
import { afterEach, expect, it, vi } from 'vitest';
import { FULL_FRAME } from '@/core/geometry';
import { createImage } from './pixels';
import { renderShader } from './renderShader';
import { createQuadShader } from './sampling';
import { runWithDisposalAsync } from './toolkit';

/** Taller than one tile. */
const SIZE = { width: 2, height: 700 };

function throwContextError(): never {
  throw new Error('Could not make a graphics context');
}

function createLostSurface(width: number, height: number) {
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  vi.spyOn(canvas, 'drawRect').mockImplementation(() => {});
  vi.spyOn(surface, 'getCanvas').mockReturnValue(canvas);
  return surface;
}

afterEach(() => vi.restoreAllMocks());

it.each([
  ['there is no GPU surface', () => null],
  ['WebGL is disabled', throwContextError],
  ['the GPU context is lost', createLostSurface],
])('renders on the CPU when %s', async (_, createSurface) => {
  vi.spyOn(Skia.Surface, 'MakeOffscreen').mockImplementation(createSurface);

  const { data } = await runWithDisposalAsync(async (track) => {
    const shader = track(Skia.Shader.MakeColor(Skia.Color('white')));
    return renderShader(shader, SIZE, SIZE);
  });

  expect(new Set(data)).toEqual(new Set([255]));
});

it('joins its tiles without a seam', async () => {
  const size = { width: 2100, height: 520 };
  const data = new Uint8Array(size.width * size.height * 4).map((_, index) =>
    index % 4 === 3 ? 255 : index % 251,
  );

  const output = await runWithDisposalAsync(async (track) => {
    const shader = track(createQuadShader(track(createImage({ ...size, data })), FULL_FRAME, size));
    return renderShader(shader, size, size);
  });

  expect(output.data.findIndex((value, index) => value !== data[index])).toBe(-1);
});
