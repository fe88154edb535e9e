import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { contentColumn, usePalette } from '@/theme';

interface ViewerBarProps extends PropsWithChildren {
  title: string;
  description: string;
}

/** Two lines under the page. Its height is constant, so the page never moves under a finger. */
export function ViewerBar({ title, description, children }: ViewerBarProps) {
  const backgroundColor = usePalette().viewer;
  const textProps = {
    color: 'onViewer',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.3,
    centered: !children,
  } as const;
  return (
    <View style={{ backgroundColor }}>
      <View style={styles.bar}>
        <View aria-live="polite" style={styles.texts}>
          <AppText variant="labelLarge" {...textProps}>
            {title}
          </AppText>
          <AppText variant="bodySmall" {...textProps} style={styles.description}>
            {description}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...contentColumn,
    height: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  texts: { flex: 1, paddingHorizontal: 8 },
  description: { opacity: 0.75 },
});
