import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Chip, ProgressDialog, QueryView, ScreenHeader } from '@/components/ui';
import { navigateBack } from '@/hooks/navigateBack';
import { useStorageTask } from '@/hooks/useStorageTask';
import { messages } from '@/i18n';
import { adjustDraftPages } from '@/services/drafts';
import { renderFilterPreviews } from '@/services/photos';
import { getStorage } from '@/store/servicesStore';
import { usePalette } from '@/theme';
import type { PageEditorProps } from './DraftPageScreen';
import { FilterStrip } from './FilterStrip';

export function LookEditor({ draft, page }: PageEditorProps) {
  const palette = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom + 8;
  const [filter, setFilter] = useState(page.filter);
  const [shadowRemoved, setShadowRemoved] = useState(page.shadowRemoved);
  const [appliesToAllPages, setAppliesToAllPages] = useState(true);
  const apply = useStorageTask(adjustDraftPages);

  const { originalPath, corners } = page;
  const previews = useQuery({
    queryKey: ['filterPreviews', originalPath, corners, shadowRemoved],
    queryFn: async () => {
      const originalUri = await getStorage().files.getUri(originalPath);
      return renderFilterPreviews(originalUri, { ...page, shadowRemoved }, draft.mode);
    },
    placeholderData: keepPreviousData,
  });

  function handleDone() {
    const pageIds = (appliesToAllPages ? draft.pages : [page]).map(({ id }) => id);
    const changes = { filter, shadowRemoved };
    apply.mutate({ draftId: draft.id, pageIds, changes }, { onSuccess: navigateBack });
  }

  const text = messages.review.look;
  return (
    <>
      <ScreenHeader
        title={text.title}
        actions={
          <Button label={messages.common.done} loading={apply.isPending} onPress={handleDone} />
        }
      />
      <View style={[styles.viewer, !previews.isError && { backgroundColor: palette.viewer }]}>
        <QueryView query={previews}>
          {(previewUris) => (
            <Image
              source={previewUris[filter]}
              accessibilityLabel={text.preview}
              cachePolicy="none"
              contentFit="contain"
              style={styles.preview}
            />
          )}
        </QueryView>
      </View>
      <View style={[styles.controls, { paddingBottom, backgroundColor: palette.card }]}>
        <FilterStrip previewUris={previews.data} value={filter} onChange={setFilter} />
        <View style={styles.options}>
          <Chip
            label={text.removeShadows}
            icon={shadowRemoved ? 'checkmark' : 'sunny-outline'}
            selected={shadowRemoved}
            onPress={() => setShadowRemoved(!shadowRemoved)}
          />
          {draft.pages.length > 1 && (
            <Chip
              label={text.allPages}
              icon={appliesToAllPages ? 'checkmark' : 'copy-outline'}
              selected={appliesToAllPages}
              onPress={() => setAppliesToAllPages(!appliesToAllPages)}
            />
          )}
        </View>
      </View>
      {apply.isPending && apply.progress && apply.progress.total > 1 && (
        <ProgressDialog title={text.applying} progress={apply.progress} onCancel={apply.cancel} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  preview: { flex: 1, margin: 12 },
  controls: { paddingHorizontal: 12, paddingTop: 12, gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
});
