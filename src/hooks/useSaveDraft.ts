import { router } from 'expo-router';
import { isBackSideMissing, type Draft } from '@/core/capture';
import { UserFacingError } from '@/core/errors';
import { messages } from '@/i18n';
import { saveDraft } from '@/services/drafts';
import { getPhotoQueue, processPhotoQueue } from '@/store/photoQueueStore';
import { startRecognition } from '@/store/recognitionStore';
import { confirmSkipBackSide } from './confirmSkipBackSide';
import { useDraftGuard } from './useDraftGuard';
import { useDraftPageCount } from './useDraftPageCount';
import { useStorageMutation } from './useStorageMutation';

/** Saves the draft and opens its scan. Any other way of leaving the screen asks first. */
export function useSaveDraft(draft: Draft, isBackSideSkipped: boolean) {
  const { allowLeaving } = useDraftGuard(draft);
  const skipBackSide = isBackSideMissing(draft.mode, useDraftPageCount(draft));

  return useStorageMutation(async (storage) => {
    await processPhotoQueue(draft.id);
    const { pauseReason, photos } = getPhotoQueue(draft.id);
    if (pauseReason) {
      throw new UserFacingError(
        pauseReason === 'storageFull'
          ? messages.common.errors.storageFull
          : messages.review.queue.failed(photos[0].source.name),
      );
    }
    if (skipBackSide && !isBackSideSkipped && !(await confirmSkipBackSide())) return;

    const scanId = await saveDraft(storage, { draftId: draft.id, skipBackSide });
    startRecognition();
    allowLeaving();
    // Returns to Scan Detail after an edit, and replaces Review with it otherwise.
    router.dismissTo(`/scan/${scanId}`);
  });
}
