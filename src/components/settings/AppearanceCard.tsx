import { StyleSheet } from 'react-native';
import { Card, PillSwitch, RowSummary } from '@/components/ui';
import { messages } from '@/i18n';
import { useAppearanceStore, type Appearance } from '@/store/appearanceStore';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceCard() {
  const text = messages.settings.appearance;
  const { appearance } = useAppearanceStore();
  return (
    <Card style={styles.card}>
      <RowSummary icon="contrast-outline" title={text.title} />
      <PillSwitch
        label={text.title}
        options={APPEARANCES.map((value) => ({ value, label: text[value] }))}
        value={appearance}
        onChange={(value) => useAppearanceStore.setState({ appearance: value })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
});
