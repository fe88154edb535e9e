import { createWorkerPool } from '@/platform/workers/workerPool';
import type { SheetRenderer } from './sheetRenderer.types';

export const SHEET_CONCURRENCY = Math.min(3, navigator.hardwareConcurrency);

// CanvasKit takes 90 ms to blend a megapixel on the main thread, and cannot use system fonts.
const workerPool = createWorkerPool<SheetRenderer>('sheet', SHEET_CONCURRENCY);

export async function loadSheetRenderer(): Promise<SheetRenderer> {
  return {
    renderSheet: (...args) => workerPool.run((worker) => worker.renderSheet(...args)),
    findMissingGlyphs: (...args) => workerPool.run((worker) => worker.findMissingGlyphs(...args)),
  };
}
