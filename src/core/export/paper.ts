import type { Size } from '../geometry';

export const POINTS_PER_MILLIMETER = 72 / 25.4;

export function convertToPoints(widthMm: number, heightMm: number): Size {
  return { width: widthMm * POINTS_PER_MILLIMETER, height: heightMm * POINTS_PER_MILLIMETER };
}

export const PAPER_SIZES = { a4: convertToPoints(210, 297), letter: { width: 612, height: 792 } };
export type Paper = keyof typeof PAPER_SIZES;

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getRegionPaper(regionCode: string | null): Paper {
  return regionCode && LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4';
}
