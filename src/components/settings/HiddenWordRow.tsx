import { useState } from 'react';
import { IconButton, ListRow } from '@/components/ui';
import type { HiddenWord } from '@/core/model';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { messages } from '@/i18n';
import { removeHiddenWord } from '@/services/hiddenWords';
import { requestConfirmation } from '@/store/confirmationStore';
import { HiddenWordDialog } from './HiddenWordDialog';

interface HiddenWordRowProps {
  word: HiddenWord;
}

export function HiddenWordRow({ word }: HiddenWordRowProps) {
  const text = messages.settings.hiddenWords;
  const [isEditing, setIsEditing] = useState(false);
  const removal = useStorageMutation(async (storage) => {
    const isConfirmed = await requestConfirmation({
      title: text.deleteTitle(word.text),
      message: text.deleteMessage,
      confirmLabel: messages.common.delete,
      destructive: true,
    });
    if (isConfirmed) await removeHiddenWord(storage, word.id);
  });
  return (
    <>
      <ListRow
        icon="eye-off-outline"
        title={word.text}
        description={word.caseSensitive ? text.caseSensitiveHelp : undefined}
        onPress={() => setIsEditing(true)}
        trailing={
          <IconButton
            icon="trash-outline"
            variant="danger"
            label={text.deleteWord(word.text)}
            onPress={removal.mutate}
          />
        }
      />
      {isEditing && <HiddenWordDialog word={word} onClose={() => setIsEditing(false)} />}
    </>
  );
}
