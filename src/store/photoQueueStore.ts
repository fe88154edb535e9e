import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { isStorageFullError, UserFacingError } from '@/core/errors';
import { messages } from '@/i18n';
import {
  addDraftPhoto,
  listStoredPhotos,
  releaseDraftPhoto,
  storeDraftPhoto,
  type DraftPhoto,
} from '@/services/drafts';
import type { PhotoSource } from '@/services/photos';
import { refetchDraft } from './draftQuery';
import { getStorage } from './servicesStore';

/** The captured and picked photos of one draft that are not pages yet. */
interface PhotoQueue {
  photos: DraftPhoto[];
  /** Photos that have left the queue since it was last empty. */
  completedCount: number;
  /** One message for each photo that could not become a page. */
  rejections: string[];
  /** A paused queue keeps its photos until `processPhotoQueue` is called. */
  pauseReason: 'storageFull' | 'failure' | null;
  /** Set while the queue is being processed. */
  controller: AbortController | null;
}

const EMPTY_QUEUE: PhotoQueue = {
  photos: [],
  completedCount: 0,
  rejections: [],
  pauseReason: null,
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

function releasePhoto(photo: DraftPhoto): void {
  // A stored photo that cannot be removed now is removed with its draft.
  releaseDraftPhoto(getStorage(), photo).catch(() => undefined);
}

function dequeuePhoto(photo: DraftPhoto, rejection?: string): void {
  const { draftId } = photo;
  const { photos, completedCount, rejections } = getPhotoQueue(draftId);
  releasePhoto(photo);
  updateQueue(draftId, {
    photos: photos.slice(1),
    completedCount: photos.length > 1 ? completedCount + 1 : 0,
    rejections: rejection ? [...rejections, rejection] : rejections,
  });
}

function handlePhotoFailure(photo: DraftPhoto, error: unknown): void {
  const isBadFile = error instanceof UserFacingError;
  if (!isBadFile && isStorageFullError(error)) {
    updateQueue(photo.draftId, { pauseReason: 'storageFull' });
  } else if (photo.isFromCamera) {
    // This is the only copy, so only the user may drop it.
    updateQueue(photo.draftId, { pauseReason: 'failure' });
  } else {
    dequeuePhoto(
      photo,
      isBadFile ? error.message : messages.review.queue.failed(photo.source.name),
    );
  }
}

async function processPhoto(photo: DraftPhoto, signal: AbortSignal): Promise<void> {
  try {
    await addDraftPhoto(getStorage(), photo, { signal });
    // The page is on screen before the photo leaves the queue, so the page counter never dips.
    await refetchDraft();
    if (!signal.aborted) dequeuePhoto(photo);
  } catch (error) {
    if (!signal.aborted) handlePhotoFailure(photo, error);
  }
}

/** Turns queued photos into pages, one at a time so that memory stays flat. Never rejects. */
export async function processPhotoQueue(draftId: string): Promise<void> {
  if (getPhotoQueue(draftId).controller) return;
  const controller = new AbortController();
  updateQueue(draftId, { controller, pauseReason: null });

  let queue = getPhotoQueue(draftId);
  while (queue.photos.length > 0 && !queue.pauseReason) {
    await processPhoto(queue.photos[0], controller.signal);
    if (controller.signal.aborted) return;
    queue = getPhotoQueue(draftId);
  }
  updateQueue(draftId, { controller: null });
}

function appendPhotos(draftId: string, photos: DraftPhoto[]): void {
  updateQueue(draftId, { photos: [...getPhotoQueue(draftId).photos, ...photos] });
  void processPhotoQueue(draftId);
}

export function enqueuePickedPhotos(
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
  appendPhotos(draftId, photos);
}

/** A camera photo exists nowhere else, so it is stored first. If that fails, it is queued as it is. */
export async function enqueueCameraPhoto(
  draftId: string,
  source: PhotoSource,
  replacedPageId?: string,
): Promise<void> {
  const photo = { draftId, pageId: randomUUID(), source, replacedPageId, isFromCamera: true };
  appendPhotos(draftId, [await storeDraftPhoto(getStorage(), photo).catch(() => photo)]);
}

/** Queues the camera photos that were still unprocessed when the app was last closed. */
export async function restorePhotoQueue(draftId: string): Promise<void> {
  if (usePhotoQueueStore.getState()[draftId]) return;
  updateQueue(draftId, EMPTY_QUEUE);
  appendPhotos(draftId, await listStoredPhotos(getStorage(), draftId));
}

/** Drops the queued photos. Pages that are already in the draft stay. */
export function cancelPhotoQueue(draftId: string): void {
  const { controller, photos, rejections } = getPhotoQueue(draftId);
  controller?.abort();
  photos.forEach(releasePhoto);
  updateQueue(draftId, { ...EMPTY_QUEUE, rejections });
}

/** Drops the photo that paused the queue, and continues with the rest. */
export function discardFailedPhoto(draftId: string): void {
  const { photos, pauseReason } = getPhotoQueue(draftId);
  if (pauseReason !== 'failure') return;
  dequeuePhoto(photos[0]);
  void processPhotoQueue(draftId);
}

export function dismissRejections(draftId: string): void {
  updateQueue(draftId, { rejections: [] });
}
