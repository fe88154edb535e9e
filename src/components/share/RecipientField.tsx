import { useFormContext } from 'react-hook-form';
import { FormTextField } from '@/components/ui';
import { messages } from '@/i18n';
import type { ShareFormValues } from '@/services/export/shareRequest';

interface RecipientFieldProps {
  isOptional?: boolean;
}

export function RecipientField({ isOptional }: RecipientFieldProps) {
  const { control } = useFormContext<ShareFormValues>();
  const { label, placeholder, optionalHelp } = messages.share.recipient;
  return (
    <FormTextField
      control={control}
      name="recipient"
      label={label}
      placeholder={placeholder}
      helpText={isOptional ? optionalHelp : undefined}
      autoCapitalize="words"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
