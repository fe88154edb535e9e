import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PageSide } from '@/core/model';
import { formatNumber } from '@/i18n/format';
import { getPageLabel } from '@/i18n/getPageLabel';
import { radii, usePalette } from '@/theme';
import { AppText } from './AppText';
import { StoredImage } from './StoredImage';
import { Touchable } from './Touchable';

interface PageThumbnailProps extends PropsWithChildren {
  path: string;
  index: number;
  side?: PageSide;
  role?: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
}

export const THUMBNAIL_SIZE = { width: 60, height: 80 };

/** A numbered page thumbnail. `children` are shown as a badge in its top right corner. */
export function PageThumbnail({
  path,
  index,
  side = 'none',
  role = 'radio',
  selected,
  onPress,
  children,
}: PageThumbnailProps) {
  const palette = usePalette();
  const label = getPageLabel(index, side);
  const borderColor = selected ? palette.brandText : palette.border;
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={[styles.thumbnail, { borderColor, backgroundColor: palette.control }]}
    >
      <StoredImage path={path} contentFit="contain" style={styles.image} />
      <View style={[styles.number, { backgroundColor: selected ? palette.brand : palette.viewer }]}>
        <AppText variant="labelSmall" color="onBrand" maxFontSizeMultiplier={1.2}>
          {side === 'none' ? formatNumber(index + 1) : label}
        </AppText>
      </View>
      <View style={styles.badge}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    ...THUMBNAIL_SIZE,
    borderRadius: radii.thumbnail,
    borderWidth: 2,
    overflow: 'hidden',
  },
  image: { flex: 1, pointerEvents: 'none' },
  number: { position: 'absolute', left: 2, bottom: 2, paddingHorizontal: 5, borderRadius: 5 },
  badge: { position: 'absolute', top: 2, right: 2 },
});
