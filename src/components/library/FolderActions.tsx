import { useState } from 'react';
import { IconButton, ListRow, PromptDialog, Sheet } from '@/components/ui';
import type { Folder } from '@/core/model';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { messages } from '@/i18n';
import { deleteFolder, folderNameSchema, renameFolder } from '@/services/folders';
import { requestConfirmation } from '@/store/confirmationStore';
import { getStorage } from '@/store/servicesStore';

interface FolderActionsProps {
  folder: Folder;
  variant: 'subtle' | 'band';
  onDeleted?: () => void;
}

/** A folder's "more" button, with its sheet and its rename dialog. */
export function FolderActions({ folder, variant, onDeleted }: FolderActionsProps) {
  const { rename, nameLabel, deleteTitle, deleteMessage } = messages.library.folders;
  const [step, setStep] = useState<'closed' | 'menu' | 'rename'>('closed');
  const deleteMutation = useStorageMutation(deleteFolder, { onSuccess: onDeleted });

  async function handleDelete() {
    setStep('closed');
    const isConfirmed = await requestConfirmation({
      title: deleteTitle(folder.name),
      message: deleteMessage,
      confirmLabel: messages.common.delete,
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(folder.id);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        variant={variant}
        label={messages.library.moreActions(folder.name)}
        onPress={() => setStep('menu')}
      />
      {step === 'menu' && (
        <Sheet title={folder.name} onClose={() => setStep('closed')}>
          <ListRow
            icon="pencil"
            title={messages.library.rename}
            onPress={() => setStep('rename')}
          />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={messages.common.delete}
            onPress={handleDelete}
          />
        </Sheet>
      )}
      {step === 'rename' && (
        <PromptDialog
          title={rename}
          label={nameLabel}
          schema={folderNameSchema}
          initialValue={folder.name}
          onSubmit={(name) => renameFolder(getStorage(), folder.id, name)}
          onClose={() => setStep('closed')}
        />
      )}
    </>
  );
}
