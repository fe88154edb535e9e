import { drawPhoto, INVOICE } from '../helpers/papers';
import { getVisibleText, pressButton } from './support/app';
import { readStoredFiles } from './support/browserStorage';
import { importScan } from './support/capture';
import { expect, test } from './support/fixtures';
import { hideAllAndApply } from './support/redact';
import { createBackup, deleteAllData, submitRestore } from './support/settings';

const PASSPHRASE = 'harbour lantern violet';
const JPEG_SIGNATURE = Buffer.of(0xff, 0xd8, 0xff);

/** The stored files that are an image or contain the invoice's text. */
async function findScanTraces(page) {
  return [...(await readStoredFiles(page))]
    .filter(
      ([, bytes]) =>
        bytes.indexOf(JPEG_SIGNATURE) === 0 ||
        /rivera|plumbing|linden/i.test(bytes.toString('latin1')),
    )
    .map(([path]) => path);
}

let scanId;
test.beforeEach(async ({ page }) => {
  await page.goto('/');
  scanId = await importScan(page, { photos: [await drawPhoto(INVOICE)] });
  await hideAllAndApply(page);
  expect(await findScanTraces(page)).not.toEqual([]);
});

test('after Delete the scan is nowhere in the stored bytes', async ({ page }) => {
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await expect(getVisibleText(page, '1 scan deleted')).toBeVisible();
  expect(await findScanTraces(page)).toEqual([]);
});

test('after "Delete all data" the scan is nowhere in the stored bytes', async ({ page }) => {
  await deleteAllData(page);
  expect(await findScanTraces(page)).toEqual([]);
});

test('a backup restores a deleted scan with its redacted version', async ({ page }) => {
  const backupPath = await createBackup(page, PASSPHRASE);
  await deleteAllData(page);
  await submitRestore(page, backupPath, PASSPHRASE);
  await expect(getVisibleText(page, 'Restored 1 scan.')).toBeVisible();

  await page.goto(`/scan/${scanId}`);
  await expect(page.getByRole('radio', { name: 'Redacted' })).toBeChecked();
  await expect(getVisibleText(page, 'Harbour Plumbing')).toBeVisible();
});
