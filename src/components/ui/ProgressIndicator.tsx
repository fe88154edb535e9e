import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import type { Progress } from '@/core/task';

interface ProgressIndicatorProps {
  label: string;
  progress: Progress | null;
}

/** Indeterminate until the first step completes. */
export function ProgressIndicator({ label, progress }: ProgressIndicatorProps) {
  const fraction = progress?.completed ? progress.completed / progress.total : 0;
  return (
    <View style={styles.bar}>
      <ProgressBar
        aria-label={label}
        progress={fraction}
        indeterminate={fraction === 0}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
