import { describe, expect, it, vi } from 'vitest';
import { AbortError } from '@/core/errors';
import { rotateCorners } from '@/core/geometry';
import { getDraft } from '@/db/drafts';
import { dumpStorage, expectAtomicOperation } from '../../../test/helpers/atomicity';
import { seedDraft } from '../../../test/helpers/seedDraft';
import { createTestStorage } from '../../../test/helpers/storage';
import { adjustDraftPages, moveDraftPage, removeDraftPage } from './editDraftPages';

vi.mock('@/platform/convertPhoto', () => import('../../../test/standIns/convertPhoto'));

function adjustAllPages(storage, draft, changes, options?) {
  const pageIds = draft.pages.map(({ id }) => id);
  return adjustDraftPages(storage, { draftId: draft.id, pageIds, changes }, options);
}

const listDraftPages = async (storage, draft) => (await getDraft(storage.database, draft.id)).pages;

const renumberPages = (pages) => pages.map((page, index) => ({ ...page, index }));

describe('adjustDraftPages', () => {
  it('renders a rotated page from the same original', async () => {
    const storage = await createTestStorage();
    const draft = await seedDraft(storage);
    const { corners, width, height, originalPath } = draft.pages[0];
    await adjustAllPages(storage, draft, { corners: rotateCorners(corners, 1) });
    expect(await listDraftPages(storage, draft)).toMatchObject([
      { originalPath, width: height, height: width },
    ]);
  });

  it('skips a page that already has the adjustments', async () => {
    const storage = await createTestStorage();
    const draft = await seedDraft(storage);
    await adjustAllPages(storage, draft, { filter: 'color', shadowRemoved: true });
    expect(await listDraftPages(storage, draft)).toEqual(draft.pages);
  });

  it('changes no page when it is cancelled after the first', async () => {
    const storage = await createTestStorage();
    const draft = await seedDraft(storage, { pageCount: 3 });
    const initialDump = await dumpStorage(storage);
    const controller = new AbortController();

    const adjustment = adjustAllPages(
      storage,
      draft,
      { filter: 'grayscale' },
      {
        signal: controller.signal,
        onProgress: ({ completed }) => completed === 1 && controller.abort(),
      },
    );
    await expect(adjustment).rejects.toThrow(AbortError);
    expect(await dumpStorage(storage)).toEqual(initialDump);
  });

  it('is all or nothing', () =>
    expectAtomicOperation(async (storage) => {
      const draft = await seedDraft(storage, { pageCount: 2 });
      return () => adjustAllPages(storage, draft, { filter: 'blackAndWhite' });
    }));
});

it('renumbers the pages after a move', async () => {
  const storage = await createTestStorage();
  const draft = await seedDraft(storage, { pageCount: 3 });
  const [first, second, third] = draft.pages;
  await moveDraftPage(storage, { page: third, toIndex: 0 });
  expect(await listDraftPages(storage, draft)).toEqual(renumberPages([third, first, second]));
});

it('renumbers the pages after a removal', async () => {
  const storage = await createTestStorage();
  const draft = await seedDraft(storage, { pageCount: 3 });
  await removeDraftPage(storage, draft.pages[0]);
  expect(await listDraftPages(storage, draft)).toEqual(renumberPages(draft.pages.slice(1)));
});
