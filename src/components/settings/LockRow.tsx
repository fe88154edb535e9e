import { SwitchRow } from '@/components/ui';
import { useIsLockAvailable } from '@/hooks/useIsLockAvailable';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { messages } from '@/i18n';
import { setLockEnabled, useLockSettingsStore } from '@/store/lockStore';

export function LockRow() {
  const { lockEnabled, lockGraceSeconds } = useLockSettingsStore();
  const isAvailable = useIsLockAvailable();
  const change = useStorageMutation(setLockEnabled);
  return (
    <SwitchRow
      icon="finger-print"
      title={messages.lock.setting}
      description={
        isAvailable === false
          ? messages.lock.unavailable
          : messages.lock.settingHelp(lockGraceSeconds)
      }
      value={lockEnabled}
      disabled={!isAvailable || change.isPending}
      onChange={change.mutate}
    />
  );
}
