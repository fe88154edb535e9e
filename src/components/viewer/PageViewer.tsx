import { useState, type ComponentProps } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Size } from '@/core/geometry';
import { clamp } from '@/core/math';
import type { Page } from '@/core/model';
import { getPageLabel } from '@/i18n/getPageLabel';
import { usePalette } from '@/theme';
import { createViewerLayout } from './viewport';
import { ZoomablePage } from './ZoomablePage';

interface PageViewerProps extends Omit<
  ComponentProps<typeof ZoomablePage>,
  'label' | 'layout' | 'onSwipe'
> {
  pages: readonly Page[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

/** One of `pages`, large on black. A pinch zooms and a swipe turns the page. */
export function PageViewer({ pages, pageIndex, onPageChange, ...pageProps }: PageViewerProps) {
  const backgroundColor = usePalette().viewer;
  const [viewport, setViewport] = useState<Size | null>(null);
  const page = pages[pageIndex];

  function measureViewport({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen lower in the stack reports an empty size on the web.
    if (width > 0 && height > 0) setViewport({ width, height });
  }

  return (
    <View
      testID="page-viewer"
      onLayout={measureViewport}
      style={[styles.viewer, { backgroundColor }]}
    >
      {viewport && (
        <ZoomablePage
          key={page.processedPath}
          label={getPageLabel(pageIndex, page.side)}
          layout={createViewerLayout(page, viewport)}
          onSwipe={(offset) => onPageChange(clamp(pageIndex + offset, 0, pages.length - 1))}
          {...pageProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
