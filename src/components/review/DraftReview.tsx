import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEarlyRecognition } from '@/hooks/useEarlyRecognition';
import { Button, ScreenHeader } from '@/components/ui';
import { isBackSideMissing, PAGE_LIMITS, type Draft, type DraftPage } from '@/core/capture';
import { useDraftPageActions } from '@/hooks/useDraftPageActions';
import { useDraftPageCount } from '@/hooks/useDraftPageCount';
import { useImportPhotos } from '@/hooks/useImportPhotos';
import { usePageSelection } from '@/hooks/usePageSelection';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import { messages } from '@/i18n';
import { usePhotoQueue } from '@/store/photoQueueStore';
import { usePalette } from '@/theme';
import { AddPageTile } from './AddPageTile';
import { EmptyDraft } from './EmptyDraft';
import { PageActionRow } from './PageActionRow';
import { PageOrderBar } from './PageOrderBar';
import { PagePreview } from './PagePreview';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { ReviewNotices } from './ReviewNotices';
import { SortablePageStrip } from './SortablePageStrip';

interface DraftReviewProps {
  draft: Draft;
  /** The user has already confirmed in Capture that the ID has no back. */
  isBackSideSkipped: boolean;
}

export function DraftReview({ draft, isBackSideSkipped }: DraftReviewProps) {
  const palette = usePalette();
  const { selectedPage: page, selectPage } = usePageSelection(draft.pages);
  const [photoRequest, setPhotoRequest] = useState<{ replacedPageId?: string } | null>(null);
  const save = useSaveDraft(draft, isBackSideSkipped);
  const { rotate, move, remove } = useDraftPageActions();
  const photoImport = useImportPhotos(draft);
  const pageCount = useDraftPageCount(draft);
  const isImporting = usePhotoQueue(draft.id).controller !== null;

  useEarlyRecognition(draft);

  const requestNewPage = () => setPhotoRequest({});
  const requestRetake = () => setPhotoRequest({ replacedPageId: page?.id });

  async function handleMove(movedPage: DraftPage, toIndex: number) {
    selectPage(toIndex, movedPage.id);
    await Promise.allSettled([move.mutateAsync({ page: movedPage, toIndex })]);
  }

  function handleSourceSelect(source: 'camera' | 'photos') {
    const replacedPageId = photoRequest?.replacedPageId;
    setPhotoRequest(null);
    // The first added page becomes the selected one when it arrives.
    if (!replacedPageId) selectPage(draft.pages.length);
    if (source === 'photos') {
      photoImport.mutate({ replacedPageId });
    } else {
      const params = { draftId: draft.id, replacedPageId, from: 'review' };
      router.navigate({ pathname: '/capture', params });
    }
  }

  return (
    <>
      <ScreenHeader
        title={messages.review.title}
        actions={
          <Button
            label={messages.common.save}
            loading={save.isPending}
            disabled={pageCount === 0 || isImporting || rotate.isPending}
            onPress={() => save.mutate()}
          />
        }
      />
      <View style={[styles.viewer, pageCount > 0 && { backgroundColor: palette.viewer }]}>
        <ReviewNotices
          draftId={draft.id}
          qualityIssues={page?.qualityIssues ?? []}
          needsBackSide={isBackSideMissing(draft.mode, pageCount) && !isBackSideSkipped}
          onRetake={requestRetake}
          onAddBackSide={requestNewPage}
        />
        {page ? (
          <PagePreview draft={draft} page={page} isBusy={rotate.isPending} onSelect={selectPage} />
        ) : (
          <EmptyDraft draftId={draft.id} onAddPage={requestNewPage} />
        )}
        {page && draft.pages.length > 1 && (
          <PageOrderBar
            index={page.index}
            pageCount={draft.pages.length}
            onMove={(toIndex) => handleMove(page, toIndex)}
          />
        )}
      </View>
      {page && draft.mode !== 'card' && (
        <View style={[styles.stripRow, { backgroundColor: palette.card }]}>
          <SortablePageStrip
            draft={draft}
            selectedIndex={page.index}
            onSelect={selectPage}
            onMove={handleMove}
          />
          {pageCount < PAGE_LIMITS[draft.mode] && <AddPageTile onPress={requestNewPage} />}
        </View>
      )}
      {page && (
        <PageActionRow
          page={page}
          disabled={rotate.isPending || save.isPending}
          onRotate={() => rotate.mutate(page)}
          onRetake={requestRetake}
          onDelete={() => remove.mutate(page)}
        />
      )}
      {photoRequest && (
        <PhotoSourceSheet
          title={
            photoRequest.replacedPageId
              ? messages.review.retakePage
              : messages.review.actions.addPage
          }
          onSelect={handleSourceSelect}
          onClose={() => setPhotoRequest(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  stripRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
});
