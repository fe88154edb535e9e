import { unzipSync } from 'fflate';
import { FULL_FRAME, normalizeBox, scaleBox } from '@/core/geometry';
import { getPixelFraction } from '../helpers/exportPixels';
import { createTextPaper, drawPhoto, getTextBox, ID_BACK, ID_FRONT } from '../helpers/papers';
import {
  expectNoSeriousAxeViolations,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
} from './support/app';
import { importScan } from './support/capture';
import { expect, test } from './support/fixtures';
import { waitForRecognition } from './support/redact';
import {
  downloadExport,
  getPurposeField,
  hasShareMark,
  openMoreOptions,
  openShare,
  readPdf,
  shareScan,
} from './support/share';

const SENTENCE = 'For flat rental use only. Not valid otherwise.';
const LEASE = createTextPaper('Lease', ['Tenant: Alex Rivera']);

const getRadio = (page, name) => page.getByRole('radio', { name });
const toggleSwitch = (page, name) => page.getByRole('switch', { name }).click();
const getLetters = (text) => text.toLowerCase().replace(/[^a-z]/g, '');
const isDarkPixel = ([red]) => red < 180;

/** The front is 85.6 × 54 mm, and lies 62.2 mm from the left and 87 mm from the top of A4. */
function mapIdFrontToSheet(box) {
  const { x, y, w, h } = scaleBox(box, { width: 85.6, height: 54 });
  return normalizeBox({ x: 62.2 + x, y: 87 + y, w, h }, { width: 210, height: 297 });
}

async function importPapers(page, papers, mode = 'document') {
  const photos = await Promise.all(
    papers.map((paper) => drawPhoto(paper, { corners: FULL_FRAME, size: paper })),
  );
  return importScan(page, { mode, photos });
}

async function openTemplates(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Watermark templates/ }).click();
}

async function addTemplate(page, name, pattern?) {
  await pressButton(page, 'Add template');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  if (pattern) await page.getByRole('textbox', { name: 'Wording' }).fill(pattern);
  await pressButton(page, 'Save');
  await expect(getButton(page, `Delete ${name}`)).toBeVisible();
}

test.beforeEach(({ page }) => page.goto('/'));

test('check 7: Watermark from template', async ({ page }) => {
  await openTemplates(page);
  await addTemplate(page, 'Landlords');
  await pressButton(page, 'Go back');
  await openTab(page, 'Home');
  await importPapers(page, [LEASE]);

  await openShare(page);
  await pressButton(page, 'Template: Standard');
  await getRadio(page, /^Landlords/).click();
  await getPurposeField(page).fill('flat rental');
  await getRadio(page, 'JPEG').click();
  const { bytes } = await downloadExport(page);

  // The watermark is pixels, so the app's own recognition reads it back.
  await pressButton(page, 'Go back');
  await importScan(page, { photos: [bytes] });
  await waitForRecognition(page);
  const recognizedText = await getVisibleText(page, /rental/).innerText();
  expect(getLetters(recognizedText)).toContain(getLetters(SENTENCE));
});

test('check 8: Purpose required', async ({ page }) => {
  await importPapers(page, [LEASE]);
  await openShare(page);
  await expect(page.getByRole('switch', { name: 'Watermark' })).toBeChecked();
  await pressButton(page, 'Share');

  await expect(page.getByRole('alert')).toHaveText('Enter what this copy is for.');
  await pressButton(page, 'Close');
  await expect(getVisibleText(page, 'Not shared yet')).toBeVisible();
});

test('an ID that is redacted from Share comes out on one sheet without its details', async ({
  page,
}) => {
  await importPapers(page, [ID_FRONT, ID_BACK], 'id');
  await waitForRecognition(page);
  await openShare(page);
  await expect(getVisibleText(page, 'personal details are not hidden')).toBeVisible();
  await pressButton(page, 'Redact');
  await pressButton(page, 'Hide all');
  await pressButton(page, 'Apply');
  await getPurposeField(page).fill('flat rental');
  await expect(getRadio(page, 'Redacted')).toBeChecked();
  const file = await downloadExport(page);

  const { pages, text } = await readPdf(file.bytes);
  expect(pages).toMatchObject([{ width: expect.closeTo(210), height: expect.closeTo(297) }]);
  for (const detail of ['14.03.1988', 'X4RT29F71']) {
    const box = mapIdFrontToSheet(await getTextBox(ID_FRONT, detail));
    expect(getPixelFraction(pages[0].images[0], box, isDarkPixel)).toBe(1);
  }
  expect(text).toContain('UTOPIAN');
  expect(text).toContain(SENTENCE);
  expect(text).not.toMatch(/X4RT|1988|880314|Linden/);
  expect(await hasShareMark(file)).toBe(true);
});

