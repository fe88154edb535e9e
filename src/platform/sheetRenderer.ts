import { loadSkiaModule } from './loadSkiaModule';
import type { SheetRenderer } from './sheetRenderer.types';

/** Skia draws on the JavaScript thread, so a second sheet would only add memory. */
export const SHEET_CONCURRENCY = 1;

export async function loadSheetRenderer(): Promise<SheetRenderer> {
  return (await loadSkiaModule(() => import('@/imaging/exportSheet'))).skiaSheetRenderer;
}
