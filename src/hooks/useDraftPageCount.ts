import type { Draft } from '@/core/capture';
import { usePhotoQueue } from '@/store/photoQueueStore';

/** The number of pages that the draft has once its queued photos are processed. */
export function useDraftPageCount({ id, pages }: Draft): number {
  const queuedPageIds = usePhotoQueue(id).photos.map((photo) => photo.pageId);
  return new Set([...pages.map((page) => page.id), ...queuedPageIds]).size;
}
