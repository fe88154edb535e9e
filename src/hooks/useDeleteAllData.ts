import { messages } from '@/i18n';
import { deviceLock } from '@/platform/deviceLock';
import { removeTemporaryFiles } from '@/platform/temporaryFiles';
import { deleteAllData } from '@/services/deleteAllData';
import { requestConfirmation } from '@/store/confirmationStore';
import { resetPreferences } from '@/store/createPreferenceStore';
import { requireVerification, useLockSettingsStore } from '@/store/lockStore';
import { showToast } from '@/store/toastStore';
import { useStorageMutation } from './useStorageMutation';

export function useDeleteAllData() {
  const { confirmation, deleted } = messages.settings.deleteAll;
  return useStorageMutation(async (storage) => {
    if (!(await requestConfirmation({ ...confirmation, destructive: true }))) return;
    if (useLockSettingsStore.getState().lockEnabled) {
      await requireVerification(deviceLock.authenticate());
    }
    await deleteAllData(storage);
    await Promise.all([removeTemporaryFiles(), resetPreferences()]);
    showToast(deleted);
  });
}
