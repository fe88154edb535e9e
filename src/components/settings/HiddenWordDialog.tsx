import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { FormDialog, FormTextField, SwitchRow } from '@/components/ui';
import type { HiddenWord } from '@/core/model';
import { messages } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { addHiddenWord, hiddenWordSchema, updateHiddenWord } from '@/services/hiddenWords';
import { getStorage } from '@/store/servicesStore';

interface HiddenWordDialogProps {
  /** The word to edit. Without it, a word is added. */
  word?: HiddenWord;
  onClose: () => void;
}

export function HiddenWordDialog({ word, onClose }: HiddenWordDialogProps) {
  const text = messages.settings.hiddenWords;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(hiddenWordSchema),
    defaultValues: word ?? { text: '', caseSensitive: false },
  });
  const submitForm = handleSubmit((values) => {
    const saving = word
      ? updateHiddenWord(getStorage(), { ...values, id: word.id })
      : addHiddenWord(getStorage(), values);
    return saving.then(onClose, (error) => setError('text', { message: getErrorMessage(error) }));
  });
  return (
    <FormDialog
      title={word ? text.edit : text.add}
      control={control}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label={text.field}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Controller
        control={control}
        name="caseSensitive"
        render={({ field }) => (
          <SwitchRow title={text.caseSensitive} value={field.value} onChange={field.onChange} />
        )}
      />
    </FormDialog>
  );
}
