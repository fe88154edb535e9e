import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { usePalette, type PaletteColor } from '@/theme';

interface ScreenProps extends PropsWithChildren {
  background?: PaletteColor;
}

/** The root of every route. Android is edge-to-edge, so it needs keyboard padding as iOS does. */
export function Screen({ background = 'screen', children }: ScreenProps) {
  const backgroundColor = usePalette()[background];
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
