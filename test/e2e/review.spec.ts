import sharp from 'sharp';
import { FULL_FRAME } from '@/core/geometry';
import { drawCameraFrame } from '../helpers/cameraFrames';
import { createTextPaper, drawPhoto, ID_FRONT, INVOICE } from '../helpers/papers';
import {
  expectNoSeriousAxeViolations,
  getButton,
  getVisibleText,
  pressButton,
} from './support/app';
import {
  choosePhotos,
  getPageAspectRatio,
  getThumbnails,
  importPhotos,
  importScan,
  saveScan,
} from './support/capture';
import { expect, test } from './support/fixtures';
import { waitForRecognition } from './support/redact';

const A4_ASPECT_RATIO = 210 / 297;

const drawPages = (...headings) =>
  Promise.all(headings.map((heading) => drawCameraFrame(createTextPaper(heading))));

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

async function expectPageOrder(page, headings) {
  await waitForRecognition(page);
  await expect(getThumbnails(page)).toHaveCount(headings.length);
  for (const [index, heading] of headings.entries()) {
    await getThumbnails(page).nth(index).click();
    await expect(getVisibleText(page, heading)).toBeVisible();
  }
}

test.beforeEach(({ page }) => page.goto('/'));

test('check 3: Multi-page import', async ({ page }) => {
  await importPhotos(page, { photos: await drawPages('Almond', 'Bramble', 'Chestnut') });
  await pressButton(page, 'Move later');
  await expect(getVisibleText(page, 'Page 2 of 3')).toBeVisible();

  await page.getByRole('radio', { name: 'Page 3' }).hover();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-page')).toBeVisible();
  await page.mouse.move(...(await getCenter(page.getByRole('radio', { name: 'Page 1' }))), {
    steps: 5,
  });
  await page.mouse.up();
  await expect(getVisibleText(page, 'Page 1 of 3')).toBeVisible();

  await saveScan(page);
  await expectPageOrder(page, ['Chestnut', 'Bramble', 'Almond']);
});

test('a bad file is named while the rest of the batch is imported', async ({ page }) => {
  const [photo] = await drawPages('Almond');
  await importPhotos(page, {
    photos: [photo, { name: 'notes.jpg', buffer: Buffer.from('text') }, photo],
  });
  await expect(getVisibleText(page, '“notes.jpg” is not a photo')).toBeVisible();
  await expect(getThumbnails(page)).toHaveCount(2);
});

test('more than 200 photos are refused', async ({ page }) => {
  const photos = Array(201).fill(Buffer.from('never decoded'));
  await choosePhotos(page, getButton(page, 'Import from Photos: Document'), photos);
  await expect(getVisibleText(page, 'A scan holds up to 200 pages')).toBeVisible();
});

test('cancelling an import keeps the pages that are ready', async ({ page }) => {
  const photos = Array(40).fill(...(await drawPages('Almond')));
  await choosePhotos(page, getButton(page, 'Import from Photos: Document'), photos);
  await expect(getThumbnails(page).first()).toBeVisible();
  await pressButton(page, 'Cancel');

  await expect(getButton(page, 'Save')).toBeEnabled();
  await expect(getVisibleText(page, 'of 40')).toBeHidden();
});

test('a photo without edges is kept whole, and can be cropped by hand', async ({ page }) => {
  const photo = await drawPhoto(INVOICE, {
    corners: FULL_FRAME,
    size: { width: 900, height: 900 },
  });
  await importPhotos(page, { photos: [photo] });
  await expect.poll(() => getPageAspectRatio(page)).toBe(1);

  await pressButton(page, 'Crop');
  for (const label of ['Top right corner', 'Bottom right corner']) {
    await page.getByLabel(label).hover();
    const [, y] = await getCenter(page.getByLabel(label));
    await page.mouse.down();
    await page.mouse.move(page.viewportSize().width / 2, y, { steps: 20 });
    await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '1');
    await page.mouse.up();
  }
  await pressButton(page, 'Done');
  await expect.poll(() => getPageAspectRatio(page)).toBeCloseTo(0.5, 1);
});

test('recognition does not undo a rotation by the user', async ({ page }) => {
  await importPhotos(page, { photos: [await drawCameraFrame(INVOICE)] });
  await pressButton(page, 'Rotate');
  await saveScan(page);
  await waitForRecognition(page);
  await expect.poll(() => getPageAspectRatio(page)).toBeCloseTo(1 / A4_ASPECT_RATIO, 1);
});

test('a look applies to every page by default', async ({ page }) => {
  await importPhotos(page, { photos: await drawPages('Almond', 'Bramble') });
  await pressButton(page, 'Look');
  await page.getByRole('radio', { name: 'Black & white' }).click();
  await page.getByRole('checkbox', { name: 'Remove shadows' }).click();
  await pressButton(page, 'Done');

  await page.getByRole('radio', { name: 'Page 2' }).click();
  await pressButton(page, 'Look');
  await expect(page.getByRole('radio', { name: 'Black & white' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Remove shadows' })).not.toBeChecked();
});

test('a blurred page is flagged until it is retaken', async ({ page }) => {
  const photo = await drawPhoto(INVOICE);
  await importPhotos(page, { photos: [await sharp(photo).blur(6).toBuffer()] });
  await expect(getVisibleText(page, 'This page looks blurred')).toBeVisible();

  await pressButton(page, 'Retake page');
  await choosePhotos(page, getButton(page, 'Import from Photos'), [photo]);
  await expect(getVisibleText(page, 'This page looks blurred')).toBeHidden();
  await expect(getThumbnails(page)).toHaveCount(1);
});

test('an ID with one side is not saved without confirmation', async ({ page }) => {
  await importPhotos(page, { mode: 'id', photos: [await drawPhoto(ID_FRONT)] });
  await pressButton(page, 'Save');
  await pressButton(page.getByRole('dialog', { name: 'Skip the back?' }), 'Cancel');
  await expect(getButton(page, 'Add the back')).toBeVisible();
});

test('leaving Review asks before it discards', async ({ page }) => {
  await importPhotos(page, { photos: await drawPages('Almond') });
  await pressButton(page, 'Go back');
  await pressButton(page, 'Keep editing');
  await expect(getThumbnails(page)).toHaveCount(1);

  await pressButton(page, 'Go back');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(getVisibleText(page, 'Unfinished scan')).toBeHidden();
});

test('an unfinished scan is offered at the next launch', async ({ page }) => {
  await importPhotos(page, { photos: await drawPages('Almond', 'Bramble') });
  await page.goto('/');
  await pressButton(page, 'Continue');
  await expect(getThumbnails(page)).toHaveCount(2);
});

test('a saved scan goes back into Review to remove and add pages', async ({ page }) => {
  await importScan(page, { photos: await drawPages('Almond', 'Bramble') });
  await pressButton(page, 'Edit');
  await expect(getButton(page, 'Save')).toBeVisible();
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await pressButton(page, 'Add page');
  await choosePhotos(page, getButton(page, 'Import from Photos'), await drawPages('Chestnut'));
  await expect(getVisibleText(page, 'Page 2 of 2')).toBeVisible();

  await saveScan(page);
  await expectPageOrder(page, ['Bramble', 'Chestnut']);
});

test('Review and its editors have no serious accessibility violation', async ({ page }) => {
  await importPhotos(page, { photos: await drawPages('Almond', 'Bramble') });
  await expectNoSeriousAxeViolations(page);
  await pressButton(page, 'Crop');
  await expect(page.getByLabel('Top edge')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await pressButton(page, 'Go back');
  await pressButton(page, 'Look');
  await expect(page.getByRole('img', { name: 'Page preview' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});
