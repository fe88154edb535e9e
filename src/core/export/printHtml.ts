import type { Box, Size } from '../geometry';
import { createJpegDataUri } from './dataUri';
import type { RenderedSheet } from './types';

/** Content that reaches the very end of a page makes print engines add a blank one. */
const BOTTOM_CLEARANCE_POINTS = 2;

/** Centres `sheet` on the printed page, at true size unless it is larger than the page. */
export function getPrintBox(sheet: Size, pageSize: Size): Box {
  const scale = Math.min(1, pageSize.width / sheet.width, pageSize.height / sheet.height);
  const w = sheet.width * scale;
  const h = sheet.height * scale;
  return { x: (pageSize.width - w) / 2, y: (pageSize.height - h) / 2, w, h };
}

/**
 * Returns a document with one sheet on each page and no text. Lengths are percentages of the
 * page's width, because WebKit and Chromium print absolute CSS units at different scales.
 */
export function buildPrintHtml(sheets: RenderedSheet[], pageSize: Size): string {
  const formatLength = (points: number) => `${((100 * points) / pageSize.width).toFixed(4)}%`;
  const sections = sheets.map((sheet) => {
    const { x, y, w, h } = getPrintBox(sheet, pageSize);
    const sectionHeight = Math.min(y + h, pageSize.height - BOTTOM_CLEARANCE_POINTS);
    return `<section style="padding-top: ${formatLength(sectionHeight)}"><img
      style="margin: ${formatLength(y)} 0 0 ${formatLength(x)}; width: ${formatLength(w)};
        aspect-ratio: ${w} / ${h}"
      src="${createJpegDataUri(sheet.jpegBytes)}"></section>`;
  });
  return `<!DOCTYPE html>
    <html><head><meta charset="utf-8"><style>
      @page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
      body { margin: 0; }
      section { position: relative; overflow: hidden; page-break-inside: avoid; }
      section + section { page-break-before: always; }
      img { position: absolute; top: 0; left: 0; }
    </style></head><body>${sections.join('')}</body></html>`;
}
