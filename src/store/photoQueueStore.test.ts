import { resolveObjectURL } from 'node:buffer';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { getDraft } from '@/db/drafts';
import { createDraft } from '@/services/drafts';
import { createPhotoSource, getSmallPhoto } from '../../test/helpers/seedDraft';
import { createTestStorage } from '../../test/helpers/storage';
import {
  cancelPhotoQueue,
  enqueuePhotos,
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
  enqueuePhotos(draftId, sources);
  await waitUntilIdle();
  expect(await countPages()).toBe(2);
  expect(countTemporaryFiles()).toBe(0);
});

it('names a bad file and continues with the rest', async () => {
  enqueuePhotos(draftId, [createPhotoSource('text', 'notes.jpg'), ...sources]);
  await waitUntilIdle();
  expect(getPhotoQueue(draftId).rejections).toEqual([expect.stringContaining('notes.jpg')]);
  expect(await countPages()).toBe(2);
});

it('keeps the finished pages when it is cancelled', async () => {
  storage.database.addCommitListener(() => cancelPhotoQueue(draftId));
  enqueuePhotos(draftId, sources);
  await waitUntilIdle();
  expect(await countPages()).toBe(1);
  expect(countTemporaryFiles()).toBe(0);
});

it('accepts a photo straight after a cancellation', async () => {
  enqueuePhotos(draftId, [sources[0]]);
  cancelPhotoQueue(draftId);
  enqueuePhotos(draftId, [sources[1]]);
  await waitUntilIdle();
  expect(await countPages()).toBe(1);
});

describe('when storage is full', () => {
  beforeEach(async () => {
    storage.faults.failWrite(0);
    enqueuePhotos(draftId, sources);
    await waitUntilIdle();
  });

  it('pauses and keeps the photos', () => {
    expect(getPhotoQueue(draftId).isStorageFull).toBe(true);
    expect(countTemporaryFiles()).toBe(2);
  });

  it('stores every photo on a retry', async () => {
    await processPhotoQueue(draftId);
    expect(await countPages()).toBe(2);
  });
});
