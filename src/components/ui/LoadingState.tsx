import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { messages } from '@/i18n';

export function LoadingState() {
  return (
    <ActivityIndicator size={32} aria-label={messages.common.loading} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: 32 },
});
