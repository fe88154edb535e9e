import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ListRow, QueryView, Sheet } from '@/components/ui';
import type { Folder } from '@/core/model';
import { useFolders } from '@/hooks/useFolders';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { messages } from '@/i18n';
import { moveScans } from '@/services/scans';
import { showToast } from '@/store/toastStore';
import { NewFolderDialog } from './NewFolderDialog';

interface MoveToFolderSheetProps {
  scanIds: string[];
  /** Null for an unfiled scan; omitted when the scans may be in different folders. */
  currentFolderId?: string | null;
  onMoved?: () => void;
  onClose: () => void;
}

export function MoveToFolderSheet({
  scanIds,
  currentFolderId,
  onMoved,
  onClose,
}: MoveToFolderSheetProps) {
  const { title, noFolder, moved, unfiled } = messages.library.move;
  const foldersQuery = useFolders();
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const { mutate: moveToFolder } = useStorageMutation(
    (storage, folder: Folder | null) => moveScans(storage, scanIds, folder?.id ?? null),
    {
      onSuccess(_, folder) {
        showToast(folder ? moved(folder.name) : unfiled);
        onMoved?.();
        onClose();
      },
    },
  );

  return (
    <>
      <Sheet
        title={title}
        subtitle={messages.common.scanCount(scanIds.length)}
        onClose={onClose}
        footer={
          <Button
            variant="tonal"
            icon="add"
            label={messages.library.folders.create}
            onPress={() => setIsCreatingFolder(true)}
          />
        }
      >
        <QueryView query={foldersQuery}>
          {(folders) => (
            <View role="radiogroup" aria-label={title} style={styles.options}>
              <ListRow
                icon="file-tray-outline"
                title={noFolder}
                selected={currentFolderId === null}
                onPress={() => moveToFolder(null)}
              />
              {folders.map((folder) => (
                <ListRow
                  key={folder.id}
                  icon="folder"
                  title={folder.name}
                  selected={folder.id === currentFolderId}
                  onPress={() => moveToFolder(folder)}
                />
              ))}
            </View>
          )}
        </QueryView>
      </Sheet>
      {isCreatingFolder && (
        <NewFolderDialog onCreated={moveToFolder} onClose={() => setIsCreatingFolder(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
});
