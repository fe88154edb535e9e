import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText, StoredImage, Touchable } from '@/components/ui';
import type { CaptureFlow } from '@/hooks/useCaptureFlow';
import { messages } from '@/i18n';
import { formatNumber } from '@/i18n/format';
import { usePhotoQueue } from '@/store/photoQueueStore';
import { radii, TOUCH_TARGET, usePalette } from '@/theme';

interface LastPageButtonProps {
  flow: CaptureFlow;
  disabled: boolean;
}

export function LastPageButton({ flow, disabled }: LastPageButtonProps) {
  const palette = usePalette();
  const isProcessing = usePhotoQueue(flow.draft.id).controller !== null;
  const lastPage = flow.draft.pages.at(-1);
  return (
    <Touchable
      aria-label={messages.capture.reviewPages(flow.pageCount)}
      disabled={disabled}
      onPress={flow.finish}
    >
      <View style={[styles.frame, { borderColor: palette.onViewer }]}>
        {isProcessing && <ActivityIndicator size={18} color={palette.onViewer} aria-hidden />}
        {!isProcessing && lastPage && (
          <StoredImage path={lastPage.thumbnailPath} style={styles.image} />
        )}
      </View>
      <View style={[styles.badge, { backgroundColor: palette.brand }]}>
        <AppText variant="labelSmall" color="onBrand" centered maxFontSizeMultiplier={1.2}>
          {formatNumber(flow.pageCount)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: TOUCH_TARGET,
    height: 56,
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  image: { flex: 1 },
  badge: {
    position: 'absolute',
    top: -8,
    right: -6,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
