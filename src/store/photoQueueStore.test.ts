import { resolveObjectURL } from 'node:buffer';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { getDraft, listUnsavedDrafts } from '@/db/drafts';
import { createDraft, storeDraftPhoto } from '@/services/drafts';
import { createPhotoSource, getSmallPhoto } from '../../test/helpers/seedDraft';
import { createTestStorage } from '../../test/helpers/storage';
import {
  cancelPhotoQueue,
  discardFailedPhoto,
  enqueueCameraPhoto,
  restorePhotoQueue,
  enqueuePickedPhotos,
  getPhotoQueue,
  processPhotoQueue,
} from './photoQueueStore';
import { useServicesStore } from './servicesStore';

vi.mock('@/platform/convertPhoto', () => import('../../test/standIns/convertPhoto'));
vi.mock('@/platform/removeTemporaryPhoto', () => import('@/platform/removeTemporaryPhoto.web'));
vi.mock('@/platform/photoPicker', () => ({}));

let storage;
let draftId;
let sources;

beforeEach(async () => {
  storage = await createTestStorage();
  useServicesStore.setState({ storage });
  draftId = await createDraft(storage, 'document');
  const photo = await getSmallPhoto();
  sources = [createPhotoSource(photo), createPhotoSource(photo)];
});

const waitUntilIdle = () =>
  vi.waitUntil(() => !getPhotoQueue(draftId).controller, { timeout: 50_000 });
const countPages = async () => (await getDraft(storage.database, draftId)).pages.length;
const countTemporaryFiles = () => sources.filter(({ uri }) => resolveObjectURL(uri)).length;

it('removes each temporary file once its page is stored', async () => {
  enqueuePickedPhotos(draftId, sources);
  await waitUntilIdle();
  expect(await countPages()).toBe(2);
  expect(countTemporaryFiles()).toBe(0);
});

it('names a bad file and continues with the rest', async () => {
  enqueuePickedPhotos(draftId, [createPhotoSource('text', 'notes.jpg'), ...sources]);
  await waitUntilIdle();
  expect(getPhotoQueue(draftId).rejections).toEqual([expect.stringContaining('notes.jpg')]);
  expect(await countPages()).toBe(2);
});

it('keeps the finished pages when it is cancelled', async () => {
  storage.database.addCommitListener(() => cancelPhotoQueue(draftId));
  enqueuePickedPhotos(draftId, sources);
  await waitUntilIdle();
  expect(await countPages()).toBe(1);
  expect(countTemporaryFiles()).toBe(0);
});

it('accepts a photo straight after a cancellation', async () => {
  enqueuePickedPhotos(draftId, [sources[0]]);
  cancelPhotoQueue(draftId);
  enqueuePickedPhotos(draftId, [sources[1]]);
  await waitUntilIdle();
  expect(await countPages()).toBe(1);
});

describe('a camera photo', () => {
  const storeUnprocessedPhoto = () =>
    storeDraftPhoto(storage, { draftId, pageId: 'page', source: sources[0] });

  it('leaves only the files of its page', async () => {
    await enqueueCameraPhoto(draftId, sources[0]);
    await waitUntilIdle();
    expect(await storage.files.listPaths()).toHaveLength(3);
    expect(resolveObjectURL(sources[0].uri)).toBeUndefined();
  });

  it('still becomes a page when storing it fails', async () => {
    storage.faults.failWrite(0);
    await enqueueCameraPhoto(draftId, sources[0]);
    await waitUntilIdle();
    expect(await countPages()).toBe(1);
  });

  it('counts as unsaved work before it is processed', async () => {
    await storeUnprocessedPhoto();
    await createDraft(storage, 'receipt');
    expect(await listUnsavedDrafts(storage.database)).toMatchObject([
      { id: draftId, pageCount: 1 },
    ]);
  });

  it('becomes one page when the draft is resumed', async () => {
    await storeUnprocessedPhoto();
    await Promise.all([restorePhotoQueue(draftId), restorePhotoQueue(draftId)]);
    await waitUntilIdle();
    expect(await listUnsavedDrafts(storage.database)).toMatchObject([{ pageCount: 1 }]);
    expect(await countPages()).toBe(1);
  });
});

describe('when a camera photo cannot be processed', () => {
  beforeEach(async () => {
    await enqueueCameraPhoto(draftId, sources[0]);
    storage.faults.failWrite(0, new Error('EIO'));
    enqueuePickedPhotos(draftId, [sources[1]]);
    await waitUntilIdle();
  });

  it('keeps the photo for a retry', async () => {
    expect(getPhotoQueue(draftId).pauseReason).toBe('failure');
    await processPhotoQueue(draftId);
    expect(await countPages()).toBe(2);
  });

  it('continues with the rest once the photo is discarded', async () => {
    discardFailedPhoto(draftId);
    await waitUntilIdle();
    expect(await countPages()).toBe(1);
  });
});

describe('when storage is full', () => {
  beforeEach(async () => {
    storage.faults.failWrite(0);
    enqueuePickedPhotos(draftId, sources);
    await waitUntilIdle();
  });

  it('pauses and keeps the photos', () => {
    expect(getPhotoQueue(draftId).pauseReason).toBe('storageFull');
    expect(countTemporaryFiles()).toBe(2);
  });

  it('stores every photo on a retry', async () => {
    await processPhotoQueue(draftId);
    expect(await countPages()).toBe(2);
  });
});
