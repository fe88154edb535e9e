import { PDFDocument } from '@cantoo/pdf-lib';
import { chromium } from '@playwright/test';
import { printToFileAsync } from 'expo-print';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { convertToPoints } from '@/core/export';
import { findChromium } from '../../scripts/chromium';
import { createBlankJpeg } from '../../test/helpers/exportPlans';
import { readPdf } from '../../test/helpers/readPdf';
import { appendSheetPages } from './pdfPages';

const cacheFiles = vi.hoisted(() => new Map());
vi.mock('expo-print', () => ({ printToFileAsync: vi.fn() }));
vi.mock('expo-file-system', () => ({
  File: class {
    constructor(readonly uri) {}
    bytes = async () => cacheFiles.get(this.uri);
    delete = () => cacheFiles.delete(this.uri);
  },
}));

const A4 = [210, 297];
let browser;

/** Prints as Android's web view does, with Chromium. */
async function printInChromium({ html, width, height }, scale = 1) {
  const page = await browser.newPage();
  await page.setContent(html);
  const uri = 'file:///cache/Print/printed.pdf';
  cacheFiles.set(
    uri,
    await page.pdf({ width: `${width / 72}in`, height: `${height / 72}in`, scale }),
  );
  await page.close();
  return { uri };
}

/** Builds a PDF of sheets with the given sizes in millimetres, and returns its pages. */
async function printSheets(sizes) {
  const sheets = await Promise.all(
    sizes.map(async ([width, height]) => ({
      ...convertToPoints(width, height),
      jpegBytes: await createBlankJpeg({ width: Math.round(width), height }, 'gray'),
    })),
  );
  const pdf = await PDFDocument.create();
  await appendSheetPages(pdf, sheets);
  return (await readPdf(await pdf.save())).pages;
}

/** Matches a page of that size, within half a millimetre, that one image fills. */
function createPageMatcher(size) {
  const [origin, width, height] = [0, ...size].map((length) => expect.closeTo(length, 0));
  return { width, height, images: [{ box: { x: origin, y: origin, w: width, h: height } }] };
}

beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromium() });
  printToFileAsync.mockImplementation(printInChromium);
}, 60_000);
afterAll(() => browser.close(), 60_000);

it('prints sheets of mixed sizes at true size', async () => {
  const sizes = [A4, [85.6, 54], [297, 210], [80, 800]];
  expect(await printSheets(sizes)).toMatchObject(sizes.map(createPageMatcher));
});

it('keeps true size when the engine scales CSS units, as WebKit does', async () => {
  printToFileAsync.mockImplementationOnce((options) => printInChromium(options, 16 / 15));
  expect(await printSheets([A4, A4])).toMatchObject([A4, A4].map(createPageMatcher));
});

it('drops a blank last page', async () => {
  printToFileAsync.mockImplementationOnce((options) =>
    printInChromium({
      ...options,
      html: `${options.html}<p style="break-before: page">&nbsp;</p>`,
    }),
  );
  expect(await printSheets([A4])).toHaveLength(1);
});

it('keeps the order of a scan that is printed in batches', async () => {
  const sizes = Array.from({ length: 12 }, (_, index) => [100, 100 + index]);
  expect(await printSheets(sizes)).toMatchObject(sizes.map(createPageMatcher));
});

it('leaves no printed file in the cache', async () => {
  await printSheets([A4]);
  expect(cacheFiles.size).toBe(0);
});
