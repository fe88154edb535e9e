import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, PageThumbnail, StoredImage, THUMBNAIL_SIZE } from '@/components/ui';
import { getPageSide, movePage, type Draft, type DraftPage } from '@/core/capture';
import { messages } from '@/i18n';
import { radii, usePalette } from '@/theme';
import { SLOT_WIDTH, useStripDrag } from './useStripDrag';

interface SortablePageStripProps {
  draft: Draft;
  selectedIndex: number;
  onSelect: (index: number) => void;
  onMove: (page: DraftPage, toIndex: number) => Promise<void>;
}

interface SlotProps extends PropsWithChildren {
  index: number;
  isDragged: boolean;
  /** A browser cancels a drag as soon as the same touch could scroll. */
  blocksScrolling: boolean;
}

const STRIP_HEIGHT = THUMBNAIL_SIZE.height + 16;
const OVERSCAN_COUNT = 6;
const SLIDE_TIMING = { duration: 160 };
const DRAGGED_SCALE = 1.12;

/** Page thumbnails that can be reordered by dragging. Only those near the viewport are mounted. */
export function SortablePageStrip({
  draft: { pages, mode },
  selectedIndex,
  onSelect,
  onMove,
}: SortablePageStripProps) {
  const palette = usePalette();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const { gesture, drag, scrollRef, scrollOffset, pointerX } = useStripDrag({
    pages,
    viewportWidth,
    onDrop: onMove,
  });

  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / SLOT_WIDTH),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setFirstVisibleIndex, index);
    },
  );
  useEffect(() => {
    const centeredOffset = (selectedIndex + 0.5) * SLOT_WIDTH - viewportWidth / 2;
    scrollRef.current?.scrollTo({ x: Math.max(0, centeredOffset) });
  }, [scrollRef, selectedIndex, viewportWidth]);

  const draggedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pointerX.get() - SLOT_WIDTH / 2 }, { scale: DRAGGED_SCALE }],
  }));

  const contentWidth = pages.length * SLOT_WIDTH;
  const displayedPages = drag ? movePage(pages, drag.page.id, drag.toIndex) : pages;
  const lastVisibleIndex = firstVisibleIndex + viewportWidth / SLOT_WIDTH;
  // The dragged thumbnail stays mounted, because it is the target of the touch.
  const mountedPages = pages.filter(
    ({ id, index }) =>
      id === drag?.page.id ||
      (index >= firstVisibleIndex - OVERSCAN_COUNT && index <= lastVisibleIndex + OVERSCAN_COUNT),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="radiogroup"
        aria-label={messages.review.pages}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        style={[styles.strip, { width: contentWidth }]}
      >
        <Animated.ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ width: contentWidth }}
        >
          {mountedPages.map((page) => (
            <Slot
              key={page.id}
              index={displayedPages.indexOf(page)}
              isDragged={page.id === drag?.page.id}
              blocksScrolling={page.index === selectedIndex || contentWidth <= viewportWidth}
            >
              <PageThumbnail
                path={page.thumbnailPath}
                index={page.index}
                side={getPageSide(mode, page.index)}
                selected={page.index === selectedIndex}
                onPress={() => onSelect(page.index)}
              >
                {page.qualityIssues.length > 0 && <Icon name="warning" size={16} color="warning" />}
              </PageThumbnail>
            </Slot>
          ))}
        </Animated.ScrollView>
        {drag && (
          <Animated.View testID="dragged-page" style={[styles.slot, styles.floating, draggedStyle]}>
            <StoredImage
              path={drag.page.thumbnailPath}
              contentFit="contain"
              style={[
                styles.floatingImage,
                { borderColor: palette.brandText, backgroundColor: palette.control },
              ]}
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

function Slot({ index, isDragged, blocksScrolling, children }: SlotProps) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(index * SLOT_WIDTH, SLIDE_TIMING) }],
  }));
  return (
    <Animated.View
      style={[
        styles.slot,
        isDragged && styles.vacated,
        blocksScrolling && styles.noScrolling,
        positionStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  strip: { flexShrink: 1, height: STRIP_HEIGHT, zIndex: 1 },
  slot: {
    position: 'absolute',
    left: 0,
    width: SLOT_WIDTH,
    height: STRIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  noScrolling: { touchAction: 'none' },
  vacated: { opacity: 0.25 },
  floating: { pointerEvents: 'none' },
  floatingImage: { ...THUMBNAIL_SIZE, borderRadius: radii.thumbnail, borderWidth: 2 },
});
