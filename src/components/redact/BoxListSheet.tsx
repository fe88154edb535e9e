import { StyleSheet, View } from 'react-native';
import { AppText, Chip, IconButton, SectionLabel, Sheet, SwitchRow } from '@/components/ui';
import { getUnboxedTextBlocks } from '@/core/redaction';
import { messages } from '@/i18n';
import { getPageLabel } from '@/i18n/getPageLabel';
import { CategoryDot } from './CategoryDot';
import type { Editor } from './useRedactionEditor';
import { useTextBlocks } from './useTextBlocks';

interface BoxListSheetProps {
  editor: Editor;
  onClose: () => void;
}

const { list, categories } = messages.redact;

/** The page's boxes and remaining text as a list, for screen readers and for very small print. */
export function BoxListSheet({ editor, onClose }: BoxListSheetProps) {
  const { page, pageIndex, pageDetections } = editor;
  const { data: textBlocks = [] } = useTextBlocks(page);
  const unboxedLines = getUnboxedTextBlocks(
    textBlocks,
    pageDetections.map(({ box }) => box),
  );

  return (
    <Sheet title={list.title} subtitle={getPageLabel(pageIndex, page.side)} onClose={onClose}>
      {pageDetections.length === 0 && (
        <AppText color="secondaryText">
          {page.ocrStatus === 'done' ? list.empty : list.notChecked}
        </AppText>
      )}
      {pageDetections.map((detection) => {
        const label = list.boxLabel(categories[detection.category], detection.matchedText);
        return (
          <View key={detection.id} style={styles.row}>
            <CategoryDot category={detection.category} />
            <View style={styles.switchRow}>
              <SwitchRow
                title={label}
                description={detection.hidden ? list.hidden : list.visible}
                value={detection.hidden}
                onChange={() => editor.toggleBox(detection)}
              />
            </View>
            <IconButton
              variant="subtle"
              icon="trash-outline"
              label={list.delete(label)}
              onPress={() => editor.deleteBox(detection)}
            />
          </View>
        );
      })}
      {unboxedLines.length > 0 && <SectionLabel>{list.otherText}</SectionLabel>}
      <View style={styles.lines}>
        {unboxedLines.map((line, index) => (
          <Chip
            key={index}
            icon="eye-off-outline"
            label={line.text}
            accessibilityLabel={list.hideText(line.text)}
            onPress={() => editor.hideText(line)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  switchRow: { flex: 1, marginLeft: 10 },
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
