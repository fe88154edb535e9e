import { StyleSheet, View } from 'react-native';
import { LoadingState, StoredImage } from '@/components/ui';
import { getPageSide, type Draft, type DraftPage } from '@/core/capture';
import { getPageLabel } from '@/i18n/getPageLabel';

interface PagePreviewProps {
  draft: Draft;
  page: DraftPage;
  isBusy: boolean;
  onSelect: (index: number) => void;
}

export function PagePreview({ draft, page, isBusy }: PagePreviewProps) {
  return (
    <View style={styles.preview}>
      <StoredImage
        path={page.processedPath}
        contentFit="contain"
        accessibilityLabel={getPageLabel(page.index, getPageSide(draft.mode, page.index))}
        style={styles.preview}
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
