import { messages } from '@/i18n';
import { deleteScans } from '@/services/scans';
import { requestConfirmation } from '@/store/confirmationStore';
import { showToast } from '@/store/toastStore';
import { useStorageMutation } from './useStorageMutation';

/** Returns a function that asks for confirmation and resolves with whether the scans were deleted. */
export function useDeleteScans(): (scanIds: string[]) => Promise<boolean> {
  const { title, message, done } = messages.library.deletion;
  const { mutateAsync } = useStorageMutation(deleteScans, {
    onSuccess: (_, scanIds) => showToast(done(scanIds.length)),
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
