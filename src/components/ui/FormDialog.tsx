import type { PropsWithChildren } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { messages } from '@/i18n';
import { Dialog } from './Dialog';

interface FormDialogProps<Values extends FieldValues> extends PropsWithChildren {
  title: string;
  control: Control<Values>;
  submitLabel?: string;
  onSubmit: () => void;
  onClose: () => void;
}

/** A dialog with Cancel and Save. The backdrop asks before it discards typed text. */
export function FormDialog<Values extends FieldValues>({
  title,
  control,
  submitLabel = messages.common.save,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<Values>) {
  const { isDirty, isSubmitting } = useFormState({ control });

  async function handleDismiss() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={handleDismiss}
      buttons={[
        { label: messages.common.cancel, variant: 'neutral', onPress: onClose },
        { label: submitLabel, loading: isSubmitting, onPress: onSubmit },
      ]}
    >
      {children}
    </Dialog>
  );
}
