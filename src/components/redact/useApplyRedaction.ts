import { navigateBack } from '@/hooks/navigateBack';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStorageTask } from '@/hooks/useStorageTask';
import { messages } from '@/i18n';
import { applyRedaction } from '@/services/redaction';
import { showToast } from '@/store/toastStore';
import type { Editor } from './useRedactionEditor';

/** Applies the editor's changes and closes the screen. Leaving in any other way asks first. */
export function useApplyRedaction(scanId: string, { edits, scanDetections, canUndo }: Editor) {
  const { allowLeaving } = useDiscardGuard(canUndo, { message: messages.redact.discardMessage });
  const { mutate, isPending, progress, cancel } = useStorageTask(applyRedaction, {
    onSuccess(version) {
      showToast(version ? messages.redact.applied : messages.redact.appliedNothing);
      allowLeaving();
      navigateBack();
    },
  });

  function start() {
    mutate({ scanId, edits, reviewedIds: new Set(scanDetections.map(({ id }) => id)) });
  }

  return { start, cancel, isPending, progress };
}
