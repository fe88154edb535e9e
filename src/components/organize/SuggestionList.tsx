import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, Notice, ProgressDialog } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStorageTask } from '@/hooks/useStorageTask';
import { messages } from '@/i18n';
import { acceptSuggestions } from '@/services/organize';
import { removeSuggestions, useOrganizeStore } from '@/store/organizeStore';
import { contentColumn, GUTTER, usePalette } from '@/theme';
import { SuggestionCard } from './SuggestionCard';

export function SuggestionList() {
  const { organize } = messages;
  const palette = usePalette();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12);
  const { suggestions, pendingScanCount, remainingRunCount } = useOrganizeStore();
  const task = useStorageTask(acceptSuggestions, {
    onSuccess: (_, accepted) => removeSuggestions(accepted, 'accepted'),
  });
  // Leaving loses nothing unless this was the day's last free run.
  useDiscardGuard(remainingRunCount === 0, organize.leave);

  const header = (
    <View style={styles.header}>
      <AppText variant="bodySmall" color="secondaryText">
        {organize.suggestionCount(suggestions.length)}
        {remainingRunCount !== null && ` · ${organize.remainingRuns(remainingRunCount)}`}
      </AppText>
      {pendingScanCount > 0 && <Notice message={organize.pendingScans(pendingScanCount)} />}
    </View>
  );
  return (
    <>
      <View style={styles.list}>
        <FlashList
          data={suggestions}
          keyExtractor={({ scan }) => scan.id}
          renderItem={({ item }) => (
            <SuggestionCard suggestion={item} onAccept={() => task.mutate([item])} />
          )}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      </View>
      <View
        style={[
          styles.footer,
          { paddingBottom, backgroundColor: palette.card, borderColor: palette.border },
        ]}
      >
        <Button
          icon="checkmark-done"
          label={organize.acceptAll}
          onPress={() => task.mutate(suggestions)}
          style={contentColumn}
        />
      </View>
      {task.isPending && task.variables.length > 1 && (
        <ProgressDialog title={organize.filing} progress={task.progress} onCancel={task.cancel} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { ...contentColumn, flex: 1 },
  content: { paddingHorizontal: GUTTER },
  header: { paddingVertical: 12, gap: 8 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 12, borderTopWidth: StyleSheet.hairlineWidth },
});
