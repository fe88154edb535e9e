import { readFile } from 'node:fs/promises';
import { BUSINESS_CARD, createTextPaper, drawPhoto, RECEIPT } from '../helpers/papers';
import {
  expectNoSeriousAxeViolations,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
} from './support/app';
import { importScan } from './support/capture';
import { expect, test } from './support/fixtures';
import { getScanItem, returnToLibrary, searchLibrary, submitPrompt } from './support/library';
import { waitForRecognition } from './support/redact';

async function importPaper(page, mode, paper) {
  await importScan(page, { mode, photos: [await drawPhoto(paper)] });
  await waitForRecognition(page);
}

async function startSelection(page, item) {
  await item.hover();
  await page.mouse.down();
  await expect(getVisibleText(page, '1 selected')).toBeVisible();
  await page.mouse.up();
}

test.beforeEach(({ page }) => page.goto('/'));

test('check 1: Empty library', async ({ page }) => {
  await expect(getVisibleText(page, 'Share only what they need')).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await openTab(page, 'Library');
  await expect(getVisibleText(page, 'No scans yet')).toBeVisible();
  await expect(getButton(page, 'Go to Home')).toBeVisible();
  await openTab(page, 'Folders');
  await expect(getVisibleText(page, 'No folders yet')).toBeVisible();
});

test('check 4: Text search', async ({ page }) => {
  await importPaper(page, 'document', createTextPaper('Invoice 4471'));
  await pressButton(page, 'Go back');
  await pressButton(page, 'Search scans');
  await expect(page.getByRole('searchbox')).toBeFocused();

  await searchLibrary(page, '4472');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  await searchLibrary(page, '4471');
  await expect(getScanItem(page, 'Document')).toContainText('Invoice 4471');
  await expectNoSeriousAxeViolations(page);
});

test('check 9: Card to contacts', async ({ page }) => {
  await importPaper(page, 'card', BUSINESS_CARD);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Maya Lindqvist');
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await titleField.fill('Director, Lettings');
  await page.getByRole('textbox', { name: 'Phone' }).fill('+44 20 7946 0100');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save to Contacts'),
  ]);
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual(
    expect.arrayContaining([
      'FN:Maya Lindqvist',
      String.raw`TITLE:Director\, Lettings`,
      'ORG:Oakfield Homes Ltd',
      'TEL;TYPE=WORK:+44 20 7946 0100',
      'EMAIL;TYPE=WORK:maya.lindqvist@oakfield.example',
    ]),
  );
  await expect(getVisibleText(page, 'Saved to Contacts')).toBeVisible();

  await page.reload();
  await expect(titleField).toHaveValue('Director, Lettings');
  await expect(getVisibleText(page, 'Saved to Contacts')).toBeVisible();
});

test('check 10: Free Smart Organize limit', async ({ page }) => {
  await importPaper(page, 'document', createTextPaper('Invoice'));
  await returnToLibrary(page);
  for (const remainingRunCount of [2, 1, 0]) {
    await pressButton(page, 'Smart Organize');
    await expect(getVisibleText(page, `${remainingRunCount} free run`)).toBeVisible();
    await pressButton(page, 'Reject');
    await pressButton(page, 'Back to Library');
  }

  await pressButton(page, 'Smart Organize');
  await expect(page).toHaveURL(/\/paywall$/);
});

test('Smart Organize files a receipt by its merchant and date', async ({ page }) => {
  await importPaper(page, 'receipt', RECEIPT);
  await expect(getButton(page, 'Total 15.00')).toBeVisible();
  await returnToLibrary(page);
  await pressButton(page, 'Smart Organize');
  await expect(getButton(page, 'Accept')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await pressButton(page, 'Accept');
  await pressButton(page, 'Back to Library');

  await openTab(page, 'Folders');
  await pressButton(page, 'Receipts 1 scan');
  await expect(getVisibleText(page, /Greenleaf ?Market – 18 Dec 2026/i)).toBeVisible();
});

test.describe('with two selected scans', () => {
  test.beforeEach(async ({ page }) => {
    for (const mode of ['document', 'receipt']) {
      await importScan(page, { mode, photos: [await drawPhoto(createTextPaper('Note'))] });
      await pressButton(page, 'Go back');
    }
    await openTab(page, 'Library');
    await startSelection(page, getScanItem(page, 'Document'));
    await page.getByRole('checkbox', { name: /^Receipt / }).check();
  });

  test('they move to a new folder, and stay when it is deleted', async ({ page }) => {
    await pressButton(page, 'Move');
    await pressButton(page, 'New folder');
    await submitPrompt(page, '100% <b>mine');
    await openTab(page, 'Folders');
    await pressButton(page, '100% <b>mine 2 scans');

    await pressButton(page, 'More actions for 100% <b>mine');
    await pressButton(page, 'Delete');
    await pressButton(page.getByRole('dialog', { name: /^Delete/ }), 'Delete');
    await expect(getVisibleText(page, 'No folders yet')).toBeVisible();
    await openTab(page, 'Scans');
    await expect(getScanItem(page, '(Document|Receipt)')).toHaveCount(2);
  });

  test('they open Share together', async ({ page }) => {
    await pressButton(page, 'Share as one PDF');
    await expect(page).toHaveURL((url) => url.searchParams.get('ids')?.split(',').length === 2);
  });
});
