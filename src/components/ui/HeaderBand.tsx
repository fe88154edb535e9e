import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, GUTTER, TOUCH_TARGET, usePalette } from '@/theme';
import { AppText } from './AppText';
import { LightStatusBar } from './LightStatusBar';

interface HeaderBandProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Rendered directly after the title. */
  badge?: ReactNode;
  actions?: ReactNode;
}

export function HeaderBand({
  title,
  subtitle,
  leading,
  badge,
  actions,
  children,
}: HeaderBandProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: palette.brand, paddingTop: insets.top }}>
      <LightStatusBar />
      <View style={styles.content}>
        <View style={[styles.row, styles.titleRow]}>
          {leading}
          <View style={styles.titles}>
            <View style={styles.row}>
              <AppText
                role="heading"
                variant="titleLarge"
                maxFontSizeMultiplier={1.2}
                color="onBrand"
                numberOfLines={1}
                style={styles.title}
              >
                {title}
              </AppText>
              {badge}
            </View>
            {subtitle ? (
              <AppText variant="bodySmall" color="onBrand">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, padding: GUTTER, gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titleRow: { minHeight: TOUCH_TARGET },
  titles: { flex: 1, gap: 2, paddingLeft: 4 },
  title: { flexShrink: 1 },
});
