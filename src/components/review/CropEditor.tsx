import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionRow, AppText, Button, ScreenHeader } from '@/components/ui';
import { alignCorners } from '@/core/capture';
import { FULL_FRAME, type Quad } from '@/core/geometry';
import { navigateBack } from '@/hooks/navigateBack';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { useStorageTask } from '@/hooks/useStorageTask';
import { messages } from '@/i18n';
import { adjustDraftPages } from '@/services/drafts';
import { findPhotoCorners } from '@/services/photos';
import { showToast } from '@/store/toastStore';
import { GUTTER, usePalette } from '@/theme';
import { CropArea } from './CropArea';
import type { PageEditorProps } from './DraftPageScreen';

export function CropEditor({ draft, page }: PageEditorProps) {
  const backgroundColor = usePalette().viewer;
  const [editedCorners, setEditedCorners] = useState<Quad | null>(null);
  const corners = editedCorners ?? page.corners;
  const { allowLeaving } = useDiscardGuard(editedCorners !== null);
  const text = messages.review.crop;

  const apply = useStorageTask(adjustDraftPages, {
    onSuccess() {
      allowLeaving();
      navigateBack();
    },
  });
  const findEdges = useStorageMutation(async ({ files }) => {
    const foundCorners = await findPhotoCorners(await files.getUri(page.originalPath));
    if (foundCorners) setEditedCorners(alignCorners(foundCorners, corners));
    else showToast(text.noEdges);
  });

  return (
    <>
      <ScreenHeader
        title={text.title}
        actions={
          <Button
            label={messages.common.done}
            loading={apply.isPending}
            onPress={() =>
              apply.mutate({ draftId: draft.id, pageIds: [page.id], changes: { corners } })
            }
          />
        }
      />
      <View style={[styles.viewer, { backgroundColor }]}>
        <CropArea originalPath={page.originalPath} corners={corners} onChange={setEditedCorners} />
        <AppText variant="bodySmall" color="onViewer" centered style={styles.hint}>
          {text.hint}
        </AppText>
      </View>
      <ActionRow
        actions={[
          {
            label: text.findEdges,
            icon: 'scan-outline',
            disabled: findEdges.isPending,
            onPress: findEdges.mutate,
          },
          {
            label: text.wholePhoto,
            icon: 'expand-outline',
            onPress: () => setEditedCorners(alignCorners(FULL_FRAME, corners)),
          },
          {
            label: text.reset,
            icon: 'arrow-undo-outline',
            disabled: editedCorners === null,
            onPress: () => setEditedCorners(null),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  hint: { paddingHorizontal: GUTTER, paddingBottom: 10 },
});
