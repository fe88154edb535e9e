import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '@/components/ui';
import { PAGE_FILTERS, type PageFilter } from '@/core/model';
import { messages } from '@/i18n';
import { radii, usePalette } from '@/theme';

interface FilterStripProps {
  /** Undefined while the previews are being rendered. */
  previewUris?: Record<PageFilter, string>;
  value: PageFilter;
  onChange: (filter: PageFilter) => void;
}

export function FilterStrip({ previewUris, value, onChange }: FilterStripProps) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={messages.review.look.title} style={styles.strip}>
      {PAGE_FILTERS.map((filter) => {
        const isSelected = filter === value;
        const borderColor = isSelected ? palette.brandText : palette.border;
        return (
          <Touchable
            key={filter}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(filter)}
            style={styles.option}
          >
            <View style={[styles.frame, { borderColor, backgroundColor: palette.control }]}>
              <Image
                source={previewUris?.[filter]}
                accessibilityLabel=""
                cachePolicy="none"
                contentPosition="top"
                style={styles.preview}
              />
            </View>
            <AppText variant="labelSmall" color={isSelected ? 'brandText' : 'text'} centered>
              {messages.review.look.filters[filter]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'center', gap: 8 },
  option: { flex: 1, maxWidth: 112, gap: 4 },
  frame: { height: 72, borderWidth: 2, borderRadius: radii.control, overflow: 'hidden' },
  preview: { flex: 1 },
});
