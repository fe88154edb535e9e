import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useOverlayStore } from '@/store/overlayStore';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Toast } from './Toast';

/** Hosts sheets, dialogs and toasts, and hides the screen behind them from screen readers. */
export function OverlayHost({ children }: PropsWithChildren) {
  const hasOverlay = useOverlayStore((state) => state.openCount > 0);
  return (
    <View style={styles.container}>
      <Portal.Host>
        <View role="main" aria-hidden={hasOverlay} collapsable={false} style={styles.container}>
          {children}
        </View>
        <ConfirmationDialog />
      </Portal.Host>
      <Toast />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
