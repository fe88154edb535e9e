import { router } from 'expo-router';
import { useState } from 'react';
import { Button, EmptyState, ListRow, QueryView, ScrollContent } from '@/components/ui';
import { useFolders } from '@/hooks/useFolders';
import { messages } from '@/i18n';
import { FolderActions } from './FolderActions';
import { NewFolderDialog } from './NewFolderDialog';

export function FolderList() {
  const foldersQuery = useFolders();
  const [isCreating, setIsCreating] = useState(false);
  const createAction = {
    label: messages.library.folders.create,
    onPress: () => setIsCreating(true),
  };
  return (
    <ScrollContent>
      <QueryView query={foldersQuery}>
        {(folders) =>
          folders.length === 0 ? (
            <EmptyState
              icon="folder-open-outline"
              {...messages.library.folders.empty}
              action={createAction}
            />
          ) : (
            <>
              <Button variant="tonal" icon="add" {...createAction} />
              {folders.map((folder) => (
                <ListRow
                  key={folder.id}
                  icon="folder"
                  title={folder.name}
                  description={messages.common.scanCount(folder.scanCount)}
                  onPress={() => router.navigate(`/folder/${folder.id}`)}
                  trailing={<FolderActions folder={folder} variant="subtle" />}
                />
              ))}
            </>
          )
        }
      </QueryView>
      {isCreating && <NewFolderDialog onClose={() => setIsCreating(false)} />}
    </ScrollContent>
  );
}
