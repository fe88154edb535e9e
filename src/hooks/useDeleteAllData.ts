import { messages } from '@/i18n';
import { deleteAllData } from '@/services/deleteAllData';
import { requestConfirmation } from '@/store/confirmationStore';
import { resetPreferences } from '@/store/createPreferenceStore';
import { setLockEnabled, useLockSettingsStore } from '@/store/lockStore';
import { removeTemporaryFiles } from '@/platform/temporaryFiles';
import { showToast } from '@/store/toastStore';
import { useStorageMutation } from './useStorageMutation';

export function useDeleteAllData() {
  const { confirmation, deleted } = messages.settings.deleteAll;
  return useStorageMutation(async (storage) => {
    if (!(await requestConfirmation({ ...confirmation, destructive: true }))) return;
    if (useLockSettingsStore.getState().lockEnabled) await setLockEnabled(storage, false);
    await deleteAllData(storage);
    await Promise.all([removeTemporaryFiles(), resetPreferences()]);
    showToast(deleted);
  });
}
