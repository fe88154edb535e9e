import { useWindowDimensions, View } from 'react-native';
import { Notice, ThumbnailStrip } from '@/components/ui';
import { PageViewer } from '@/components/viewer/PageViewer';
import { PAGE_MARGIN } from '@/components/viewer/viewport';
import type { RedactionStyle } from '@/core/model';
import { messages } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { getCurrentRedactedPath, type RedactionPage } from '@/services/redaction';
import { useRedactedPath } from './useRedactedPath';

interface ScanPagesProps {
  pages: RedactionPage[];
  pageIndex: number;
  /** Null shows the original. */
  redactionStyle: RedactionStyle | null;
  onPageChange: (pageIndex: number) => void;
}

/** Keeps the zoom button off a wide page, such as a card. */
const VERTICAL_MARGIN = 48;
/** Leaves the start of the details in view, which shows that the screen scrolls. */
const MAX_WINDOW_FRACTION = 0.52;

export function ScanPages({ pages, pageIndex, redactionStyle, onPageChange }: ScanPagesProps) {
  const windowSize = useWindowDimensions();
  const page = pages[pageIndex];
  const redacted = useRedactedPath(page, redactionStyle);
  const tallestRatio = Math.max(...pages.map(({ width, height }) => height / width));
  const fittingHeight = (windowSize.width - 2 * PAGE_MARGIN) * tallestRatio + 2 * VERTICAL_MARGIN;
  const height = Math.min(fittingHeight, windowSize.height * MAX_WINDOW_FRACTION);
  const thumbnails = pages.map((item) => ({
    ...item,
    thumbnailPath:
      (redactionStyle && getCurrentRedactedPath(item, redactionStyle)) ?? item.thumbnailPath,
  }));

  return (
    <>
      <View style={{ height }}>
        <PageViewer
          pages={pages}
          pageIndex={pageIndex}
          imagePath={redactionStyle ? redacted.path : page.processedPath}
          onPageChange={onPageChange}
        />
      </View>
      {redacted.error && (
        <Notice
          tone="danger"
          message={getErrorMessage(redacted.error)}
          action={{ label: messages.common.retry, onPress: redacted.retry }}
        />
      )}
      {pages.length > 1 && (
        <ThumbnailStrip pages={thumbnails} selectedIndex={pageIndex} onSelect={onPageChange} />
      )}
    </>
  );
}
