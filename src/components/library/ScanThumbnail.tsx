import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { StoredImage, TintedIcon } from '@/components/ui';
import type { ScanSummary } from '@/db/library';
import { radii, usePalette } from '@/theme';
import { MODE_APPEARANCE } from './modeAppearance';

interface ScanThumbnailProps {
  scan: Pick<ScanSummary, 'mode' | 'thumbnailPath'>;
  style?: StyleProp<ViewStyle>;
}

export function ScanThumbnail({ scan, style = styles.rowSize }: ScanThumbnailProps) {
  const { control, border } = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: control, borderColor: border }, style]}>
      <StoredImage
        path={scan.thumbnailPath}
        recyclingKey={scan.thumbnailPath}
        contentFit="cover"
        contentPosition="top left"
        style={styles.image}
      />
      <View style={styles.badge}>
        <TintedIcon name={MODE_APPEARANCE[scan.mode].icon} size={22} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rowSize: { width: 60, height: 75 },
  frame: {
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  image: { flex: 1 },
  badge: { position: 'absolute', right: 2, bottom: 2 },
});
