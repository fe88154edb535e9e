import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, GUTTER } from '@/theme';

interface ScrollContentProps extends PropsWithChildren {
  gap?: number;
}

/** A screen's scrolling body: gutters, a centred column, and clearance for the home bar. */
export function ScrollContent({ gap = 8, children }: ScrollContentProps) {
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap, paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, padding: GUTTER },
});
