import type { Draft } from '@/core/capture';
import { messages } from '@/i18n';
import { discardDraft } from '@/services/drafts';
import { cancelPhotoQueue, usePhotoQueue } from '@/store/photoQueueStore';
import { useDiscardGuard } from './useDiscardGuard';
import { useStorageMutation } from './useStorageMutation';

export function getDiscardPrompt({ scanId }: Pick<Draft, 'scanId'>) {
  return scanId ? messages.review.discardEdits : messages.review.discardScan;
}

/** Asks before navigation abandons the draft, and discards it if the user agrees. */
export function useDraftGuard(draft: Draft, isEnabled = true) {
  const discard = useStorageMutation(discardDraft);
  const hasQueuedPhotos = usePhotoQueue(draft.id).photos.length > 0;
  const hasUnsavedWork = hasQueuedPhotos || (draft.hasChanges && draft.pages.length > 0);

  return useDiscardGuard(isEnabled && hasUnsavedWork, {
    ...getDiscardPrompt(draft),
    onDiscard() {
      cancelPhotoQueue(draft.id);
      discard.mutate(draft.id);
    },
  });
}
