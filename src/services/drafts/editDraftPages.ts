import { movePage, type DraftPage } from '@/core/capture';
import { throwIfAborted } from '@/core/errors';
import type { PageAdjustments, PageImage } from '@/core/model';
import type { TaskOptions } from '@/core/task';
import { deleteDraftPage, updateDraftPage, updateDraftPageOrder } from '@/db/drafts';
import { renderPage } from '../photos';
import { withNewImages, type AppStorage } from '../storage';
import { commitDraftChange, requireDraft } from './lifecycle';
import { writeRenderedPage } from './pageImage';

interface PageAdjustmentRequest {
  draftId: string;
  pageIds: string[];
  changes: Partial<PageAdjustments & Pick<PageImage, 'orientationLocked'>>;
}

function haveEqualAdjustments(a: PageAdjustments, b: PageAdjustments): boolean {
  return (
    a.filter === b.filter &&
    a.shadowRemoved === b.shadowRemoved &&
    JSON.stringify(a.corners) === JSON.stringify(b.corners)
  );
}

/** Renders the pages again from their originals. Either all of them change or none does. */
export async function adjustDraftPages(
  storage: AppStorage,
  { draftId, pageIds, changes }: PageAdjustmentRequest,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  const draft = await requireDraft(storage.database, draftId);
  const pages = draft.pages.filter(
    (page) => pageIds.includes(page.id) && !haveEqualAdjustments(page, { ...page, ...changes }),
  );
  if (pages.length === 0) return;

  await withNewImages(storage, async (writeImage) => {
    const updates = new Map<string, Partial<DraftPage>>();
    for (const { id, originalPath, corners, filter, shadowRemoved } of pages) {
      onProgress?.({ completed: updates.size, total: pages.length });
      const adjustments = { corners, filter, shadowRemoved, ...changes };
      const originalUri = await storage.files.getUri(originalPath);
      const renderedPage = await renderPage(originalUri, adjustments, draft.mode);
      const renderedFiles = await writeRenderedPage(writeImage, renderedPage);
      updates.set(id, { ...adjustments, ...renderedFiles, hasChanges: true });
      throwIfAborted(signal);
    }
    await commitDraftChange(storage, draftId, async (tx) => {
      for (const [pageId, update] of updates) await updateDraftPage(tx, pageId, update);
    });
  });
}

export function moveDraftPage(
  storage: AppStorage,
  { page, toIndex }: { page: DraftPage; toIndex: number },
): Promise<void> {
  return commitDraftChange(storage, page.draftId, (tx, { pages }) =>
    updateDraftPageOrder(tx, movePage(pages, page.id, toIndex)),
  );
}

export function removeDraftPage(storage: AppStorage, page: DraftPage): Promise<void> {
  return commitDraftChange(storage, page.draftId, async (tx, { pages }) => {
    const remainingPages = pages.filter(({ id }) => id !== page.id);
    await deleteDraftPage(tx, page.id);
    await updateDraftPageOrder(tx, remainingPages);
  });
}
