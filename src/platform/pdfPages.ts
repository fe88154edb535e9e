import { PDFDocument } from '@cantoo/pdf-lib';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { throwIfAborted } from '@/core/errors';
import { buildPrintHtml, getPrintBox, type RenderedSheet } from '@/core/export';
import type { Size } from '@/core/geometry';

/** The images travel inside the HTML, so a long scan would exhaust the web view's memory. */
const SHEETS_PER_BATCH = 10;
/** Keeps every sheet clear of the page's edges, where print engines clip or break. */
const PAGE_PADDING_POINTS = 36;

/** expo-print gives all pages one size, so it is one on which every sheet fits. */
function getPrintPageSize(sheets: Size[]): Size {
  return {
    width: Math.ceil(Math.max(...sheets.map(({ width }) => width))) + 2 * PAGE_PADDING_POINTS,
    height: Math.ceil(Math.max(...sheets.map(({ height }) => height))) + 2 * PAGE_PADDING_POINTS,
  };
}

async function printToPdf(sheets: RenderedSheet[], pageSize: Size): Promise<PDFDocument> {
  const { uri } = await printToFileAsync({ html: buildPrintHtml(sheets, pageSize), ...pageSize });
  const file = new File(uri);
  try {
    return await PDFDocument.load(await file.bytes());
  } finally {
    file.delete();
  }
}

/**
 * Appends one page for each sheet, at the sheet's size. Only the sheets' areas are taken from the
 * printed document, which leaves behind its metadata and any blank last page.
 */
export async function appendSheetPages(
  pdf: PDFDocument,
  sheets: RenderedSheet[],
  signal?: AbortSignal,
): Promise<void> {
  for (let start = 0; start < sheets.length; start += SHEETS_PER_BATCH) {
    throwIfAborted(signal);
    const batch = sheets.slice(start, start + SHEETS_PER_BATCH);
    const pageSize = getPrintPageSize(batch);
    const printedPdf = await printToPdf(batch, pageSize);
    for (const [index, sheet] of batch.entries()) {
      const printedPage = printedPdf.getPage(index);
      const { x, y, w, h } = getPrintBox(sheet, pageSize);
      const top = printedPage.getHeight() - y;
      const area = { left: x, right: x + w, top, bottom: top - h };
      pdf.addPage([w, h]).drawPage(await pdf.embedPage(printedPage, area));
    }
  }
}
