import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getScan } from '@/db/scans';
import { addHiddenWord } from '@/services/hiddenWords';
import { renderApp } from './renderApp';
import { pressButton, renderScanDetail, SCAN_ID } from './renderScanDetail';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@/imaging/renderRedaction', () => ({
  renderRedaction: async () => ({ bytes: Uint8Array.of(1) }),
}));

it('shows the recognised text and the number of details found', async () => {
  await renderScanDetail();

  expect(await screen.findByText(/Signed by Rivera/)).toBeOnTheScreen();
  expect(screen.getByText('1 personal detail found.')).toBeOnTheScreen();
});

it('copies only the visible text of the redacted version', async () => {
  await renderScanDetail({
    seed: (storage) => addHiddenWord(storage, { text: 'Rivera', caseSensitive: false }),
  });
  await screen.findByText(/Signed by/);

  await pressButton('Copy text');

  await screen.findByText('Text copied.');
  expect(setStringAsync).toHaveBeenLastCalledWith('Signed by\nWrite to alex@mail.example');
});

it('retries a failed recognition', async () => {
  await renderScanDetail({ ocrStatus: 'failed' });

  await pressButton('Retry text recognition');

  expect(await screen.findByText(/Signed by Rivera/)).toBeOnTheScreen();
});

it('renames the scan from its title', async () => {
  await renderScanDetail();

  await pressButton('Rename: Untitled');
  fireEvent.changeText(await screen.findByDisplayValue('Untitled'), 'Lease');
  await pressButton('Save');

  expect(await screen.findByLabelText('Rename: Lease')).toBeOnTheScreen();
});

it('adds a tag', async () => {
  await renderScanDetail();

  await pressButton('Add tag');
  fireEvent.changeText(await screen.findByLabelText('Tag'), 'flat');
  await pressButton('Add');

  expect(await screen.findByLabelText('Remove tag flat')).toBeOnTheScreen();
});

it('deletes the scan after a confirmation', async () => {
  const { storage } = await renderScanDetail();

  await pressButton('Delete');
  await screen.findByText('Cancel');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

  await waitFor(() => expect(screen.queryByText('Redact')).toBeNull());
  expect(await getScan(storage.database, SCAN_ID)).toBeNull();
});

it('shows the contact form and the same actions for a card', async () => {
  await renderScanDetail({ mode: 'card' });

  expect(await screen.findByText('Save to Contacts')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Redact' })).toBeOnTheScreen();
});

it('says so when the scan does not exist', async () => {
  await renderApp('/scan/unknown');

  expect(await screen.findByText('Scan not found')).toBeOnTheScreen();
});
