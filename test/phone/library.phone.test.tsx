import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { seedIndexedScan } from '../helpers/seedLibrary';
import { renderApp } from './renderApp';

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

const expectTextToDisappear = (text) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

beforeEach(async () => {
  await renderApp('/library', {
    async seed(storage) {
      await seedIndexedScan(storage, { title: 'Boiler', pages: [{ ocrText: 'Ref INV-4471' }] });
      await seedIndexedScan(storage, { title: 'Groceries', mode: 'receipt' });
    },
  });
  await screen.findByText('Boiler');
});

it('shows only the matching scan, with its snippet', async () => {
  fireEvent.changeText(screen.getByLabelText('Search'), '4471');
  expect(await screen.findByText('Ref INV-4471')).toBeOnTheScreen();
  await expectTextToDisappear('Groceries');
});

it('filters by mode', async () => {
  await pressText('Receipts');
  await expectTextToDisappear('Boiler');
  expect(screen.getByText('Groceries')).toBeOnTheScreen();
});

it('shows the new title of a renamed scan', async () => {
  fireEvent.press(screen.getByLabelText('More actions for Boiler'));
  await pressText('Rename');
  fireEvent.changeText(await screen.findByLabelText('Scan title'), 'Heating');
  await pressText('Save');
  expect(await screen.findByText('Heating')).toBeOnTheScreen();
});

it('deletes the selected scans after a confirmation', async () => {
  fireEvent(screen.getByText('Boiler'), 'longPress');
  await pressText('Select all');
  await screen.findByText('2 selected');
  await pressText('Delete');
  fireEvent.press(within(await screen.findByLabelText('Delete 2 scans?')).getByText('Delete'));
  expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
});

it('files the scans through Smart Organize', async () => {
  await pressText('Smart Organize');
  await pressText('Accept all');
  expect(await screen.findByText('2 scans filed.')).toBeOnTheScreen();
});
