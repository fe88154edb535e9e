import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/ui';
import type { Detection, OcrStatus } from '@/core/model';
import { countDetections } from '@/core/redaction';
import { formatNumber } from '@/i18n/format';
import { radii, usePalette } from '@/theme';

interface PageBadgeProps {
  ocrStatus: OcrStatus;
  detections: Detection[];
}

const STATUS_BADGES = {
  pending: { icon: 'ellipsis-horizontal', color: 'brand' },
  failed: { icon: 'alert', color: 'dangerButton' },
  done: { icon: 'checkmark', color: 'successBadge' },
} as const;

/** On a thumbnail: the number of details left visible, or else the page's state. */
export function PageBadge({ ocrStatus, detections }: PageBadgeProps) {
  const palette = usePalette();
  const { totalCount, hiddenCount } = countDetections(detections);
  if (ocrStatus === 'done' && totalCount === 0) return null;

  if (ocrStatus === 'done' && hiddenCount < totalCount) {
    return (
      <View style={[styles.badge, { backgroundColor: palette.warning }]}>
        <AppText variant="labelSmall" color="viewer" maxFontSizeMultiplier={1.2}>
          {formatNumber(totalCount - hiddenCount)}
        </AppText>
      </View>
    );
  }
  const { icon, color } = STATUS_BADGES[ocrStatus];
  return (
    <View style={[styles.badge, { backgroundColor: palette[color] }]}>
      <Icon name={icon} size={12} color="onBrand" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.pill,
  },
});
