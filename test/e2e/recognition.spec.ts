import { drawPhoto, ID_FRONT } from '../helpers/papers';
import { getButton } from './support/app';
import { importScan } from './support/capture';
import { expect, test } from './support/fixtures';

test('a page fails, instead of showing no faces, when the face weights are missing', async ({
  page,
  context,
}) => {
  await context.route('**/blazeface.bin', (route) => route.fulfill({ status: 404 }));
  await page.goto('/');

  await importScan(page, { photos: [await drawPhoto(ID_FRONT)] });

  await expect(getButton(page, 'Retry text recognition')).toBeVisible();
});
