import { clampBox, padBox } from '../geometry';
import type { Detail, PageRecognition, ScanMode } from '../model';
import { findDetailSpans } from './findDetailSpans';
import { buildPageLayout } from './layout/pageLayout';
import { locateSpan } from './layout/spanBoxes';

export function detectDetails(
  pages: readonly PageRecognition[],
  _options: { mode: ScanMode },
): Detail[][] {
  return pages.map((page) => {
    const layout = buildPageLayout(page);
    return [
      ...findDetailSpans(layout.text).flatMap((span) => locateSpan(layout, span)),
      ...page.faces.map((box): Detail => ({
        category: 'face',
        box: clampBox(padBox(box, box.w / 4, box.h / 2)),
        matchedText: null,
      })),
      ...page.barcodes.map((box): Detail => ({ category: 'barcode', box, matchedText: null })),
    ];
  });
}
