import { router, useLocalSearchParams } from 'expo-router';
import { FolderBrowser } from '@/components/library/FolderBrowser';
import { EmptyState, QueryView, Screen } from '@/components/ui';
import { useFolders } from '@/hooks/useFolders';
import { messages } from '@/i18n';

export default function FolderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const foldersQuery = useFolders();
  const { missing, openLibrary } = messages.library.folders;
  return (
    <Screen>
      <QueryView query={foldersQuery}>
        {(folders) => {
          const folder = folders.find((candidate) => candidate.id === id);
          if (folder) return <FolderBrowser folder={folder} />;
          const action = { label: openLibrary, onPress: () => router.dismissTo('/library') };
          return <EmptyState icon="folder-outline" {...missing} action={action} />;
        }}
      </QueryView>
    </Screen>
  );
}
