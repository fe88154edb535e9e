import { StyleSheet, View } from 'react-native';
import { ModeTile } from './ModeTile';

export function ModeGrid() {
  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <ModeTile mode="document" />
        <ModeTile mode="id" />
      </View>
      <View style={styles.row}>
        <ModeTile mode="receipt" />
        <ModeTile mode="card" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 12 },
  row: { flexDirection: 'row', gap: 12 },
});
