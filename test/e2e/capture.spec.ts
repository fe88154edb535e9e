import sharp from 'sharp';
import { fitSize } from '@/core/geometry';
import { CAMERA_FRAME_SIZE, getFramedCorners } from '../helpers/cameraFrames';
import { BUSINESS_CARD, ID_BACK, ID_FRONT, INVOICE, PAYSLIP } from '../helpers/papers';
import {
  expectNoSeriousAxeViolations,
  getButton,
  getVisibleText,
  pressButton,
} from './support/app';
import { FAKE_CAMERA_LAUNCH_OPTIONS, setCameraVideo, waitForVideoLoop } from './support/camera';
import { fillStorage, getThumbnails, openCapture, saveScan } from './support/capture';
import { expect, test } from './support/fixtures';

test.use({ launchOptions: FAKE_CAMERA_LAUNCH_OPTIONS, permissions: ['camera'] });

const getAutoSwitch = (page) => page.getByRole('switch', { name: 'Auto capture' });

async function startCamera(page, mode, papers) {
  await setCameraVideo(papers);
  await openCapture(page, mode);
}

async function startManualCamera(page, mode, papers) {
  // An empty desk is shown first, so that nothing is taken before the switch is off.
  await startCamera(page, mode, []);
  await getAutoSwitch(page).click();
  await pressButton(page, 'Close');
  await startCamera(page, mode, papers);
}

test.beforeEach(({ page }) => page.goto('/'));

test('check 2: ID capture', async ({ page }) => {
  await startManualCamera(page, 'id', [ID_FRONT, ID_BACK]);
  await expect(page.getByLabel('Front of the ID')).toBeVisible();
  await pressButton(page, 'Take photo');
  await expect(page.getByLabel('Back of the ID')).toBeVisible();
  await expect(getVisibleText(page, 'Now turn it over')).toBeVisible();
  await expect(getVisibleText(page, 'Ready. Take the photo')).toBeVisible();
  await pressButton(page, 'Take photo');

  await saveScan(page);
  await expect(getThumbnails(page)).toContainText(['Front', 'Back']);
});

test('an ID is stored with one page once skipping its back is confirmed', async ({ page }) => {
  await startCamera(page, 'id', [ID_FRONT]);
  await pressButton(page, 'Skip back');
  await pressButton(page, 'Skip');
  await saveScan(page);

  await pressButton(page, 'Go back');
  await expect(getVisibleText(page, /\b1\spage\b/)).toBeVisible();
});

test('a business card goes to Review after one photo', async ({ page }) => {
  await startCamera(page, 'card', [BUSINESS_CARD]);
  await expect(getButton(page, 'Save')).toBeEnabled();
  await expect(getButton(page, 'Add page')).toBeHidden();
});

test('auto capture takes each sheet exactly once', async ({ page }) => {
  await startCamera(page, 'document', [INVOICE, PAYSLIP]);
  await expect(getVisibleText(page, '2 pages')).toBeVisible();
  await waitForVideoLoop(page, 2);

  await pressButton(page, 'Done');
  await expect(getButton(page, 'Save')).toBeEnabled();
  await expect(getThumbnails(page)).toHaveCount(2);
});

test('returning to the camera does not take the last page again', async ({ page }) => {
  await startCamera(page, 'document', [INVOICE]);
  await pressButton(page, 'Done');
  await pressButton(page, 'Add page');
  await pressButton(page, 'Use the camera');

  await expect(getVisibleText(page, 'Captured. Show the next page')).toBeVisible();
  await expect(getVisibleText(page, '1 page')).toBeVisible();
});

test('auto capture stays off after a restart', async ({ page }) => {
  await startManualCamera(page, 'document', []);
  await page.goto('/');
  await startCamera(page, 'document', [INVOICE]);
  await expect(getVisibleText(page, 'Ready. Take the photo')).toBeVisible();
  await waitForVideoLoop(page, 1);
  await expect(getVisibleText(page, '0 pages')).toBeVisible();
});

test('the edge overlay lies on the corners of the page', async ({ page }) => {
  await startManualCamera(page, 'document', [INVOICE]);

  async function countOutlinedCorners() {
    const screenshot = sharp(await page.locator('video').screenshot());
    const bounds = await screenshot.metadata();
    const frame = fitSize(CAMERA_FRAME_SIZE, bounds);
    let count = 0;
    for (const [x, y] of getFramedCorners(INVOICE)) {
      const left = Math.round((bounds.width - frame.width) / 2 + x * frame.width) - 3;
      const top = Math.round((bounds.height - frame.height) / 2 + y * frame.height) - 3;
      const rgb = await screenshot
        .clone()
        .extract({ left, top, width: 7, height: 7 })
        .removeAlpha()
        .raw()
        .toBuffer();
      const hasBluePixel = rgb.some((red, index) => index % 3 === 0 && rgb[index + 2] - red > 120);
      if (hasBluePixel) count++;
    }
    return count;
  }
  await expect.poll(countOutlinedCorners).toBe(4);
});

test('Back from a saved scan leads to the tabs', async ({ page }) => {
  await startCamera(page, 'document', [INVOICE]);
  await pressButton(page, 'Done');
  await saveScan(page);

  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a photo survives the app being killed as soon as it is counted', async ({
  page,
  context,
}) => {
  await startCamera(page, 'document', [INVOICE]);
  await getVisibleText(page, '1 page').waitFor();
  await page.close();

  const relaunchedPage = await context.newPage();
  await relaunchedPage.goto('/');
  await pressButton(relaunchedPage, 'Continue');
  await expect(getThumbnails(relaunchedPage)).toHaveCount(1);
});

test('a photo that cannot be written stays in Review until there is space', async ({ page }) => {
  await startManualCamera(page, 'document', [INVOICE]);
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  const freeStorage = await fillStorage(page);
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Storage is full. Free some space')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();

  await freeStorage();
  await saveScan(page);
});

test('Capture has no serious accessibility violation', async ({ page }) => {
  await startCamera(page, 'id', [ID_FRONT]);
  await expect(getButton(page, 'Skip back')).toBeEnabled();
  await expectNoSeriousAxeViolations(page);
});

test.describe('with camera access denied', () => {
  test.use({ permissions: [] });

  test('Capture explains, and offers the settings and import', async ({ page }) => {
    await startCamera(page, 'receipt', []);
    await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
    await expect(getButton(page, 'Open settings')).toBeVisible();
    await expect(getButton(page, 'Import from Photos')).toBeVisible();
  });

  test('the camera starts as soon as access is granted', async ({ page, context }) => {
    await startCamera(page, 'receipt', []);
    await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
    await context.grantPermissions(['camera']);
    await expect(getButton(page, 'Take photo')).toBeEnabled();
  });
});
