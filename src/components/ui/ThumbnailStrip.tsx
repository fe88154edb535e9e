import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Page } from '@/core/model';
import { usePalette } from '@/theme';
import { PageThumbnail, THUMBNAIL_SIZE } from './PageThumbnail';

interface ThumbnailStripProps {
  pages: Pick<Page, 'id' | 'thumbnailPath' | 'side'>[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  renderBadge?: (index: number) => ReactNode;
}

const ITEM_WIDTH = THUMBNAIL_SIZE.width + 8;

export function ThumbnailStrip({
  pages,
  selectedIndex,
  onSelect,
  renderBadge,
}: ThumbnailStripProps) {
  const backgroundColor = usePalette().card;
  const listRef = useRef<FlatList>(null);

  useEffect(() => {
    // Keeps two earlier pages in view.
    listRef.current?.scrollToOffset({ offset: Math.max(0, selectedIndex - 2) * ITEM_WIDTH });
  }, [selectedIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={pages}
      showsHorizontalScrollIndicator={false}
      getItemLayout={(_, index) => ({ length: ITEM_WIDTH, offset: ITEM_WIDTH * index, index })}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          <PageThumbnail
            path={item.thumbnailPath}
            index={index}
            side={item.side}
            selected={index === selectedIndex}
            onPress={() => onSelect(index)}
          >
            {renderBadge?.(index)}
          </PageThumbnail>
        </View>
      )}
      style={[styles.list, { backgroundColor }]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12, paddingVertical: 8 },
  item: { width: ITEM_WIDTH, alignItems: 'center' },
});
