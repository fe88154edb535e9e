import type { DraftPage } from '@/core/capture';
import { rotateCorners } from '@/core/geometry';
import { messages } from '@/i18n';
import { adjustDraftPages, moveDraftPage, removeDraftPage } from '@/services/drafts';
import type { AppStorage } from '@/services/storage';
import { requestConfirmation } from '@/store/confirmationStore';
import { refetchDraft } from '@/store/draftQuery';
import { useStorageMutation } from './useStorageMutation';

// An action stays pending until the draft has reloaded, so the next one starts from its result.
const MUTATION_OPTIONS = { onSuccess: refetchDraft };

function rotatePage(storage: AppStorage, { id, draftId, corners }: DraftPage): Promise<void> {
  const changes = { corners: rotateCorners(corners, 1), orientationLocked: true };
  return adjustDraftPages(storage, { draftId, pageIds: [id], changes });
}

async function confirmAndRemovePage(storage: AppStorage, page: DraftPage): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: messages.review.deletePage,
    confirmLabel: messages.common.delete,
    destructive: true,
  });
  if (isConfirmed) await removeDraftPage(storage, page);
}

export function useDraftPageActions() {
  return {
    rotate: useStorageMutation(rotatePage, MUTATION_OPTIONS),
    move: useStorageMutation(moveDraftPage, MUTATION_OPTIONS),
    remove: useStorageMutation(confirmAndRemovePage, MUTATION_OPTIONS),
  };
}
