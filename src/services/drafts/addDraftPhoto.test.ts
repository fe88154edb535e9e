import { expect, it, vi } from 'vitest';
import { AbortError } from '@/core/errors';
import { expectAtomicOperation } from '../../../test/helpers/atomicity';
import { addSmallPhoto, seedDraft } from '../../../test/helpers/seedDraft';
import { createTestStorage } from '../../../test/helpers/storage';
import { adjustDraftPages } from './editDraftPages';

vi.mock('@/platform/convertPhoto', () => import('../../../test/standIns/convertPhoto'));

it('gives a new page the look of the previous page', async () => {
  const storage = await createTestStorage();
  const { id: draftId, pages } = await seedDraft(storage);
  const changes = { filter: 'grayscale', shadowRemoved: false };
  await adjustDraftPages(storage, { draftId, pageIds: [pages[0].id], changes });
  expect((await addSmallPhoto(storage, draftId)).pages[1]).toMatchObject(changes);
});

it('puts a retake at the index of the page that it replaces', async () => {
  const storage = await createTestStorage();
  const draft = await seedDraft(storage, { mode: 'id', pageCount: 2 });
  const { pages } = await addSmallPhoto(storage, draft.id, { replacedPageId: draft.pages[0].id });
  expect(pages).toEqual([expect.not.objectContaining({ id: draft.pages[0].id }), draft.pages[1]]);
});

it('refuses a page beyond the limit of the mode', async () => {
  const storage = await createTestStorage();
  const draft = await seedDraft(storage, { mode: 'card' });
  await expect(addSmallPhoto(storage, draft.id)).rejects.toThrow('takes one photo');
});

it('stores nothing when it is aborted', async () => {
  const storage = await createTestStorage();
  const draft = await seedDraft(storage, { pageCount: 0 });
  await expect(addSmallPhoto(storage, draft.id, { signal: AbortSignal.abort() })).rejects.toThrow(
    AbortError,
  );
  expect(await storage.files.listPaths()).toEqual([]);
});

it('keeps the old page whichever write of a retake fails', () =>
  expectAtomicOperation(async (storage) => {
    const draft = await seedDraft(storage);
    return () => addSmallPhoto(storage, draft.id, { replacedPageId: draft.pages[0].id });
  }));
