import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { dismissToast, useToastStore } from '@/store/toastStore';
import { contentColumn, radii } from '@/theme';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 9000;

export function Toast() {
  const { toast } = useToastStore();
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      action={toast.action}
      duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      onDismiss={dismissToast}
      pointerEvents={toast.action ? 'auto' : 'none'}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and the action row.
  wrapper: { ...contentColumn, bottom: 84 },
  toast: { borderRadius: radii.control },
});
