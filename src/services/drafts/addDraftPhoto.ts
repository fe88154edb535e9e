import { PAGE_LIMITS, type Draft } from '@/core/capture';
import { throwIfAborted, UserFacingError } from '@/core/errors';
import type { TaskOptions } from '@/core/task';
import { deleteDraftPhoto } from '@/db/draftPhotos';
import { deleteDraftPage, insertDraftPages } from '@/db/drafts';
import { messages } from '@/i18n';
import { importPhoto, type PhotoSource } from '../photos';
import { withNewImages, type AppStorage } from '../storage';
import { commitDraftChange, requireDraft } from './lifecycle';
import { writeRenderedPage } from './pageImage';

export interface DraftPhoto {
  draftId: string;
  /** The new page's id. A retake gets a new one too, because boxes belong to the old photo. */
  pageId: string;
  source: PhotoSource;
  /** The page that this photo retakes. Without it, the new page is appended. */
  replacedPageId?: string;
  isFromCamera?: boolean;
  /** True when `source` is in private storage; otherwise it is a temporary file. */
  isStored?: boolean;
}

/** A new page looks like the page that it replaces or follows. */
function getInheritedAppearance({ pages }: Draft, replacedPageId?: string) {
  const page = pages.find(({ id }) => id === replacedPageId) ?? pages.at(-1);
  return page && { filter: page.filter, shadowRemoved: page.shadowRemoved };
}

/** Makes a page from a photo and stores it in the draft. */
export async function addDraftPhoto(
  storage: AppStorage,
  { draftId, pageId, source, replacedPageId }: DraftPhoto,
  { signal }: TaskOptions = {},
): Promise<void> {
  const pendingOptions = requireDraft(storage.database, draftId).then((draft) => ({
    mode: draft.mode,
    detectEdges: true,
    appearance: getInheritedAppearance(draft, replacedPageId),
  }));
  const [{ mode }, photo] = await Promise.all([
    pendingOptions,
    importPhoto(source, pendingOptions),
  ]);

  await withNewImages(storage, async (writeImage) => {
    const [originalPath, renderedFiles] = await Promise.all([
      writeImage(photo.original.bytes),
      writeRenderedPage(writeImage, photo.page),
    ]);
    throwIfAborted(signal);
    // The file store caches the URI, which Review needs as soon as the commit ends.
    storage.files.getUri(renderedFiles.processedPath).catch(() => undefined);
    await commitDraftChange(storage, draftId, async (tx, { pages }) => {
      const replacedPage = pages.find((page) => page.id === replacedPageId);
      if (replacedPage) {
        await deleteDraftPage(tx, replacedPage.id);
      } else if (pages.length >= PAGE_LIMITS[mode]) {
        throw new UserFacingError(messages.review.pageLimit[mode]);
      }
      await deleteDraftPhoto(tx, pageId);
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
