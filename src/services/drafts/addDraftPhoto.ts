import { PAGE_LIMITS } from '@/core/capture';
import { throwIfAborted, UserFacingError } from '@/core/errors';
import type { TaskOptions } from '@/core/task';
import { deleteDraftPage, insertDraftPages } from '@/db/drafts';
import { messages } from '@/i18n';
import { importPhoto, type PhotoSource } from '../photos';
import { withNewImages, type AppStorage } from '../storage';
import { commitDraftChange, requireDraft } from './lifecycle';
import { writeRenderedPage } from './pageImage';

export interface DraftPhoto {
  draftId: string;
  /** The id of the page to retake, or a new id to append a page. */
  pageId: string;
  source: PhotoSource;
}

/** Makes a page from a photo and stores it in the draft. */
export async function addDraftPhoto(
  storage: AppStorage,
  { draftId, pageId, source }: DraftPhoto,
  { signal }: TaskOptions = {},
): Promise<void> {
  const { mode } = await requireDraft(storage.database, draftId);
  const photo = await importPhoto(source, { mode, detectEdges: true });

  await withNewImages(storage, async (writeImage) => {
    const [originalPath, renderedFiles] = await Promise.all([
      writeImage(photo.original.bytes),
      writeRenderedPage(writeImage, photo.page),
    ]);
    throwIfAborted(signal);
    await commitDraftChange(storage, draftId, async (tx, { pages }) => {
      const replacedPage = pages.find((page) => page.id === pageId);
      if (replacedPage) {
        await deleteDraftPage(tx, replacedPage.id);
      } else if (pages.length >= PAGE_LIMITS[mode]) {
        throw new UserFacingError(messages.review.pageLimit[mode]);
      }
      await insertDraftPages(tx, [
        {
          ...photo.adjustments,
          ...renderedFiles,
          id: pageId,
          draftId,
          index: replacedPage?.index ?? pages.length,
          originalPath,
          orientationLocked: false,
          qualityIssues: photo.qualityIssues,
          hasChanges: true,
        },
      ]);
    });
  });
}
