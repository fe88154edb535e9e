import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui';
import { SCAN_MODES, type ScanMode } from '@/core/model';
import { messages } from '@/i18n';
import { contentColumn, GUTTER } from '@/theme';

interface ModeFilterProps {
  /** Undefined shows every mode. */
  selectedMode: ScanMode | undefined;
  onChange: (mode: ScanMode | undefined) => void;
}

export function ModeFilter({ selectedMode, onChange }: ModeFilterProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Chip
        label={messages.library.allModes}
        selected={!selectedMode}
        onPress={() => onChange(undefined)}
      />
      {SCAN_MODES.map((mode) => (
        <Chip
          key={mode}
          label={messages.library.modeFilters[mode]}
          selected={mode === selectedMode}
          onPress={() => onChange(mode === selectedMode ? undefined : mode)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { ...contentColumn, flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 3 },
});
