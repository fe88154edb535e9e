import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Linking } from 'react-native';
import { getCardContact } from '@/db/scanFields';
import { storeRecognizedLines } from '../helpers/seedLibrary';
import { seedScan } from '../helpers/seedScan';
import { renderApp } from './renderApp';

const SCAN_ID = 'card';
let storage;
let page;

beforeEach(async () => {
  storage = await renderApp(`/scan/${SCAN_ID}`, {
    async seed(emptyStorage) {
      [page] = (await seedScan(emptyStorage, { id: SCAN_ID, mode: 'card' })).pages;
      await storeRecognizedLines(emptyStorage, page, ['# Maya Lindqvist', 'Manager']);
    },
  });
  fireEvent.changeText(await screen.findByDisplayValue('Manager'), 'Director');
});

it('saves the edited fields to Contacts', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  fireEvent.press(screen.getByText('Save to Contacts'));
  await screen.findByText('Saved to Contacts');
  expect(Contact.create).toHaveBeenCalledWith(
    expect.objectContaining({ givenName: 'Maya', jobTitle: 'Director' }),
  );
  expect(await getCardContact(storage.database, SCAN_ID)).toMatchObject({
    title: 'Director',
    savedToContacts: true,
  });
});

it('links to the settings when permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  fireEvent.press(screen.getByText('Save to Contacts'));
  fireEvent.press(await screen.findByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.queryByText('Saved to Contacts')).toBeNull();
});

it('shows a field error for an invalid e-mail address', async () => {
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'maya');
  fireEvent.press(screen.getByText('Save to Contacts'));
  expect(await screen.findByText(/Enter an address/)).toBeOnTheScreen();
});

it('keeps typed text when recognition fills the other fields', async () => {
  await act(() => storeRecognizedLines(storage, page, ['# Maya Lund', 'Owner']));
  await screen.findByDisplayValue('Maya Lund');
  expect(screen.getByDisplayValue('Director')).toBeOnTheScreen();
});

it('stores an edit when the screen closes right after it', async () => {
  screen.unmount();
  await waitFor(async () =>
    expect((await getCardContact(storage.database, SCAN_ID)).title).toBe('Director'),
  );
});
