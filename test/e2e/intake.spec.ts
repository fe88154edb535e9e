import sharp from 'sharp';
import {
  FORMAT_PHOTOS,
  HEIC_PHOTO,
  INVALID_PHOTOS,
  LARGE_PHOTOS,
  ORIENTED_PHOTOS,
  readMarkers,
  UPRIGHT_MARKERS,
} from '../helpers/photoFiles';
import { getVisibleText } from './support/app';
import { importPhotos } from './support/capture';
import { expect, test } from './support/fixtures';

async function importFiles(page, files) {
  const photos = await Promise.all(
    files.map(async ({ name, createBytes }) => ({ name, buffer: await createBytes() })),
  );
  await page.goto('/');
  await importPhotos(page, { photos });
}

/** Checks the thumbnails in Review, each of which is a small copy of its finished page. */
async function expectUprightPages(page, files) {
  const thumbnails = page.getByRole('radio').locator('img');
  await expect(thumbnails).toHaveCount(files.length);
  for (const [index, { name, aspectRatio }] of files.entries()) {
    const bytes = await thumbnails
      .nth(index)
      .evaluate(async ({ src }) => new Uint8Array(await (await fetch(src)).arrayBuffer()));
    const { width, height } = await sharp(bytes).metadata();
    expect(width / height, name).toBeCloseTo(aspectRatio, 2);
    expect(await readMarkers(bytes), name).toEqual(UPRIGHT_MARKERS);
  }
}

const PHOTO_BATCHES = {
  'all eight EXIF orientations': ORIENTED_PHOTOS,
  'every format and colour space': [...FORMAT_PHOTOS, HEIC_PHOTO],
  'a 48 MP photo and a 1:10 receipt': LARGE_PHOTOS,
};

for (const [description, files] of Object.entries(PHOTO_BATCHES)) {
  test(`import gives the right page for ${description}`, async ({ page }) => {
    await importFiles(page, files);

    await expectUprightPages(page, files);
  });
}

test('import names each invalid file and keeps the rest of the batch', async ({ page }) => {
  const [firstPhoto, lastPhoto] = FORMAT_PHOTOS;

  await importFiles(page, [firstPhoto, ...INVALID_PHOTOS, lastPhoto]);

  for (const { name } of INVALID_PHOTOS)
    await expect(getVisibleText(page, `“${name}”`)).toBeVisible();
  await expectUprightPages(page, [firstPhoto, lastPhoto]);
});

test('import works in a browser without WebGL', async ({ page }) => {
  await page.addInitScript(() => {
    OffscreenCanvas.prototype.getContext = () => null;
  });

  await importFiles(page, FORMAT_PHOTOS.slice(0, 1));

  await expectUprightPages(page, FORMAT_PHOTOS.slice(0, 1));
});
