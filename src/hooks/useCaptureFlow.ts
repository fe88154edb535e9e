import { router } from 'expo-router';
import { getPageSide, isMultiPageMode, PAGE_LIMITS, type Draft } from '@/core/capture';
import { getPageLabel } from '@/i18n/getPageLabel';
import { enqueueCameraPhoto } from '@/store/photoQueueStore';
import { confirmSkipBackSide } from './confirmSkipBackSide';
import { useDraftGuard } from './useDraftGuard';
import { useDraftPageCount } from './useDraftPageCount';
import { useImportPhotos } from './useImportPhotos';

export interface CaptureRequest {
  draft: Draft;
  /** The page to retake. */
  replacedPageId?: string;
  /** Closing returns to Review, so it discards nothing. */
  isOpenedFromReview: boolean;
}

export type CaptureFlow = ReturnType<typeof useCaptureFlow>;

/** Which page is taken next, and when Capture hands over to Review. */
export function useCaptureFlow({ draft, replacedPageId, isOpenedFromReview }: CaptureRequest) {
  const { allowLeaving } = useDraftGuard(draft, !isOpenedFromReview);
  const photoImport = useImportPhotos(draft);
  const pageCount = useDraftPageCount(draft);
  const replacedPage = draft.pages.find(({ id }) => id === replacedPageId);
  const pageIndex = replacedPage?.index ?? pageCount;
  const side = getPageSide(draft.mode, pageIndex);
  const remainingCount = replacedPage ? 1 : PAGE_LIMITS[draft.mode] - pageCount;

  function openReview(backSide?: 'skipped') {
    allowLeaving();
    router.dismissTo({ pathname: '/review', params: { draftId: draft.id, backSide } });
  }

  function handlePhotosPicked(photoCount: number) {
    const isComplete = photoCount === remainingCount || isMultiPageMode(draft.mode);
    if (photoCount > 0 && isComplete) openReview();
  }

  return {
    draft,
    pageCount,
    side,
    isRetake: replacedPage !== undefined,
    isPicking: photoImport.isPending,
    finish: () => openReview(),
    async addCameraPhoto(uri: string) {
      const source = { uri, name: getPageLabel(pageIndex, side) };
      await enqueueCameraPhoto(draft.id, source, replacedPage?.id);
      if (remainingCount <= 1) openReview();
    },
    addPickedPhotos() {
      if (photoImport.isPending) return;
      photoImport.mutate({ replacedPageId: replacedPage?.id }, { onSuccess: handlePhotosPicked });
    },
    async skipBackSide() {
      if (await confirmSkipBackSide()) openReview('skipped');
    },
  };
}
