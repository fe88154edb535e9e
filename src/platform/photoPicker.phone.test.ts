import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { pickPhotos } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

it('asks for an ordered selection of at most maxCount photos', async () => {
  await pickPhotos(2);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      allowsMultipleSelection: true,
      selectionLimit: 2,
      orderedSelection: true,
    }),
  );
});

it('stays within the limit of the Android picker', async () => {
  await pickPhotos(200);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: Platform.select({ android: 100, ios: 200 }) }),
  );
});

it('returns each photo with its file name, if it has one', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [
      { uri: 'file:///a.heic', fileName: 'IMG_1.HEIC' },
      { uri: 'file:///b.jpg', fileName: null },
    ],
  });
  expect(await pickPhotos(2)).toEqual([
    { uri: 'file:///a.heic', name: 'IMG_1.HEIC' },
    { uri: 'file:///b.jpg' },
  ]);
});

it('returns no photos when the user cancels', async () => {
  expect(await pickPhotos(1)).toEqual([]);
});
