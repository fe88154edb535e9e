import type { Sheet } from './types';

export interface ImageQuality {
  maxPixelCount: number;
  /** Tried in order, until the image is no larger than `TARGET_IMAGE_BYTE_COUNT`. */
  jpegQualities: number[];
}

/** Leaves room for the text layer within 300 KB a page. */
const TARGET_IMAGE_BYTE_COUNT = 280_000;

/** 170 dpi on A4. */
export const DEFAULT_QUALITY: ImageQuality = {
  maxPixelCount: 2_800_000,
  jpegQualities: [78, 62, 48, 36],
};

/** The steps towards a size limit. At the last, 85 dpi on A4, body text is just readable. */
export const LIMITED_QUALITIES: ImageQuality[] = [
  { maxPixelCount: 4_000_000, jpegQualities: [90] },
  { maxPixelCount: 4_000_000, jpegQualities: [78] },
  { maxPixelCount: 2_800_000, jpegQualities: [78] },
  { maxPixelCount: 2_800_000, jpegQualities: [62] },
  { maxPixelCount: 2_200_000, jpegQualities: [55] },
  { maxPixelCount: 1_700_000, jpegQualities: [48] },
  { maxPixelCount: 1_300_000, jpegQualities: [42] },
  { maxPixelCount: 1_000_000, jpegQualities: [36] },
  { maxPixelCount: 850_000, jpegQualities: [34] },
  { maxPixelCount: 700_000, jpegQualities: [32] },
];

/** Blank paper costs few bytes, so the small print of an ID on it can keep more pixels. */
const PIXEL_COUNT_FACTORS: Record<Sheet['kind'], number> = { page: 1, paper: 2.5 };
/** A smaller image is enlarged, because its watermark would be illegible. */
const MIN_SHORT_SIDE_PIXELS = 600;

export function getPixelsPerPoint(sheet: Sheet, { maxPixelCount }: ImageQuality): number {
  const { width, height, kind, placements } = sheet;
  const fullScale = Math.max(
    MIN_SHORT_SIDE_PIXELS / Math.min(width, height),
    ...placements.map(({ page, box }) => page.width / box.w),
  );
  const maxScale = Math.sqrt((maxPixelCount * PIXEL_COUNT_FACTORS[kind]) / (width * height));
  return Math.min(fullScale, maxScale);
}

export async function encodeAtQuality(
  { jpegQualities: [firstQuality, ...lowerQualities] }: ImageQuality,
  encodeJpeg: (jpegQuality: number) => Promise<Uint8Array<ArrayBuffer>>,
): Promise<Uint8Array<ArrayBuffer>> {
  let bytes = await encodeJpeg(firstQuality);
  for (const jpegQuality of lowerQualities) {
    if (bytes.length <= TARGET_IMAGE_BYTE_COUNT) break;
    bytes = await encodeJpeg(jpegQuality);
  }
  return bytes;
}
