import { messages } from '@/i18n';
import { cancelPhotoQueue, getPhotoQueue } from '@/store/photoQueueStore';
import { confirmDiscard } from './useDiscardGuard';

/** Picked photos are still in the library, so only camera photos need a confirmation. */
export async function confirmCancelPhotoQueue(draftId: string): Promise<void> {
  const hasCameraPhotos = getPhotoQueue(draftId).photos.some((photo) => photo.isFromCamera);
  if (hasCameraPhotos && !(await confirmDiscard(messages.review.queue.discardPrompt))) return;
  cancelPhotoQueue(draftId);
}
