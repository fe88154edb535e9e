import { PDFDocument } from '@cantoo/pdf-lib';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { listPages } from '@/db/pages';
import { listShares } from '@/db/shares';
import {
  createBlankTemplate,
  listWatermarkTemplates,
  saveWatermarkTemplate,
} from '@/services/export/watermarkTemplates';
import { addHiddenWord } from '@/services/hiddenWords';
import { resetPreferences } from '@/store/createPreferenceStore';
import { renderApp } from './renderApp';
import { pressButton, renderScanDetail, SCAN_ID } from './renderScanDetail';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/platform/exportAssets');
jest.mock('@/imaging/exportSheet', () => jest.requireActual('../standIns/sheetRenderer'));
jest.mock('@/imaging/renderRedaction', () => ({
  renderRedaction: async () => ({ bytes: Uint8Array.of(1) }),
}));

const hideName = (storage) => addHiddenWord(storage, { text: 'Rivera', caseSensitive: false });
const findRadio = (name) => screen.findByRole('radio', { name });
const enterText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function openShare(options?) {
  const { storage } = await renderScanDetail(options);
  await pressButton('Share');
  await screen.findByLabelText('Purpose');
  return storage;
}

async function shareFile(format) {
  await enterText('Purpose', 'flat rental');
  fireEvent.press(await findRadio(format));
  await pressButton('Share');
  await waitFor(() => expect(screen).toHavePathname(`/scan/${SCAN_ID}`));
  return new File(shareAsync.mock.lastCall[0]);
}

const shareSheetContent = async () => JSON.parse(await (await shareFile('JPEG')).text());

beforeEach(async () => {
  jest.clearAllMocks();
  await resetPreferences();
});

it('shares a watermarked copy with the free mark', async () => {
  await openShare();
  expect(await shareSheetContent()).toMatchObject({
    watermark: { text: 'For flat rental use only. Not valid otherwise.' },
    shareMark: 'Scanned with Inkveil',
  });
});

it('makes the PDF with expo-print, without its blank last page', async () => {
  printToFileAsync.mockImplementation(async ({ width, height }) => {
    const pdf = await PDFDocument.create();
    pdf.addPage([width, height]).drawSquare();
    pdf.addPage([width, height]);
    const file = new File(Paths.cache, `${printToFileAsync.mock.calls.length}.pdf`);
    file.write(await pdf.save());
    return { uri: file.uri };
  });
  await openShare();
  const file = await shareFile('PDF');
  expect((await PDFDocument.load(await file.bytes())).getPageCount()).toBe(1);
});

it('blocks Share without a purpose', async () => {
  await openShare();
  await pressButton('Share');
  expect(await screen.findByText('Enter what this copy is for.')).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});

it('shows the size of the file in the preview', async () => {
  await openShare();
  fireEvent.press(await findRadio('JPEG'));
  expect(await screen.findByText('1 KB')).toBeOnTheScreen();
});

it('starts on the redacted version when an always-hidden word matches', async () => {
  const { database } = await openShare({ seed: hideName });
  const [{ processedPath }] = await listPages(database, SCAN_ID);
  expect(await findRadio('Redacted')).toBeChecked();
  expect((await shareSheetContent()).imageUris).toEqual([
    expect.not.stringContaining(processedPath),
  ]);
});

it('leads to Redact from details that are not hidden', async () => {
  await openShare();
  expect(screen.getByText('1 personal detail is not hidden.')).toBeOnTheScreen();
  await pressButton('Redact');
  await waitFor(() => expect(screen).toHavePathname(`/scan/${SCAN_ID}/redact`));
});

it('asks before it shares a page that could not be checked for always-hidden words', async () => {
  await openShare({ ocrStatus: 'failed', seed: hideName });
  await enterText('Purpose', 'flat rental');
  await pressButton('Share');
  expect(await screen.findByText('Share without checking?')).toBeOnTheScreen();
  await pressButton('Cancel');
  await screen.findByRole('button', { name: 'Share' });
  expect(shareAsync).not.toHaveBeenCalled();
});

it('remembers the purpose and the format', async () => {
  await openShare();
  await shareFile('JPEG');
  await pressButton('Share');
  expect(await screen.findByLabelText('Purpose')).toHaveDisplayValue('flat rental');
  expect(await findRadio('JPEG')).toBeChecked();
});

it("brings up a template's last purpose and its recipient field", async () => {
  const template = {
    ...createBlankTemplate(),
    name: 'Bank',
    pattern: '{purpose} at {recipient}',
    lastPurpose: 'mortgage',
  };
  await openShare({ seed: (storage) => saveWatermarkTemplate(storage, template) });
  await pressButton('Template: Standard');
  fireEvent.press(await findRadio(/^Bank/));
  expect(await screen.findByLabelText('Recipient')).toBeOnTheScreen();
  expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('mortgage');
});

it('removes a copy that was not sent from the list', async () => {
  const { database } = await openShare();
  await shareFile('JPEG');
  await pressButton('Remove from the list: For flat rental');
  await pressButton('Remove');
  await screen.findByText(/^Not shared yet/);
  expect(await listShares(database, SCAN_ID)).toEqual([]);
});

it('saves a template with its opacity', async () => {
  const storage = await renderApp('/settings/watermarks');
  await pressButton('Add template');
  await enterText('Name', 'Bank');
  await act(async () => fireEvent(screen.getByLabelText('Opacity'), 'valueChange', 60));
  await pressButton('Save');
  await screen.findByText('Bank');
  expect((await listWatermarkTemplates(storage))[1]).toMatchObject({ name: 'Bank', opacity: 0.6 });
});

it('refuses a template without {purpose}', async () => {
  await renderApp('/settings/watermarks/default');
  await enterText('Wording', 'Copy only');
  await pressButton('Save');
  expect(await screen.findByText('The wording must contain {purpose}.')).toBeOnTheScreen();
});
