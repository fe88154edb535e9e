import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui';
import { countPendingScans } from '@/db/search';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { messages } from '@/i18n';
import { contentColumn, GUTTER } from '@/theme';

interface PendingScansNoticeProps {
  isSearching: boolean;
}

/** Says that search results are incomplete while recognition is running. */
export function PendingScansNotice({ isSearching }: PendingScansNoticeProps) {
  const { data: count } = useStorageQuery(['pendingScanCount'], ({ database }) =>
    countPendingScans(database),
  );
  if (!isSearching || !count) return null;
  return (
    <View style={styles.container}>
      <Notice message={messages.library.pendingScans(count)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: GUTTER, paddingVertical: 5 },
});
