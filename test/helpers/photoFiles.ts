import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const MARKER_SIZE = { width: 600, height: 800 };
const MARKER_CENTERS = [
  [0.2, 0.2],
  [0.8, 0.2],
  [0.8, 0.8],
  [0.2, 0.8],
];

/** Clockwise from the top left. Any rotation or mirroring changes the order. */
export const UPRIGHT_MARKERS = ['black', 'gray', 'white', 'white'];

/** Draws SVG `elements`, whose coordinates are 0–100 on both axes, on a transparent background. */
export function drawShapes({ width, height }, elements: string) {
  const attributes = `width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none"`;
  return sharp(Buffer.from(`<svg ${attributes}>${elements}</svg>`));
}

function drawTransparentMarkers(size = MARKER_SIZE) {
  return drawShapes(
    size,
    '<rect x="10" y="10" width="20" height="20"/><rect x="70" y="10" width="20" height="20" fill="gray"/>',
  );
}

export function drawMarkers(size = MARKER_SIZE) {
  return drawTransparentMarkers(size).flatten({ background: 'white' });
}

/** Returns a function that reads the `[red, green, blue]` at a normalised position. */
export async function createColorReader(bytes: Uint8Array) {
  const { data, info } = await sharp(bytes)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (x: number, y: number) => {
    const offset = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
    return [...data.subarray(offset, offset + 3)];
  };
}

export async function readMarkers(bytes: Uint8Array) {
  const readColor = await createColorReader(bytes);
  return MARKER_CENTERS.map(
    ([x, y]) => ['black', 'gray', 'white'][Math.round(readColor(x, y)[1] / 128)],
  );
}

/** How a camera stores an upright scene for each EXIF orientation. sharp mirrors before it rotates. */
const STORED_TRANSFORMS = [
  { angle: 0, mirrored: false },
  { angle: 0, mirrored: true },
  { angle: 180, mirrored: false },
  { angle: 180, mirrored: true },
  { angle: 270, mirrored: true },
  { angle: 270, mirrored: false },
  { angle: 90, mirrored: true },
  { angle: 90, mirrored: false },
];

const definePhoto = (name: string, draw: (size) => sharp.Sharp, size = MARKER_SIZE) => ({
  name,
  aspectRatio: size.width / size.height,
  createBytes: () => draw(size).toBuffer(),
});

export const ORIENTED_PHOTOS = STORED_TRANSFORMS.map(({ angle, mirrored }, index) =>
  definePhoto(`orientation-${index + 1}.jpg`, () =>
    drawMarkers()
      .flop(mirrored)
      .rotate(angle)
      .withMetadata({ orientation: index + 1 })
      .jpeg(),
  ),
);

export const FORMAT_PHOTOS = [
  definePhoto('progressive.jpg', () => drawMarkers().jpeg({ progressive: true })),
  definePhoto('grayscale.jpg', () => drawMarkers().toColorspace('b-w').jpeg()),
  definePhoto('cmyk.jpg', () => drawMarkers().toColorspace('cmyk').jpeg()),
  definePhoto('transparent.png', () => drawTransparentMarkers().png()),
  definePhoto('16-bit.png', () => drawMarkers().toColorspace('rgb16').png()),
  definePhoto('photo.webp', () => drawMarkers().webp()),
  definePhoto('photo.avif', () => drawMarkers().avif({ effort: 0 })),
  definePhoto('photo.gif', () => drawMarkers().gif()),
  definePhoto('UPPER-CASE.JPEG', () => drawMarkers().jpeg()),
  definePhoto('wrong-extension.jpg', () => drawMarkers().png()),
];

export const LARGE_PHOTOS = [
  definePhoto('48-megapixels.jpg', (size) => drawMarkers(size).jpeg(), {
    width: 6000,
    height: 8000,
  }),
  definePhoto('long-receipt.jpg', (size) => drawMarkers(size).jpeg(), { width: 500, height: 5000 }),
];

/** A fixture, because sharp has no HEVC encoder. */
export const HEIC_PHOTO = {
  name: 'photo.heic',
  aspectRatio: MARKER_SIZE.width / MARKER_SIZE.height,
  createBytes: () => readFile(path.join(__dirname, '../fixtures/markers.heic')),
};

export function truncateBytes(bytes: Buffer): Buffer {
  return bytes.subarray(0, Math.floor(0.8 * bytes.length));
}

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

/** A small PNG whose header claims the given size. */
export async function createPngWithHeaderSize(width: number, height: number) {
  const bytes = await drawMarkers().png().toBuffer();
  bytes.writeUInt32BE(width, PNG_WIDTH_OFFSET);
  bytes.writeUInt32BE(height, PNG_HEIGHT_OFFSET);
  return bytes;
}

export const INVALID_PHOTOS = [
  { name: 'empty.jpg', problem: 'empty', createBytes: async () => Buffer.alloc(0) },
  { name: 'notes.jpg', problem: 'unsupported', createBytes: async () => Buffer.from('Buy milk') },
  {
    name: 'truncated.jpg',
    problem: 'truncated',
    createBytes: () => drawMarkers().jpeg().toBuffer().then(truncateBytes),
  },
  { name: 'corrupt.png', problem: 'unreadable', createBytes: () => createPngWithHeaderSize(9, 9) },
  {
    name: 'mural.png',
    problem: 'tooLarge',
    createBytes: () => createPngWithHeaderSize(20_000, 20_000),
  },
];
