import sharp from 'sharp';
import { createTextPaper, drawPhoto } from '../helpers/papers';
import {
  expectNoSeriousAxeViolations,
  getButton,
  getVisibleText,
  pressButton,
} from './support/app';
import { importScan } from './support/capture';
import { expect, test } from './support/fixtures';
import { hideAllAndApply, waitForRecognition } from './support/redact';
import { dragOnPage, getViewerPage, readViewerFile } from './support/viewer';

const EMAIL = 'tenant@mail.example';
const LETTER = createTextPaper('Lease', ['The rent is due monthly', '', `Write to ${EMAIL}`]);
const TEXT_MODELS = '**/engines/*.onnx';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(({ page }) => page.goto('/'));

function listStoredImages(page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle('scans')).keys());
  });
}

test('a failed recognition can be retried', async ({ page, context }) => {
  await context.route(TEXT_MODELS, (route) => route.abort());
  await importScan(page, { photos: [await drawPhoto(LETTER)] });
  await expect(getButton(page, 'Retry text recognition')).toBeVisible();
  await context.unroute(TEXT_MODELS);

  await pressButton(page, 'Retry text recognition');

  await expect(getVisibleText(page, 'The rent is due monthly')).toBeVisible();
});

test('a pending recognition resumes at launch', async ({ page, context }) => {
  // Unanswered requests keep the page pending until the app is closed.
  await context.route(TEXT_MODELS, () => undefined);
  const scanId = await importScan(page, { photos: [await drawPhoto(LETTER)] });
  await expect(getVisibleText(page, 'Looking for personal details')).toBeVisible();
  await page.goto('about:blank');
  await context.unroute(TEXT_MODELS);

  await page.goto(`/scan/${scanId}`);

  await expect(getVisibleText(page, 'The rent is due monthly')).toBeVisible();
});

test('a sideways page is turned upright', async ({ page }) => {
  const photo = await sharp(await drawPhoto(LETTER))
    .rotate(90)
    .toBuffer();

  await importScan(page, { photos: [photo] });

  await expect(getVisibleText(page, 'The rent is due monthly')).toBeVisible();
  const { width, height } = await sharp(await readViewerFile(getViewerPage(page))).metadata();
  expect(height).toBeGreaterThan(width);
});

test('a swipe shows the next page and its text', async ({ page }) => {
  await importScan(page, {
    photos: [await drawPhoto(LETTER), await drawPhoto(createTextPaper('Inventory'))],
  });
  await waitForRecognition(page);

  await dragOnPage(getViewerPage(page), [0.9, 0.5], [0.1, 0.5]);

  await expect(getViewerPage(page, 'Page 2')).toBeVisible();
  await expect(getVisibleText(page, 'Inventory')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('the redacted view copies only the visible text', async ({ page }) => {
  await importScan(page, { photos: [await drawPhoto(LETTER)] });
  await hideAllAndApply(page);

  await pressButton(page, 'Copy text');

  await expect(getVisibleText(page, 'Text copied.')).toBeVisible();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText).toContain('The rent is due monthly');
  expect(copiedText).not.toContain('@');
});

test('deleting a redacted scan removes all of its files', async ({ page }) => {
  await importScan(page, { photos: [await drawPhoto(LETTER)] });
  await hideAllAndApply(page);

  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await listStoredImages(page)).toEqual([]);
});
