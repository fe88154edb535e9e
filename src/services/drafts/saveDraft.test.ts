import { describe, expect, it, vi } from 'vitest';
import { FULL_FRAME, rotateCorners } from '@/core/geometry';
import { getDraft } from '@/db/drafts';
import { listPages } from '@/db/pages';
import { getScan } from '@/db/scans';
import { refreshSearchIndex } from '@/db/search';
import { dumpStorage, expectAtomicOperation } from '../../../test/helpers/atomicity';
import { addSmallPhoto, getSmallPhoto, seedDraft } from '../../../test/helpers/seedDraft';
import { seedScan } from '../../../test/helpers/seedScan';
import { createTestStorage } from '../../../test/helpers/storage';
import { replacePageImage } from '../recognition/replacePageImage';
import { commitRows, withNewImages } from '../storage';
import { adjustDraftPages, moveDraftPage, removeDraftPage } from './editDraftPages';
import { openScanDraft } from './lifecycle';
import { saveDraft } from './saveDraft';

vi.mock('@/platform/convertPhoto', () => import('../../../test/standIns/convertPhoto'));

async function saveAndListPages(storage, draft, options?) {
  return listPages(storage.database, await saveDraft(storage, { draftId: draft.id, ...options }));
}

describe('a new scan', () => {
  it('has its pages pending recognition', async () => {
    const storage = await createTestStorage();
    const draft = await seedDraft(storage, { pageCount: 2 });
    expect(await saveAndListPages(storage, draft)).toMatchObject(
      draft.pages.map(({ processedPath }) => ({
        processedPath,
        side: 'none',
        ocrStatus: 'pending',
      })),
    );
  });

  it('is stored once when Save runs twice', async () => {
    const storage = await createTestStorage();
    const draft = await seedDraft(storage);
    await Promise.allSettled([saveAndListPages(storage, draft), saveAndListPages(storage, draft)]);
    expect((await dumpStorage(storage)).tables.scans).toHaveLength(1);
  });

  it('is refused without pages', async () => {
    const storage = await createTestStorage();
    const draft = await seedDraft(storage, { pageCount: 0 });
    await expect(saveAndListPages(storage, draft)).rejects.toThrow('Add a page');
  });

  it('is saved whole or stays a draft', () =>
    expectAtomicOperation(async (storage) => {
      const draft = await seedDraft(storage, { pageCount: 2 });
      return () => saveDraft(storage, { draftId: draft.id });
    }));
});

describe('an ID', () => {
  it('has its pages marked front and back', async () => {
    const storage = await createTestStorage();
    const draft = await seedDraft(storage, { mode: 'id', pageCount: 2 });
    expect(await saveAndListPages(storage, draft)).toMatchObject([
      { side: 'front' },
      { side: 'back' },
    ]);
  });

  it('is refused with one side', async () => {
    const storage = await createTestStorage();
    const draft = await seedDraft(storage, { mode: 'id' });
    await expect(saveAndListPages(storage, draft)).rejects.toThrow('back of this ID is missing');
  });

  it('is stored with one page when the back is skipped', async () => {
    const storage = await createTestStorage();
    const draft = await seedDraft(storage, { mode: 'id' });
    expect(await saveAndListPages(storage, draft, { skipBackSide: true })).toMatchObject([
      { side: 'front' },
    ]);
  });
});

describe('an edited scan', () => {
  async function openSeededScan(storage) {
    const bytes = await getSmallPhoto();
    const { scan } = await seedScan(storage, {
      pages: ['alpha', 'bravo', 'charlie'].map((ocrText) => ({ bytes, ocrText })),
    });
    await commitRows(storage, (tx) => refreshSearchIndex(tx, scan.id));
    return getDraft(storage.database, await openScanDraft(storage, scan.id));
  }

  function applyGrayscale(storage, { id, draftId }) {
    return adjustDraftPages(storage, { draftId, pageIds: [id], changes: { filter: 'grayscale' } });
  }

  function rotateSavedPage(storage, pageId) {
    return withNewImages(storage, async (writeImage) => {
      const image = {
        processedPath: await writeImage(await getSmallPhoto()),
        corners: rotateCorners(FULL_FRAME, 1),
      };
      await commitRows(storage, (tx) => replacePageImage(tx, pageId, image));
      return image;
    });
  }

  it('keeps the recognition of reordered pages', async () => {
    const storage = await createTestStorage();
    const draft = await openSeededScan(storage);
    await moveDraftPage(storage, { page: draft.pages[0], toIndex: 2 });
    expect(await saveAndListPages(storage, draft)).toMatchObject(
      ['bravo', 'charlie', 'alpha'].map((ocrText) => ({ ocrText, ocrStatus: 'done' })),
    );
  });

  it('sets only changed and added pages to pending', async () => {
    const storage = await createTestStorage();
    const draft = await openSeededScan(storage);
    await applyGrayscale(storage, draft.pages[1]);
    await addSmallPhoto(storage, draft.id);
    const pages = await saveAndListPages(storage, draft);
    expect(pages.map((page) => page.ocrStatus)).toEqual(['done', 'pending', 'done', 'pending']);
  });

  it('updates its page count', async () => {
    const storage = await createTestStorage();
    const draft = await openSeededScan(storage);
    await removeDraftPage(storage, draft.pages[1]);
    await saveDraft(storage, { draftId: draft.id });
    expect((await getScan(storage.database, draft.scanId)).pageCount).toBe(2);
  });

  it('keeps neither the text nor the files of a removed page', async () => {
    const storage = await createTestStorage();
    const draft = await openSeededScan(storage);
    await removeDraftPage(storage, draft.pages[1]);
    await saveDraft(storage, { draftId: draft.id });
    const storedText = JSON.stringify(await dumpStorage(storage));
    expect(storedText).not.toContain('bravo');
    expect(storedText).not.toContain(draft.pages[1].originalPath);
  });

  it('keeps a rotation that recognition made to an unedited page meanwhile', async () => {
    const storage = await createTestStorage();
    const draft = await openSeededScan(storage);
    const rotatedImage = await rotateSavedPage(storage, draft.pages[0].id);
    expect((await saveAndListPages(storage, draft))[0]).toMatchObject(rotatedImage);
  });

  it('recognises an edited page again after recognition rotated it meanwhile', async () => {
    const storage = await createTestStorage();
    const draft = await openSeededScan(storage);
    await rotateSavedPage(storage, draft.pages[0].id);
    await applyGrayscale(storage, draft.pages[0]);
    expect((await saveAndListPages(storage, draft))[0]).toMatchObject({
      filter: 'grayscale',
      corners: FULL_FRAME,
      orientationLocked: false,
      ocrStatus: 'pending',
    });
  });

  it('takes all edits or none', () =>
    expectAtomicOperation(async (storage) => {
      const draft = await openSeededScan(storage);
      await removeDraftPage(storage, draft.pages[0]);
      await applyGrayscale(storage, draft.pages[1]);
      await addSmallPhoto(storage, draft.id);
      return () => saveDraft(storage, { draftId: draft.id });
    }));
});
