import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { isStorageFullError, UserFacingError } from '@/core/errors';
import { messages } from '@/i18n';
import { removeTemporaryPhoto } from '@/platform/removeTemporaryPhoto';
import { addDraftPhoto, type DraftPhoto } from '@/services/drafts';
import type { PhotoSource } from '@/services/photos';
import { invalidateStorageQueries } from './queryClient';
import { getStorage } from './servicesStore';

/** The captured and picked photos of one draft that are not pages yet. */
export interface PhotoQueue {
  photos: DraftPhoto[];
  /** Photos that have left the queue since it was last empty. */
  completedCount: number;
  /** One message for each photo that could not become a page. */
  rejections: string[];
  /** The queue is paused, and keeps its temporary files, until `processPhotoQueue` is called. */
  isStorageFull: boolean;
  /** Set while the queue is being processed. */
  controller: AbortController | null;
}

const EMPTY_QUEUE: PhotoQueue = {
  photos: [],
  completedCount: 0,
  rejections: [],
  isStorageFull: false,
  controller: null,
};

const usePhotoQueueStore = create<Partial<Record<string, PhotoQueue>>>(() => ({}));

export function usePhotoQueue(draftId: string): PhotoQueue {
  return usePhotoQueueStore((queues) => queues[draftId] ?? EMPTY_QUEUE);
}

export function getPhotoQueue(draftId: string): PhotoQueue {
  return usePhotoQueueStore.getState()[draftId] ?? EMPTY_QUEUE;
}

function updateQueue(draftId: string, changes: Partial<PhotoQueue>): void {
  usePhotoQueueStore.setState({ [draftId]: { ...getPhotoQueue(draftId), ...changes } });
}

function dequeuePhoto({ draftId, source }: DraftPhoto, rejection?: string): void {
  const { photos, completedCount, rejections } = getPhotoQueue(draftId);
  removeTemporaryPhoto(source.uri);
  updateQueue(draftId, {
    photos: photos.slice(1),
    completedCount: photos.length > 1 ? completedCount + 1 : 0,
    rejections: rejection ? [...rejections, rejection] : rejections,
  });
}

async function processPhoto(photo: DraftPhoto, signal: AbortSignal): Promise<void> {
  try {
    await addDraftPhoto(getStorage(), photo, { signal });
    // The page is on screen before the photo leaves the queue, so the page counter never dips.
    await invalidateStorageQueries();
    if (!signal.aborted) dequeuePhoto(photo);
  } catch (error) {
    if (signal.aborted) return;
    if (error instanceof UserFacingError) dequeuePhoto(photo, error.message);
    else if (isStorageFullError(error)) updateQueue(photo.draftId, { isStorageFull: true });
    else dequeuePhoto(photo, messages.review.queue.failed(photo.source.name));
  }
}

/** Turns queued photos into pages, one at a time so that memory stays flat. Never rejects. */
export async function processPhotoQueue(draftId: string): Promise<void> {
  if (getPhotoQueue(draftId).controller) return;
  const controller = new AbortController();
  updateQueue(draftId, { controller, isStorageFull: false });

  let queue = getPhotoQueue(draftId);
  while (queue.photos.length > 0 && !queue.isStorageFull) {
    await processPhoto(queue.photos[0], controller.signal);
    if (controller.signal.aborted) return;
    queue = getPhotoQueue(draftId);
  }
  updateQueue(draftId, { controller: null });
}

export function enqueuePhotos(
  draftId: string,
  sources: PhotoSource[],
  replacedPageId?: string,
): void {
  const photos = sources.map((source) => ({
    draftId,
    pageId: randomUUID(),
    source,
    replacedPageId,
  }));
  updateQueue(draftId, { photos: [...getPhotoQueue(draftId).photos, ...photos] });
  void processPhotoQueue(draftId);
}

/** Drops the queued photos. Pages that are already in the draft stay. */
export function cancelPhotoQueue(draftId: string): void {
  const { controller, photos, rejections } = getPhotoQueue(draftId);
  controller?.abort();
  photos.forEach(({ source }) => removeTemporaryPhoto(source.uri));
  updateQueue(draftId, { ...EMPTY_QUEUE, rejections });
}

export function dismissRejections(draftId: string): void {
  updateQueue(draftId, { rejections: [] });
}
