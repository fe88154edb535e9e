import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react';
import { Animated, KeyboardAvoidingView, Platform, Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addBackButtonListener } from '@/platform/backButton';
import { registerOverlay } from '@/store/overlayStore';
import { GUTTER, usePalette } from '@/theme';

interface OverlayProps extends PropsWithChildren {
  label: string;
  position: 'center' | 'bottom';
  /** Called for the backdrop and the back button. Without it the overlay cannot be dismissed. */
  onClose?: () => void;
}

const ENTER_DURATION_MS = 160;

/** A portal, not a native modal: a native modal would stay visible above the lock screen. */
export function Overlay(props: OverlayProps) {
  return useIsFocused() ? (
    <Portal>
      <OverlayContent {...props} />
    </Portal>
  ) : null;
}

function OverlayContent({ label, position, onClose, children }: OverlayProps) {
  const backgroundColor = usePalette().backdrop;
  const marginTop = useSafeAreaInsets().top + GUTTER;
  const [opacity] = useState(() => new Animated.Value(0));
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [24, 0] });
  const handleBackButton = useEffectEvent(() => onClose?.());

  useEffect(() => registerOverlay(), []);
  useEffect(() => addBackButtonListener(() => handleBackButton()), []);
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(opacity, { toValue: 1, duration: ENTER_DURATION_MS, useNativeDriver }).start();
  }, [opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity, backgroundColor }]}>
      <KeyboardAvoidingView behavior="padding" style={styles[position]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose?.()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.panel, { marginTop, transform: [{ translateY }] }]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, justifyContent: 'center' },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, pointerEvents: 'box-none' },
});
