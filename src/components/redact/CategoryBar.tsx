import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Button, Chip } from '@/components/ui';
import { DETECTION_CATEGORIES } from '@/core/model';
import { countCategories, isHidingAllCategories } from '@/core/redaction';
import { messages } from '@/i18n';
import { contentColumn, usePalette } from '@/theme';
import { CategoryDot } from './CategoryDot';
import type { Editor } from './useRedactionEditor';

interface CategoryBarProps {
  editor: Editor;
  isRecognized: boolean;
}

const { redact } = messages;
/** In a narrower window, wrapped chips would take too many rows from the page, so they scroll. */
const MIN_WIDTH_FOR_WRAPPING = 600;

/** "Hide all" and a chip for each category. Both act on every page. */
export function CategoryBar({ editor, isRecognized }: CategoryBarProps) {
  const backgroundColor = usePalette().card;
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_WRAPPING;
  const { edits, scanDetections, setCategoriesHidden } = editor;
  const isAllHidden =
    scanDetections.every(({ hidden }) => hidden) &&
    (isRecognized ? scanDetections.length > 0 : isHidingAllCategories(edits));

  const chips = countCategories(scanDetections).map(({ category, ...count }) => {
    const name = redact.categories[category];
    const isHidden = count.hiddenCount === count.totalCount;
    return (
      <Chip
        key={category}
        label={redact.categoryChip(name, count.totalCount)}
        accessibilityLabel={redact.categoryState(name, count)}
        leading={<CategoryDot category={category} />}
        selected={isHidden}
        onPress={() => setCategoriesHidden([category], !isHidden)}
      />
    );
  });

  return (
    <View style={{ backgroundColor }}>
      <View style={[styles.bar, isWide && styles.wrappingBar]}>
        <Button
          label={redact.hideAll}
          icon={isAllHidden ? 'checkmark-circle' : 'eye-off'}
          variant={isAllHidden ? 'tonal' : 'primary'}
          disabled={isRecognized && scanDetections.length === 0}
          onPress={() => setCategoriesHidden(DETECTION_CATEGORIES, true)}
        />
        {!isRecognized && scanDetections.length === 0 && (
          <AppText variant="bodySmall" color="secondaryText" style={styles.placeholder}>
            {redact.hideAllEarly}
          </AppText>
        )}
        {isWide ? (
          chips
        ) : (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.chips}
          >
            {chips}
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 8,
    paddingLeft: 12,
    paddingVertical: 6,
  },
  wrappingBar: { flexWrap: 'wrap', justifyContent: 'center', paddingRight: 12 },
  placeholder: { flexShrink: 1 },
  chips: { gap: 8, paddingRight: 12 },
});
