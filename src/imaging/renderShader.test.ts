import { Skia } from '@shopify/react-native-skia';
import { afterEach, expect, it, vi } from 'vitest';
import { renderShader } from './renderShader';
import { readPixels, runWithDisposalAsync } from './toolkit';

/** Taller than one band. */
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
    return readPixels(track(await renderShader(shader, SIZE, SIZE)));
  });

  expect(new Set(data)).toEqual(new Set([255]));
});
