import type { PDFDocument } from '@cantoo/pdf-lib';
import type { RenderedSheet } from '@/core/export';

/** Appends one page for each sheet, at the sheet's size. */
export async function appendSheetPages(pdf: PDFDocument, sheets: RenderedSheet[]): Promise<void> {
  for (const { width, height, jpegBytes } of sheets) {
    pdf.addPage([width, height]).drawImage(await pdf.embedJpg(jpegBytes), { width, height });
  }
}
