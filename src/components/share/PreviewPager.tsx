import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText, IconButton } from '@/components/ui';
import type { PreviewFrame } from '@/hooks/useExportPreview';
import { messages } from '@/i18n';
import { formatFileSize } from '@/i18n/format';
import { usePalette } from '@/theme';

interface PreviewPagerProps {
  frame: PreviewFrame;
  isUpdating: boolean;
  onSelectSheet: (index: number) => void;
}

const { preview } = messages.share;

export function PreviewPager({ frame, isUpdating, onSelectSheet }: PreviewPagerProps) {
  const color = usePalette().onViewer;
  const { sheet, sheetCount, byteCount, isEstimate } = frame;
  const hasManySheets = sheetCount > 1;
  const position = messages.common.progress({ completed: sheet.index + 1, total: sheetCount });
  const size = isEstimate ? preview.estimatedSize(byteCount) : formatFileSize(byteCount);
  return (
    <View style={styles.row}>
      {hasManySheets && (
        <IconButton
          variant="viewer"
          icon="chevron-back"
          label={messages.scan.viewer.previousPage}
          disabled={sheet.index === 0}
          onPress={() => onSelectSheet(sheet.index - 1)}
        />
      )}
      {isUpdating && <ActivityIndicator size={12} color={color} aria-label={preview.updating} />}
      <AppText variant="bodySmall" color="onViewer" centered style={styles.caption}>
        {hasManySheets ? `${position} · ${size}` : size}
      </AppText>
      {hasManySheets && (
        <IconButton
          variant="viewer"
          icon="chevron-forward"
          label={messages.scan.viewer.nextPage}
          disabled={sheet.index === sheetCount - 1}
          onPress={() => onSelectSheet(sheet.index + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  caption: { flexShrink: 1 },
});
