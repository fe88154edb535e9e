import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import type { Detection, HiddenWord } from '@/core/model';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { messages } from '@/i18n';
import { addHiddenWord, canAddHiddenWord } from '@/services/hiddenWords';
import { showToast } from '@/store/toastStore';
import { TOUCH_TARGET } from '@/theme';
import { ViewerBar } from './ViewerBar';

interface SelectionBarProps {
  detection: Detection;
  hiddenWords: HiddenWord[];
  onDelete: () => void;
  onDeselect: () => void;
}

const { redact } = messages;

export function SelectionBar({ detection, hiddenWords, onDelete, onDeselect }: SelectionBarProps) {
  const { category, matchedText, hidden } = detection;
  const word = { text: matchedText ?? '', caseSensitive: false };
  const addition = useStorageMutation(addHiddenWord, {
    onSuccess: (_, { text }) => showToast(redact.hiddenWords.added(text)),
  });

  return (
    <ViewerBar
      title={matchedText || redact.categories[category]}
      description={hidden ? redact.list.hidden : redact.list.visible}
    >
      {hidden && category !== 'customWord' && canAddHiddenWord(word, hiddenWords) && (
        <Button
          variant="tonal"
          label={redact.selection.alwaysHide}
          disabled={addition.isPending}
          onPress={() => addition.mutate(word)}
          style={styles.button}
        />
      )}
      <IconButton
        variant="viewer"
        icon="trash-outline"
        label={redact.selection.delete}
        onPress={onDelete}
      />
      <IconButton
        variant="viewer"
        icon="checkmark"
        label={redact.selection.deselect}
        onPress={onDeselect}
      />
    </ViewerBar>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, maxWidth: '60%', paddingHorizontal: 10, paddingVertical: 0 },
});
