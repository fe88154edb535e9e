import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Chip } from '@/components/ui';
import { DETECTION_CATEGORIES } from '@/core/model';
import { countCategories, isHidingAllCategories } from '@/core/redaction';
import { messages } from '@/i18n';
import { usePalette } from '@/theme';
import { CategoryDot } from './CategoryDot';
import type { Editor } from './useRedactionEditor';

interface CategoryBarProps {
  editor: Editor;
  isRecognized: boolean;
}

const { redact } = messages;

/** "Hide all" and a chip for each category. Both act on every page. */
export function CategoryBar({ editor, isRecognized }: CategoryBarProps) {
  const backgroundColor = usePalette().card;
  const { edits, scanDetections, setCategoriesHidden } = editor;
  const isAllHidden =
    scanDetections.every(({ hidden }) => hidden) &&
    (isRecognized ? scanDetections.length > 0 : isHidingAllCategories(edits));

  return (
    <View style={[styles.bar, { backgroundColor }]}>
      <Button
        label={redact.hideAll}
        icon={isAllHidden ? 'checkmark-circle' : 'eye-off'}
        variant={isAllHidden ? 'tonal' : 'primary'}
        disabled={isRecognized && scanDetections.length === 0}
        onPress={() => setCategoriesHidden(DETECTION_CATEGORIES, true)}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipList}
        contentContainerStyle={styles.chips}
      >
        {countCategories(scanDetections).map(({ category, ...count }) => {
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
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingVertical: 6,
  },
  chipList: { flexGrow: 0 },
  chips: { gap: 8, paddingRight: 12 },
});
