import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { FormDialog } from './FormDialog';
import { FormTextField } from './FormTextField';

interface PromptDialogProps {
  title: string;
  label: string;
  schema: z.ZodType<string, string>;
  initialValue?: string;
  submitLabel?: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onSubmit: (value: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one line of text. */
export function PromptDialog({
  title,
  label,
  schema,
  initialValue = '',
  submitLabel,
  onSubmit,
  onClose,
}: PromptDialogProps) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialValue },
  });
  const submitForm = handleSubmit(({ value }) =>
    onSubmit(value).then(onClose, (error) =>
      setError('value', { message: getErrorMessage(error) }),
    ),
  );
  return (
    <FormDialog
      title={title}
      control={control}
      submitLabel={submitLabel}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="value"
        label={label}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormDialog>
  );
}
