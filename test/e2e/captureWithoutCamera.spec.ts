import { BUSINESS_CARD, drawPhoto, ID_BACK, ID_FRONT } from '../helpers/papers';
import { getButton, getVisibleText } from './support/app';
import { NO_CAMERA_LAUNCH_OPTIONS } from './support/camera';
import { choosePhotos, getThumbnails, openCapture } from './support/capture';
import { expect, test } from './support/fixtures';

test.use({ launchOptions: NO_CAMERA_LAUNCH_OPTIONS, permissions: ['camera'] });

async function importPaper(page, paper) {
  await expect(getVisibleText(page, 'No camera found')).toBeVisible();
  await choosePhotos(page, getButton(page, 'Import from Photos'), [await drawPhoto(paper)]);
}

test('an ID is imported front first, then back', async ({ page }) => {
  await page.goto('/');
  await openCapture(page, 'id');
  await importPaper(page, ID_FRONT);
  await expect(page.getByLabel('Back of the ID')).toBeVisible();
  await importPaper(page, ID_BACK);
  await expect(getThumbnails(page)).toContainText(['Front', 'Back']);
});

test('a business card is imported', async ({ page }) => {
  await page.goto('/');
  await openCapture(page, 'card');
  await importPaper(page, BUSINESS_CARD);
  await expect(getButton(page, 'Save')).toBeEnabled();
});
