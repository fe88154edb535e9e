import { useMutation } from '@tanstack/react-query';
import { PAGE_LIMITS, type Draft } from '@/core/capture';
import { pickDraftPhotos } from '@/services/drafts';
import { enqueuePickedPhotos } from '@/store/photoQueueStore';
import { showErrorToast } from '@/store/toastStore';
import { useDraftPageCount } from './useDraftPageCount';

/** Opens the photo picker and queues the chosen photos. The mutation's result is their count. */
export function useImportPhotos(draft: Draft) {
  const remainingCount = PAGE_LIMITS[draft.mode] - useDraftPageCount(draft);
  return useMutation({
    async mutationFn({ replacedPageId }: { replacedPageId?: string }) {
      const sources = await pickDraftPhotos(draft.mode, replacedPageId ? 1 : remainingCount);
      enqueuePickedPhotos(draft.id, sources, replacedPageId);
      return sources.length;
    },
    onError: showErrorToast,
  });
}
