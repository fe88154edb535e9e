import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createPngWithHeaderSize,
  drawMarkers,
  FORMAT_PHOTOS,
  HEIC_PHOTO,
  truncateBytes,
} from '../../../test/helpers/photoFiles';
import { inspectPhoto } from './inspectPhoto';

const inspectBytes = (bytes: Uint8Array) => inspectPhoto(bytes, 200);

describe.each([...FORMAT_PHOTOS, HEIC_PHOTO])('inspectPhoto on $name', ({ createBytes }) => {
  it('accepts the whole file', async () => {
    expect(inspectBytes(await createBytes())).toHaveProperty('format');
  });

  it('detects truncation', async () => {
    expect(inspectBytes(truncateBytes(await createBytes()))).toEqual({ problem: 'truncated' });
  });

  it('never throws on a corrupted prefix', async () => {
    const bytes = await createBytes();
    fc.assert(
      fc.property(fc.nat(bytes.length), fc.nat(400), fc.nat(255), (length, index, value) => {
        const prefix = Uint8Array.from(bytes.subarray(0, length));
        prefix[index] = value;
        inspectBytes(prefix);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('inspectPhoto', () => {
  it('accepts a motion photo, whose video follows the JPEG', async () => {
    const bytes = Buffer.concat([await drawMarkers().jpeg().toBuffer(), Buffer.alloc(5000, 0xd9)]);

    expect(inspectBytes(bytes)).toEqual({ format: 'jpg' });
  });

  it('ignores the end marker of an embedded thumbnail', async () => {
    const jpeg = await drawMarkers().jpeg().toBuffer();
    const thumbnailSegment = Buffer.from([0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9]);
    const bytes = Buffer.concat([jpeg.subarray(0, 2), thumbnailSegment, jpeg.subarray(2)]);

    expect(inspectBytes(truncateBytes(bytes))).toEqual({ problem: 'truncated' });
  });

  it('rejects SVG, which can refer to other files', () => {
    expect(inspectBytes(Buffer.from('<svg width="9" height="9"></svg>'))).toEqual({
      problem: 'unsupported',
    });
  });

  it.each([
    [10_000, { format: 'png' }],
    [10_001, { problem: 'tooLarge' }],
  ])('applies the 200 megapixel limit to 20000 × %d', async (height, expected) => {
    expect(inspectBytes(await createPngWithHeaderSize(20_000, height))).toEqual(expected);
  });
});