test('an always-hidden word is covered in a copy that is shared straight after saving', async ({
  page,
}) => {
  await page.goto('/settings/hidden-words');
  await page.getByRole('button', { name: /^Add/ }).click();
  await page.getByRole('textbox').fill('Rivera');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto('/');
  await importPapers(page, [LEASE]);
  const { pages, text } = await readPdf((await shareScan(page)).bytes);

  const nameBox = await getTextBox(LEASE, 'Rivera');
  expect(getPixelFraction(pages[0].images[0], nameBox, isDarkPixel)).toBe(1);
  expect(text).not.toContain('Rivera');
});

test('a copy is traced by the reference in its watermark', async ({ page }) => {
  await importPapers(page, [LEASE]);
  await openShare(page);
  await getPurposeField(page).fill('flat rental');
  await openMoreOptions(page);
  await toggleSwitch(page, 'Tracing reference');
  await page.getByRole('textbox', { name: 'Recipient' }).fill('Oakfield Homes');
  const [, reference] = (await readPdf((await downloadExport(page)).bytes)).text.match(/Ref (\w+)/);

  await pressButton(page, 'Go back');
  await openTab(page, 'Library');
  await page.getByPlaceholder('Search titles and text').fill(reference);
  await getVisibleText(page, 'Oakfield Homes').click();
  await expect(getVisibleText(page, `Ref ${reference}`)).toContainText('To Oakfield Homes');
});

test('several scans become one PDF, under a limit and a password', async ({ page }) => {
  for (const papers of [[LEASE, LEASE], [createTextPaper('Payslip')]]) {
    await importPapers(page, papers);
    await pressButton(page, 'Go back');
  }
  await openTab(page, 'Library');
  await page
    .getByRole('button', { name: /^More actions/ })
    .first()
    .click();
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Share as one PDF');
  await getPurposeField(page).fill('flat rental');
  await openMoreOptions(page);
  await toggleSwitch(page, 'Fit a size limit');
  await getRadio(page, '500 KB').click();
  await toggleSwitch(page, 'Password protect');
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await expectNoSeriousAxeViolations(page);
  const { name, bytes } = await downloadExport(page);

  expect(name).toBe('Documents - flat rental.pdf');
  expect(bytes.length).toBeLessThanOrEqual(500_000);
  await expect(readPdf(bytes)).rejects.toMatchObject({ name: 'PasswordException' });
  expect((await readPdf(bytes, 'correct horse')).pages).toHaveLength(3);
});

test('picked pages come out as a ZIP of the size that the preview shows', async ({ page }) => {
  await importPapers(page, [LEASE, LEASE, LEASE]);
  await openShare(page);
  await toggleSwitch(page, 'Watermark');
  await getRadio(page, 'JPEG').click();
  await openMoreOptions(page);
  await page.getByRole('checkbox', { name: 'Page 2' }).click();
  const caption = await getVisibleText(page, /^1 of 2 · \d+ KB$/).innerText();
  const { bytes } = await downloadExport(page);

  expect(Object.keys(unzipSync(bytes))).toHaveLength(2);
  expect(caption).toContain(`${Math.ceil(bytes.length / 1000)} KB`);
});

test('the share sheet is opened by a new tap when the first has expired', async ({ page }) => {
  await importPapers(page, [LEASE, LEASE]);
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) =>
      void (window.sharedTypes = files.map(({ type }) => type));
    Object.defineProperty(navigator, 'userActivation', { value: { isActive: false } });
  });
  await openShare(page);
  await getPurposeField(page).fill('flat rental');
  await getRadio(page, 'JPEG').click();
  await pressButton(page, 'Share');
  await pressButton(page, 'Share now');

  await expect
    .poll(() => page.evaluate(() => window.sharedTypes))
    .toEqual(['image/jpeg', 'image/jpeg']);
});

test('Print puts each page on one sheet of paper', async ({ page, context }) => {
  await importPapers(page, [LEASE, LEASE]);
  await openShare(page);
  await getPurposeField(page).fill('flat rental');
  await openMoreOptions(page);
  await pressButton(page, 'Print');

  // Headless Chromium has no print dialog, so the frame's document is printed to a PDF.
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const printPage = await context.newPage();
  await printPage.setContent(html);
  const { pages } = await readPdf(await printPage.pdf({ preferCSSPageSize: true }));
  const expectedPage = { images: [{ box: { w: expect.closeTo(210, 0) } }] };
  expect(pages).toMatchObject([expectedPage, expectedPage]);
});

test('a character that no font has is refused with a reason', async ({ page }) => {
  await openTemplates(page);
  await pressButton(page, 'Add template');
  await expect(page.getByRole('img', { name: 'Preview of the watermark' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Wording' }).fill('{purpose} é Ж \u{10FFFD}');
  await expect(getVisibleText(page, 'This device has no font for \u{10FFFD},')).toBeVisible();
});

test('a template can be edited and deleted', async ({ page }) => {
  await openTemplates(page);
  await addTemplate(page, 'Bank', 'Only for {purpose}');
  await page.getByRole('button', { name: /^Bank/ }).click();
  await pressButton(page, 'Add to the wording: Date');
  await expectNoSeriousAxeViolations(page);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Only for {purpose} {date}' })).toBeVisible();

  await pressButton(page, 'Delete Bank');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'Only for')).toBeHidden();
});
