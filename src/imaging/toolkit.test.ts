import { Skia } from '@shopify/react-native-skia';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import {
  drawScaledImage,
  loadImage,
  readPixels,
  renderImage,
  renderJpeg,
  runWithDisposal,
  runWithDisposalAsync,
} from './toolkit';

const SIZE = { width: 64, height: 32 };

const renderRedJpeg = () => renderJpeg(SIZE, 95, (canvas) => canvas.drawColor(Skia.Color('red')));

describe('renderJpeg', () => {
  it('encodes the requested size without EXIF data', async () => {
    const metadata = await sharp((await renderRedJpeg()).bytes).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', ...SIZE });
    expect(metadata.exif).toBeUndefined();
  });
});

describe('loadImage', () => {
  it('rejects a remote URI', async () => {
    await expect(loadImage('remote:page.jpg')).rejects.toThrow('scheme');
  });

  it('rejects bytes that are not an image', async () => {
    await expect(loadImage('data:,text')).rejects.toThrow('Decoding failed');
  });
});

describe('drawScaledImage', () => {
  it('fills the target box and leaves the rest white', async () => {
    const uri = URL.createObjectURL(new Blob([(await renderRedJpeg()).bytes]));

    const { data } = await runWithDisposalAsync(async (track) => {
      const image = track(await loadImage(uri));
      const output = renderImage({ width: 2, height: 1 }, (canvas) =>
        drawScaledImage(canvas, image, { x: 0, y: 0, w: 1, h: 1 }),
      );
      return readPixels(track(output));
    });

    expect([...data]).toEqual([254, 0, 0, 255, 255, 255, 255, 255]);
  });
});

describe('runWithDisposal', () => {
  it('disposes of tracked objects when the action throws', () => {
    const dispose = vi.fn();

    expect(() =>
      runWithDisposal((track) => {
        track({ dispose });
        throw new Error('draw failed');
      }),
    ).toThrow('draw failed');
    expect(dispose).toHaveBeenCalledOnce();
  });
});
