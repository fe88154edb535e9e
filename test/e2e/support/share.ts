import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { decodeJpeg, isImageMarked } from '../../helpers/exportPixels';
import { readPdf } from '../../helpers/readPdf';
import { getButton, pressButton } from './app';

export { readPdf };

export const getPurposeField = (page) => page.getByRole('textbox', { name: 'Purpose' });

export const openMoreOptions = (page) =>
  page.getByRole('button', { name: /^More options/ }).click();

/** Goes from Scan Detail to the Share screen. */
export async function openShare(page) {
  await pressButton(page, 'Share');
  await expect(getPurposeField(page)).toBeVisible();
}

/** Presses Share on the Share screen, which then closes. Returns the file as `{ name, bytes }`. */
export async function downloadExport(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 240_000 }),
    pressButton(page, 'Share'),
  ]);
  await expect(getButton(page, 'Enlarge the preview')).toBeHidden();
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Goes from Scan Detail through Share and back. Returns the file as `{ name, bytes }`. */
export async function shareScan(page, { purpose = 'flat rental', format = 'PDF' } = {}) {
  await openShare(page);
  await getPurposeField(page).fill(purpose);
  await page.getByRole('radio', { name: format }).click();
  return downloadExport(page);
}

/** The pixels of each page of an exported PDF, JPEG or ZIP. */
async function readExportImages({ name, bytes }) {
  if (name.endsWith('.pdf')) return (await readPdf(bytes)).pages.flatMap(({ images }) => images);
  const jpegs = name.endsWith('.zip') ? Object.values(unzipSync(bytes)) : [bytes];
  return Promise.all(jpegs.map(decodeJpeg));
}

/** Whether any page of an exported file carries the free plan's mark. */
export async function hasShareMark(file) {
  return (await readExportImages(file)).some(isImageMarked);
}
