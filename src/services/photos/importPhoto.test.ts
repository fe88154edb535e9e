import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { DETECTION_SIZE } from '@/core/edges';
import { UserFacingError } from '@/core/errors';
import { FULL_FRAME, getDistance } from '@/core/geometry';
import { messages } from '@/i18n';
import { drawPhoto, INVOICE } from '../../../test/helpers/papers';
import {
  drawMarkers,
  drawShapes,
  FORMAT_PHOTOS,
  INVALID_PHOTOS,
  ORIENTED_PHOTOS,
  readMarkers,
  UPRIGHT_MARKERS,
} from '../../../test/helpers/photoFiles';
import { importPhoto, readFramePixels } from '.';

vi.mock('@/platform/convertPhoto', () => import('../../../test/standIns/convertPhoto'));

const CORNERS = [
  [0.15, 0.1],
  [0.85, 0.13],
  [0.9, 0.9],
  [0.1, 0.87],
];
const PHOTO_SIZE = { width: 840, height: 1188 };

const createUri = (bytes) => URL.createObjectURL(new Blob([bytes]));

function importBytes(bytes, { name = 'photo.jpg', ...options } = {}) {
  return importPhoto(
    { uri: createUri(bytes), name },
    { mode: 'document', detectEdges: false, ...options },
  );
}

describe('importPhoto', () => {
  it.each([...ORIENTED_PHOTOS, ...FORMAT_PHOTOS])(
    'makes an upright page of $name',
    async ({ createBytes }) => {
      const { page } = await importBytes(await createBytes());

      expect(await readMarkers(page.image.bytes)).toEqual(UPRIGHT_MARKERS);
    },
  );

  it.each(INVALID_PHOTOS)('names $name in its error', async ({ name, problem, createBytes }) => {
    await expect(importBytes(await createBytes(), { name })).rejects.toEqual(
      new UserFacingError(messages.photos[problem](name, 65)),
    );
  });

  it('names a file that no longer exists', async () => {
    const source = { uri: 'blob:nodedata:revoked', name: 'missing.jpg' };

    await expect(importPhoto(source, { mode: 'id', detectEdges: true })).rejects.toThrow(
      messages.photos.unreadable('missing.jpg'),
    );
  });

  it.each([
    [1, 1],
    [2, 900],
    [900, 2],
  ])('accepts an image of %d × %d pixels', async (width, height) => {
    const { page } = await importBytes(await drawMarkers({ width, height }).png().toBuffer(), {
      detectEdges: true,
    });

    expect(page.image).toMatchObject({ width, height });
  });

  it('keeps no EXIF data in the original', async () => {
    const bytes = await drawMarkers()
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .png()
      .toBuffer();

    const { original } = await importBytes(bytes);

    expect((await sharp(original.bytes).metadata()).exif).toBeUndefined();
  });

  it('finds the corners of a page on a desk', async () => {
    const bytes = await drawPhoto(INVOICE, { corners: CORNERS, size: PHOTO_SIZE });

    const { adjustments } = await importBytes(bytes, { detectEdges: true });

    const errors = adjustments.corners.map((corner, index) => getDistance(corner, CORNERS[index]));
    expect(Math.max(...errors)).toBeLessThan(0.01);
  });

  it('applies the requested appearance', async () => {
    const appearance = { filter: 'blackAndWhite', shadowRemoved: false };

    const { page } = await importBytes(await drawMarkers().jpeg().toBuffer(), { appearance });

    expect(await readMarkers(page.image.bytes)).toEqual(['black', 'black', 'white', 'white']);
  });
});

describe('quality issues', () => {
  const drawReflection = () =>
    drawShapes(
      PHOTO_SIZE,
      `<radialGradient id="fade"><stop offset="0.4" stop-color="white"/><stop offset="1" stop-color="white" stop-opacity="0"/></radialGradient>
       <circle cx="50" cy="30" r="20" fill="url(#fade)"/>`,
    )
      .png()
      .toBuffer();
  const MOTION_KERNEL = {
    width: 13,
    height: 3,
    kernel: [0, 1, 0].flatMap((weight) => Array(13).fill(weight)),
  };

  it.each([
    ['a sharp page', async (page) => page, []],
    ['a blank page', async (page) => page.linear(0, 200), []],
    ['a page out of focus', async (page) => page.blur(3), ['blur']],
    ['a page with motion blur', async (page) => page.convolve(MOTION_KERNEL), ['blur']],
    [
      'a page with a reflection',
      async (page) => page.composite([{ input: await drawReflection() }]),
      ['glare'],
    ],
  ])('are listed for %s', async (_, degradePage, expectedIssues) => {
    const flatPage = await drawPhoto(
      { ...INVOICE, color: '#CCCCCC' },
      { corners: FULL_FRAME, size: PHOTO_SIZE },
    );
    const bytes = await (await degradePage(sharp(flatPage))).jpeg({ quality: 92 }).toBuffer();

    expect((await importBytes(bytes)).qualityIssues).toEqual(expectedIssues);
  });

  it('do not include the white of a flatbed scan', async () => {
    const bytes = await drawPhoto(
      { ...INVOICE, color: 'white' },
      { corners: FULL_FRAME, size: PHOTO_SIZE },
    );

    expect((await importBytes(bytes)).qualityIssues).toEqual([]);
  });
});

describe('readFramePixels', () => {
  it('scales a frame to the detection size', async () => {
    const frame = await readFramePixels(createUri(await drawMarkers().jpeg().toBuffer()));

    expect(frame).toMatchObject({ width: 0.75 * DETECTION_SIZE, height: DETECTION_SIZE });
  });
});
