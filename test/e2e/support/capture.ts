import { expect } from '@playwright/test';
import { getButton, pressButton } from './app';

const MODE_LABELS = { document: 'Document', id: 'ID', receipt: 'Receipt', card: 'Business card' };

/** Answers the photo picker that `button` opens. A photo is a JPEG buffer or `{ name, buffer }`. */
export async function choosePhotos(page, button, photos) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(
    photos.map((photo, index) => ({
      mimeType: 'image/jpeg',
      ...(Buffer.isBuffer(photo) ? { name: `photo-${index + 1}.jpg`, buffer: photo } : photo),
    })),
  );
}

export const openCapture = (page, mode) =>
  page.getByRole('button', { name: new RegExp(`^${MODE_LABELS[mode]} \\D`) }).click();

export const getThumbnails = (page) => page.getByRole('radio', { name: /^(Page \d+|Front|Back)$/ });

/** The image of the page that Review or Scan Detail shows. */
export const getPageImage = (page) =>
  page.getByTestId('page-viewer').filter({ visible: true }).locator('img').last();

export const getPageAspectRatio = (page) =>
  getPageImage(page).evaluate((image) => image.naturalWidth / image.naturalHeight);

/** Leaves the app no free storage until the returned function is called. */
export async function fillStorage(page) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}

/** Goes from Home to Review, and waits until every photo is processed. */
export async function importPhotos(page, { mode = 'document', photos }) {
  await choosePhotos(page, getButton(page, `Import from Photos: ${MODE_LABELS[mode]}`), photos);
  await expect(getButton(page, 'Save')).toBeEnabled({ timeout: 60_000 * photos.length });
}

/** Goes from Review to Scan Detail and returns the scan's id. */
export async function saveScan(page, { skipBack = false } = {}) {
  await pressButton(page, 'Save');
  if (skipBack) await pressButton(page, 'Skip');
  await page.waitForURL(/\/scan\//);
  return new URL(page.url()).pathname.split('/')[2];
}

/** Goes from Home to Scan Detail and returns the scan's id. */
export async function importScan(page, { mode = 'document', photos }) {
  await importPhotos(page, { mode, photos });
  return saveScan(page, { skipBack: mode === 'id' && photos.length === 1 });
}
