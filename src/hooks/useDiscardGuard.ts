import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { messages } from '@/i18n';
import { enableUnloadWarning } from '@/platform/unloadWarning';
import { requestConfirmation } from '@/store/confirmationStore';

interface DiscardPrompt {
  title?: string;
  message?: string;
}

export function confirmDiscard(prompt?: DiscardPrompt): Promise<boolean> {
  return requestConfirmation({
    title: prompt?.title ?? messages.common.discardChanges.title,
    message: prompt?.message,
    confirmLabel: messages.common.discard,
    cancelLabel: messages.common.discardChanges.keepEditing,
    destructive: true,
  });
}

/**
 * Asks before any navigation removes a screen that has unsaved changes. Call the returned
 * `allowLeaving` before navigating away after a save.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  options?: DiscardPrompt & { onDiscard?: () => void },
) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  useEffect(() => (hasUnsavedChanges ? enableUnloadWarning() : undefined), [hasUnsavedChanges]);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isLeavingAllowedRef.current) {
      if (!(await confirmDiscard(options))) return;
      options?.onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
