import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getStoredPhotoSize } from '@/core/photos/photoSize';
import { convertPhoto } from './convertPhoto';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PHOTO_URI = 'file:///cache/ImagePicker/photo.heic';
const RESULT_URI = 'file:///cache/ImageManipulator/result.jpg';
const RESULT_BYTES = new Uint8Array([1, 2, 3]);
const OPTIONS = { getOutputSize: getStoredPhotoSize, outputFormat: 'jpg' };

function createImageRef(size) {
  return { ...size, saveAsync: jest.fn(async () => ({ uri: RESULT_URI })), release: jest.fn() };
}

function mockNativeModules(photoSize = { width: 8000, height: 6000 }) {
  const uprightImage = createImageRef(photoSize);
  const resizedImage = createImageRef(getStoredPhotoSize(photoSize));
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(uprightImage).mockResolvedValueOnce(resizedImage),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  const cacheFile = { bytes: jest.fn(async () => RESULT_BYTES), delete: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  File.mockImplementation(() => cacheFile);
  return { context, uprightImage, resizedImage, cacheFile };
}

it('returns the bytes of the converted file', async () => {
  mockNativeModules();

  expect(await convertPhoto(PHOTO_URI, OPTIONS)).toBe(RESULT_BYTES);
  expect(File).toHaveBeenLastCalledWith(RESULT_URI);
});

it('resizes a 48 MP photo', async () => {
  const { context, resizedImage } = mockNativeModules();

  await convertPhoto(PHOTO_URI, OPTIONS);

  expect(context.resize).toHaveBeenCalledWith({ width: 4096, height: 3072 });
  expect(resizedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.92 });
});

it('does not resize a 12 MP photo', async () => {
  const { context } = mockNativeModules({ width: 4032, height: 3024 });

  await convertPhoto(PHOTO_URI, OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
});

it('deletes the copy in the cache even when reading it fails', async () => {
  const { cacheFile } = mockNativeModules();
  cacheFile.bytes.mockRejectedValue(new Error('read failed'));

  await expect(convertPhoto(PHOTO_URI, OPTIONS)).rejects.toThrow('read failed');

  expect(cacheFile.delete).toHaveBeenCalled();
});

it('releases its native bitmaps when saving fails', async () => {
  const { context, uprightImage, resizedImage } = mockNativeModules();
  resizedImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(convertPhoto(PHOTO_URI, OPTIONS)).rejects.toThrow('ENOSPC');

  for (const { release } of [context, uprightImage, resizedImage])
    expect(release).toHaveBeenCalledTimes(1);
});
