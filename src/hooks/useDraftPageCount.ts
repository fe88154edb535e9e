import type { Draft } from '@/core/capture';
import { usePhotoQueue } from '@/store/photoQueueStore';

/** The number of pages that the draft has once its queued photos are processed. */
export function useDraftPageCount({ id, pages }: Draft): number {
  const queuedPageIds = usePhotoQueue(id)
    .photos.filter((photo) => !photo.replacedPageId)
    .map((photo) => photo.pageId);
  // A photo stays in the queue for a moment after its page appears.
  return new Set([...pages.map((page) => page.id), ...queuedPageIds]).size;
}
