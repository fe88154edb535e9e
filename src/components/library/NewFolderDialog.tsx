import { PromptDialog } from '@/components/ui';
import type { Folder } from '@/core/model';
import { messages } from '@/i18n';
import { createFolder, folderNameSchema } from '@/services/folders';
import { getStorage } from '@/store/servicesStore';

interface NewFolderDialogProps {
  onCreated?: (folder: Folder) => void;
  onClose: () => void;
}

export function NewFolderDialog({ onCreated, onClose }: NewFolderDialogProps) {
  const { create, nameLabel, createAction } = messages.library.folders;
  return (
    <PromptDialog
      title={create}
      label={nameLabel}
      schema={folderNameSchema}
      submitLabel={createAction}
      onSubmit={(name) => createFolder(getStorage(), name).then(onCreated)}
      onClose={onClose}
    />
  );
}
