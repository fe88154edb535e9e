import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '@/core/math';
import type { Page } from '@/core/model';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { getPageLabel } from '@/i18n/getPageLabel';
import { usePalette } from '@/theme';
import { createViewerLayout } from './viewport';
import { ZoomablePage } from './ZoomablePage';

interface PageViewerProps extends Omit<
  ComponentProps<typeof ZoomablePage>,
  'label' | 'layout' | 'onSwipe'
> {
  pages: readonly Pick<Page, 'processedPath' | 'width' | 'height' | 'side'>[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

/** One of `pages`, large on black. A pinch zooms and a swipe turns the page. */
export function PageViewer({ pages, pageIndex, onPageChange, ...pageProps }: PageViewerProps) {
  const backgroundColor = usePalette().viewer;
  const { size: viewport, onLayout } = useLayoutSize();
  const page = pages[pageIndex];

  return (
    <View testID="page-viewer" onLayout={onLayout} style={[styles.viewer, { backgroundColor }]}>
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
