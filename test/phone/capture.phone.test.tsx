import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { useCapturePreferencesStore } from '@/store/capturePreferencesStore';
import { resetCamera } from '../standIns/expoCamera';
import { renderApp } from './renderApp';

jest.mock('expo-camera', () => jest.requireActual('../standIns/expoCamera'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('@/platform/readLocalUri', () => ({ readLocalUri: async () => Uint8Array.of(1) }));
jest.mock('@/platform/photoPicker', () => ({
  pickPhotos: async () => [{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }],
}));
// Reanimated's own mock omits this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useFrameCallback: () => ({ setActive() {} }),
}));
// Skia has no native side under Jest.
jest.mock('@/services/photos', () => jest.requireActual('../standIns/photoServices'));
jest.mock('@/components/capture/skiaLayers', () => ({
  CountdownRingLayer: 'CountdownRing',
  PageOutlineLayer: 'PageOutline',
}));

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 600 } } };

beforeEach(() => {
  resetCamera();
  useCapturePreferencesStore.setState({ isAutoCaptureOn: false });
});

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

async function openCapture(tileText) {
  const storage = await renderApp('/');
  await fireEventAsync.press(await screen.findByText(tileText));
  await fireEventAsync(await screen.findByText('Looking for the edges'), 'layout', LAYOUT_EVENT);
  return storage;
}

async function startCamera(tileText) {
  const storage = await openCapture(tileText);
  fireEvent(await screen.findByTestId('camera'), 'cameraReady');
  return storage;
}

async function importTwoPages() {
  const storage = await renderApp('/');
  await pressButton('Import from Photos: Document');
  await screen.findByText('Page 1 of 2');
  return storage;
}

const listRows = ({ database }, table) =>
  database.getAll(`SELECT * FROM ${table} ORDER BY "index"`);

describe('Capture', () => {
  it('takes the front and the back of an ID', async () => {
    const storage = await startCamera('ID');
    await pressButton('Take photo');
    await screen.findByLabelText('Back of the ID');
    await pressButton('Take photo');
    await pressButton('Save');

    await screen.findByText('Redact');
    expect(await listRows(storage, 'pages')).toMatchObject([{ side: 'front' }, { side: 'back' }]);
  });

  it('confirms a photo with a haptic and the page counter', async () => {
    await startCamera('Document');
    impactAsync.mockClear();
    await pressButton('Take photo');
    expect(await screen.findByText('1 page')).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('switches the torch on', async () => {
    await startCamera('Document');
    fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));
    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });

  it('links to the settings when camera access is denied', async () => {
    resetCamera({ granted: false });
    await openCapture('Receipt');
    await pressButton('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });
});

describe('Review', () => {
  it('saves the pages in their new order', async () => {
    const storage = await importTwoPages();
    const [first, second] = await listRows(storage, 'draft_pages');
    await pressButton('Move later');
    await screen.findByText('Page 2 of 2');
    await pressButton('Save');

    await screen.findByText('Redact');
    expect(await listRows(storage, 'pages')).toMatchObject([{ id: second.id }, { id: first.id }]);
  });

  it('keeps the pages when Save finds the storage full', async () => {
    const { database } = await importTwoPages();
    await screen.findByRole('button', { name: 'Save', disabled: false });
    jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));
    await pressButton('Save');

    expect(await screen.findByText(/Storage is full/)).toBeOnTheScreen();
    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  });

  it('lets a screen reader move a corner', async () => {
    const storage = await importTwoPages();
    await pressButton('Crop');
    const photo = await screen.findByLabelText('Original photo');
    fireEvent(photo, 'layout', LAYOUT_EVENT);
    fireEvent(photo, 'load', { nativeEvent: { source: { width: 3000, height: 4000 } } });
    fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', {
      nativeEvent: { actionName: 'right' },
    });
    await pressButton('Done');

    await waitFor(async () => {
      const [page] = await listRows(storage, 'draft_pages');
      expect(JSON.parse(page.corners)[0]).toEqual([0.02, 0]);
    });
  });
});
