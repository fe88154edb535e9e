import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { messages } from '@/i18n';
import { contentColumn, GUTTER, radii, usePalette } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SheetPanel({ title, subtitle, onClose, footer, style, children }: SheetPanelProps) {
  const palette = usePalette();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, GUTTER);
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());
  return (
    <View style={[styles.panel, { backgroundColor: palette.card, paddingBottom }, style]}>
      <View style={[styles.handle, { backgroundColor: palette.inputBorder }]} />
      <View style={styles.header}>
        <GestureDetector gesture={swipeDown}>
          <View style={styles.titles} collapsable={false}>
            <AppText role="heading" variant="headlineMedium" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="bodySmall" color="secondaryText" numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
        </GestureDetector>
        <IconButton icon="close" variant="subtle" label={messages.common.close} onPress={onClose} />
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { width: 40, height: 4, borderRadius: 2, alignSelf: 'center', marginTop: 10 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 20, paddingRight: 10 },
  // Extends over the handle, so that a swipe can start there.
  titles: { flex: 1, marginTop: -14, paddingTop: 22, paddingBottom: 8 },
  content: { paddingHorizontal: 20, paddingVertical: 4, gap: 10 },
  footer: { paddingHorizontal: 20, paddingTop: 12, gap: 8 },
});
