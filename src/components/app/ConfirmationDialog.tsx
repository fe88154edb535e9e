import { Dialog } from '@/components/ui';
import { messages } from '@/i18n';
import { resolveConfirmation, useConfirmationStore } from '@/store/confirmationStore';

export function ConfirmationDialog() {
  const { request } = useConfirmationStore();
  if (!request) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = messages.common.cancel,
    destructive,
  } = request;
  return (
    <Dialog
      title={title}
      message={message}
      onClose={() => resolveConfirmation(false)}
      buttons={[
        { label: cancelLabel, variant: 'neutral', onPress: () => resolveConfirmation(false) },
        {
          label: confirmLabel,
          variant: destructive ? 'danger' : 'primary',
          onPress: () => resolveConfirmation(true),
        },
      ]}
    />
  );
}
