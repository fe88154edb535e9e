import sharp from 'sharp';
import { createJpegDataUri, layoutSheets } from '@/core/export';

export const A4_PIXELS = { width: 620, height: 877 };
export const ID_CARD_PIXELS = { width: 428, height: 270 };

export function createBlankJpeg(size, background = 'white') {
  return sharp({ create: { ...size, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export async function createBlankPage(size, { background, textBlocks = [] } = {}) {
  return { ...size, uri: createJpegDataUri(await createBlankJpeg(size, background)), textBlocks };
}

/** A plan for a PDF without marks. `scans` are `{ mode, pages }`. */
export function createPlan(scans, overrides?) {
  return {
    name: 'Lease',
    caption: '',
    format: 'pdf',
    sheets: layoutSheets(scans, { paper: 'a4', isIdOnOneSheet: true }),
    watermark: null,
    shareMark: null,
    maxByteCount: null,
    password: '',
    ...overrides,
  };
}
