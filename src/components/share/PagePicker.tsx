import { useController } from 'react-hook-form';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText, Button, Icon, PageThumbnail } from '@/components/ui';
import { messages } from '@/i18n';
import type { ShareFormValues } from '@/services/export/shareRequest';
import type { ShareSubject } from '@/services/export/shareSubjects';
import { PRESSED_OPACITY, radii, usePalette } from '@/theme';

interface PagePickerProps {
  subjects: ShareSubject[];
}

const { options } = messages.share;

export function PagePicker({ subjects }: PagePickerProps) {
  const backgroundColor = usePalette().brand;
  const { value: excludedIds, onChange } = useController<ShareFormValues, 'excludedPageIds'>({
    name: 'excludedPageIds',
  }).field;
  const pages = subjects.flatMap((subject) => subject.pages);
  if (pages.length < 2) return null;
  const areAllSelected = excludedIds.length === 0;

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="titleSmall">{options.pages}</AppText>
        <Button
          variant="text"
          label={areAllSelected ? options.selectNoPages : options.selectAllPages}
          onPress={() => onChange(areAllSelected ? pages.map(({ id }) => id) : [])}
          style={styles.selectButton}
        />
      </View>
      <FlatList
        horizontal
        data={pages}
        extraData={excludedIds}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: { id, thumbnailPath, side }, index }) => {
          const isSelected = !excludedIds.includes(id);
          return (
            <View style={!isSelected && styles.excluded}>
              <PageThumbnail
                role="checkbox"
                path={thumbnailPath}
                index={index}
                side={side}
                selected={isSelected}
                onPress={() =>
                  onChange(
                    isSelected ? [...excludedIds, id] : excludedIds.filter((other) => other !== id),
                  )
                }
              >
                {isSelected && (
                  <View style={[styles.checkmark, { backgroundColor }]}>
                    <Icon name="checkmark" size={14} color="onBrand" />
                  </View>
                )}
              </PageThumbnail>
            </View>
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  selectButton: { paddingHorizontal: 0 },
  list: { gap: 8, paddingBottom: 4 },
  excluded: { opacity: PRESSED_OPACITY },
  checkmark: { padding: 2, borderRadius: radii.pill },
});
