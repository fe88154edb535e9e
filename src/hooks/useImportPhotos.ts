import { PAGE_LIMITS, type Draft } from '@/core/capture';
import { pickDraftPhotos } from '@/services/drafts';
import { enqueuePhotos } from '@/store/photoQueueStore';
import { showErrorToast } from '@/store/toastStore';
import { useDraftPageCount } from './useDraftPageCount';

/** Returns a function that opens the photo picker and resolves with the number of queued photos. */
export function useImportPhotos(draft: Draft) {
  const remainingCount = PAGE_LIMITS[draft.mode] - useDraftPageCount(draft);

  return async function importPhotos(replacedPageId?: string): Promise<number> {
    try {
      const sources = await pickDraftPhotos(draft.mode, replacedPageId ? 1 : remainingCount);
      enqueuePhotos(draft.id, sources, replacedPageId);
      return sources.length;
    } catch (error) {
      showErrorToast(error);
      return 0;
    }
  };
}
