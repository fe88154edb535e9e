import sharp from 'sharp';
import { expect, it } from 'vitest';
import { removeJpegMetadata } from './removeJpegMetadata';

it('removes EXIF data and keeps the pixels', async () => {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { Make: 'Camera' } })
    .jpeg()
    .toBuffer();
  const stripped = sharp(await (await removeJpegMetadata(new Blob([jpeg]))).arrayBuffer());
  expect((await stripped.metadata()).exif).toBeUndefined();
  expect(await stripped.raw().toBuffer()).toEqual(await sharp(jpeg).raw().toBuffer());
});
