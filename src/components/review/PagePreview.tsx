import { StyleSheet, View } from 'react-native';
import { PageViewer } from '@/components/viewer/PageViewer';
import { LoadingState } from '@/components/ui';
import { getPageSide, type Draft, type DraftPage } from '@/core/capture';
import { useFileUri } from '@/hooks/useFileUri';

interface PagePreviewProps {
  draft: Draft;
  page: DraftPage;
  isBusy: boolean;
  onSelect: (index: number) => void;
}

export function PagePreview({ draft: { pages, mode }, page, isBusy, onSelect }: PagePreviewProps) {
  // Resolved here, the URI is ready by the time the viewer has measured itself.
  useFileUri(page.processedPath);
  return (
    <View style={styles.preview}>
      <PageViewer
        pages={pages.map((draftPage, index) => ({ ...draftPage, side: getPageSide(mode, index) }))}
        pageIndex={page.index}
        imagePath={page.processedPath}
        onPageChange={onSelect}
      />
      {isBusy && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
