import { PDFDocument } from '@cantoo/pdf-lib';
import { getRandomValues } from 'expo-crypto';
import { layoutTextLayer, type ExportPlan, type RenderedSheet } from '@/core/export';
import { appendSheetPages } from '@/platform/pdfPages';
import { addTextLayer } from './pdfTextLayer';

/** Serialising a page's text is slow, so the writer yields to the screen often. */
const OBJECTS_PER_TICK = 10;

function encryptPdf(pdf: PDFDocument, password: string): void {
  // pdf-lib takes its keys from the Web Crypto API, which Hermes lacks.
  if (!globalThis.crypto?.getRandomValues) {
    Object.assign(globalThis, { crypto: { getRandomValues } });
  }
  pdf.encrypt({
    algorithm: 'AES-256',
    userPassword: password,
    permissions: { printing: 'highResolution', copying: true, contentAccessibility: true },
  });
}

/** The only metadata is the title, which equals the file's name. */
export async function createPdf(
  sheets: RenderedSheet[],
  { name, caption, password }: ExportPlan,
  signal?: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  await appendSheetPages(pdf, sheets, signal);
  const pageRuns = sheets.map((sheet) => layoutTextLayer(sheet, caption));
  await addTextLayer(pdf, pageRuns, signal);
  pdf.setTitle(name);
  if (password) encryptPdf(pdf, password);
  // pdf-lib encrypts only streams, so strings such as the title must be in an object stream.
  const bytes = await pdf.save({ useObjectStreams: true, objectsPerTick: OBJECTS_PER_TICK });
  return bytes as Uint8Array<ArrayBuffer>;
}
