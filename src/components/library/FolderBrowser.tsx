import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton } from '@/components/ui';
import type { FolderSummary } from '@/db/folders';
import { navigateBack } from '@/hooks/navigateBack';
import { useScanSelection } from '@/hooks/useScanSelection';
import { messages } from '@/i18n';
import { useLibraryViewStore } from '@/store/libraryViewStore';
import { FolderActions } from './FolderActions';
import { LibraryBand } from './LibraryBand';
import { ScanList } from './ScanList';
import { SelectionActions } from './SelectionActions';

interface FolderBrowserProps {
  folder: FolderSummary;
}

export function FolderBrowser({ folder }: FolderBrowserProps) {
  const order = useLibraryViewStore((state) => state.order);
  const selection = useScanSelection();
  const filter = { folderId: folder.id, order };
  const { noScans, openLibrary } = messages.library.folders;
  return (
    <>
      <LibraryBand
        title={folder.name}
        subtitle={messages.common.scanCount(folder.scanCount)}
        selection={selection}
        leading={
          <IconButton
            icon="chevron-back"
            variant="band"
            label={messages.common.goBack}
            onPress={navigateBack}
          />
        }
        actions={<FolderActions folder={folder} variant="band" onDeleted={navigateBack} />}
      />
      <View style={styles.list}>
        <ScanList
          filter={filter}
          selection={selection}
          renderEmptyState={() => (
            <EmptyState
              icon="folder-open-outline"
              {...noScans}
              action={{ label: openLibrary, onPress: () => router.dismissTo('/library') }}
            />
          )}
        />
      </View>
      {selection.isActive && <SelectionActions selection={selection} filter={filter} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingTop: 10 },
});
