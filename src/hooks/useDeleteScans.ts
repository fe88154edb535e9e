import { messages } from '@/i18n';
import { removeTemporaryFiles } from '@/platform/temporaryFiles';
import { deleteScans } from '@/services/scans';
import { requestConfirmation } from '@/store/confirmationStore';
import { showToast } from '@/store/toastStore';
import { useStorageMutation } from './useStorageMutation';

/** Returns a function that asks for confirmation and resolves with whether the scans were deleted. */
export function useDeleteScans(): (scanIds: string[]) => Promise<boolean> {
  const { title, message, done } = messages.library.deletion;
  const { mutateAsync } = useStorageMutation(deleteScans, {
    async onSuccess(_, scanIds) {
      showToast(done(scanIds.length));
      // Exports of the scans may be in the cache. The sweep at launch retries a failed removal.
      await removeTemporaryFiles().catch(() => undefined);
    },
  });

  return async (scanIds) => {
    const isConfirmed = await requestConfirmation({
      title: title(scanIds.length),
      message,
      confirmLabel: messages.common.delete,
      destructive: true,
    });
    if (!isConfirmed) return false;
    return mutateAsync(scanIds).then(
      () => true,
      () => false,
    );
  };
}
