import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { EmptyState, Screen } from '@/components/ui';
import { useIsLockAvailable } from '@/hooks/useIsLockAvailable';
import { messages } from '@/i18n';
import { addBackButtonListener } from '@/platform/backButton';
import { unlockApp } from '@/store/lockStore';

export function LockScreen() {
  const isLockAvailable = useIsLockAvailable();
  const { mutate: requestUnlock, isIdle, isPending } = useMutation({ mutationFn: unlockApp });

  // Otherwise the back button would navigate the hidden screens.
  useEffect(() => addBackButtonListener(() => BackHandler.exitApp()), []);
  useEffect(() => {
    Keyboard.dismiss();
    requestUnlock();
  }, [requestUnlock]);

  return (
    <Screen>
      {isIdle || isPending ? (
        <EmptyState
          icon="finger-print"
          title={messages.lock.prompt}
          message={messages.lock.instructions}
        />
      ) : (
        <EmptyState
          icon="lock-closed"
          title={messages.lock.locked}
          message={
            isLockAvailable === false ? messages.lock.passcodeRemoved : messages.lock.instructions
          }
          action={{ label: messages.common.retry, onPress: requestUnlock }}
        />
      )}
    </Screen>
  );
}
