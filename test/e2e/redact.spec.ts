import { FULL_FRAME, padBox, rotateBox } from '@/core/geometry';
import { createTextPaper, drawPhoto, getTextBox, ID_BACK, ID_FRONT } from '../helpers/papers';
import {
  expectNoSeriousAxeViolations,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
} from './support/app';
import { importScan, saveScan } from './support/capture';
import { expect, test } from './support/fixtures';
import { applyRedaction, hideAllAndApply, openRedact, waitForRecognition } from './support/redact';
import { readPdf, shareScan } from './support/share';
import {
  dragOnPage,
  getViewerPage,
  isBlackedOut,
  pinchOpen,
  readViewerFile,
  tapBox,
} from './support/viewer';

const EMAIL = 'tenant@mail.example';
const LETTER = createTextPaper('Lease', ['Signed by Rivera', '', '', `Write to ${EMAIL}`]);

test.use({ hasTouch: true });

test.beforeEach(({ page }) => page.goto('/'));

/** The photo has no desk around it, so positions on the paper are positions on the page. */
async function importLetter(page) {
  const photo = await drawPhoto(LETTER, { corners: FULL_FRAME, size: LETTER });
  await importScan(page, { photos: [photo] });
  await waitForRecognition(page);
}

test('check 5: One-tap redaction', async ({ page }) => {
  await importScan(page, {
    mode: 'id',
    photos: [await drawPhoto(ID_FRONT), await drawPhoto(ID_BACK)],
  });
  await waitForRecognition(page);
  const front = getViewerPage(page, 'Front');
  const original = await readViewerFile(front);

  await hideAllAndApply(page);

  const redacted = await readViewerFile(front);
  expect(await isBlackedOut(redacted, await getTextBox(ID_FRONT, '14.03.1988'))).toBe(true);
  expect(await isBlackedOut(redacted, await getTextBox(ID_FRONT, 'X4RT29F71'))).toBe(true);
  expect(await isBlackedOut(redacted, await getTextBox(ID_FRONT, '20.06.2034'))).toBe(false);

  await page.getByRole('radio', { name: 'Back' }).click();
  const redactedBack = await readViewerFile(getViewerPage(page, 'Back'));
  expect(await isBlackedOut(redactedBack, await getTextBox(ID_BACK, 'X4RT29F71'))).toBe(true);

  await page.getByRole('radio', { name: 'Original' }).click();
  await page.getByRole('radio', { name: 'Front' }).click();
  expect((await readViewerFile(front)).equals(original)).toBe(true);
});

test('check 6: Always-hidden word', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Always-hidden words' }).click();
  await pressButton(page, 'Add word');
  await page.getByRole('textbox', { name: 'Word or phrase' }).fill('Rivera');
  await pressButton(page, 'Save');
  await pressButton(page, 'Go back');
  await openTab(page, 'Home');

  await importLetter(page);
  await openRedact(page);

  await pressButton(page, 'List');
  await expect(page.getByRole('switch', { name: 'Always-hidden word: Rivera' })).toBeChecked();
  await expectNoSeriousAxeViolations(page);
});

test('a suggestion stays visible until its chip is tapped', async ({ page }) => {
  await importLetter(page);
  await openRedact(page);

  await page.getByRole('checkbox', { name: 'E-mail: 0 of 1 hidden' }).click();

  await expect(page.getByRole('checkbox', { name: 'E-mail: 1 of 1 hidden' })).toBeChecked();
  await expectNoSeriousAxeViolations(page);
});

test('a tap toggles a box on a zoomed page, and can be undone and redone', async ({ page }) => {
  await importLetter(page);
  await openRedact(page);
  await pinchOpen(getViewerPage(page), [0.3, 0.27]);
  await expect(getButton(page, 'Zoom out')).toBeVisible();

  await tapBox(getViewerPage(page), await getTextBox(LETTER, EMAIL));

  const chip = page.getByRole('checkbox', { name: 'E-mail' });
  await expect(chip).toBeChecked();
  await pressButton(page, 'Undo');
  await expect(chip).not.toBeChecked();
  await pressButton(page, 'Redo');
  await expect(chip).toBeChecked();
});

test('a drawn, moved and resized box stays on its ink when the page is rotated', async ({
  page,
}) => {
  await importLetter(page);
  await openRedact(page);
  const viewerPage = getViewerPage(page);
  await page.getByRole('switch', { name: 'Draw' }).click();
  await dragOnPage(viewerPage, [0.1, 0.5], [0.3, 0.6]);
  await expect(getButton(page, 'Delete box')).toBeVisible();
  await dragOnPage(viewerPage, [0.2, 0.55], [0.6, 0.75]);
  await dragOnPage(viewerPage, [0.7, 0.8], [0.9, 0.9]);
  await applyRedaction(page);

  await pressButton(page, 'Edit');
  await pressButton(page, 'Rotate');
  await saveScan(page);
  await expect(getVisibleText(page, '1 page has changed since you redacted')).toBeVisible();

  const redacted = await readViewerFile(viewerPage);
  const expectedBox = rotateBox({ x: 0.5, y: 0.7, w: 0.4, h: 0.2 }, 1);
  expect(await isBlackedOut(redacted, padBox(expectedBox, -0.01))).toBe(true);
  expect(await isBlackedOut(redacted, padBox(expectedBox, 0.01))).toBe(false);
});

test('"Always hide this" keeps a tapped word out of a copy without Apply', async ({ page }) => {
  await importLetter(page);
  await openRedact(page);
  await tapBox(getViewerPage(page), await getTextBox(LETTER, 'Rivera'));
  await pressButton(page, 'Always hide this');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Discard');

  const { text } = await readPdf((await shareScan(page)).bytes);

  expect(text).toContain('Lease');
  expect(text).not.toContain('Rivera');
});
