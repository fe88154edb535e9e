import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState, LoadingState, ScrollContent } from '@/components/ui';
import type { ScanFilter, ScanSummary } from '@/db/library';
import { useScanList } from '@/hooks/useScanList';
import type { ScanSelection } from '@/hooks/useScanSelection';
import { useLibraryViewStore } from '@/store/libraryViewStore';
import { contentColumn, GUTTER } from '@/theme';
import { ScanActions } from './ScanActions';
import { ScanRow } from './ScanRow';
import { ScanTile } from './ScanTile';

interface ScanListProps {
  filter: ScanFilter;
  selection: ScanSelection;
  renderEmptyState: (filter: ScanFilter) => ReactNode;
}

const ITEM_PADDING = 5;
// How far beyond the screen rows are rendered; each new search renders all of them again.
const DRAW_DISTANCE = 150;
const MIN_TILE_WIDTH = 155;

function useGridColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const listWidth = Math.min(width, contentColumn.maxWidth);
  return Math.max(2, Math.floor(listWidth / (MIN_TILE_WIDTH * fontScale)));
}

export function ScanList({ filter, selection, renderEmptyState }: ScanListProps) {
  const isGrid = useLibraryViewStore((state) => state.layout === 'grid');
  const gridColumnCount = useGridColumnCount();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const { data, error, refetch, fetchNextPage, hasNextPage } = useScanList(filter);
  const [actionsScan, setActionsScan] = useState<ScanSummary | null>(null);
  const listRef = useRef<FlashListRef<ScanSummary>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter.terms, filter.mode, filter.order]);

  const ScanItem = isGrid ? ScanTile : ScanRow;
  const terms = data?.filter.terms;
  // A new function would render every row again while the next query is still running.
  const renderItem = useCallback(
    ({ item }: { item: ScanSummary }) => (
      <View style={styles.item}>
        <ScanItem scan={item} terms={terms} selection={selection} onShowActions={setActionsScan} />
      </View>
    ),
    [ScanItem, terms, selection],
  );

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return <LoadingState />;
  if (data.scans.length === 0)
    return <ScrollContent>{renderEmptyState(data.filter)}</ScrollContent>;

  const columnCount = isGrid ? gridColumnCount : 1;
  return (
    <View style={styles.container}>
      <FlashList
        key={columnCount}
        ref={listRef}
        data={data.scans}
        numColumns={columnCount}
        keyExtractor={(scan) => scan.id}
        renderItem={renderItem}
        drawDistance={DRAW_DISTANCE}
        onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {actionsScan && (
        <ScanActions
          scan={actionsScan}
          onSelect={selection.toggleScan}
          onClose={() => setActionsScan(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, flex: 1 },
  content: { paddingHorizontal: GUTTER - ITEM_PADDING },
  item: { flexGrow: 1, padding: ITEM_PADDING },
});
