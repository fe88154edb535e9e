import { router } from 'expo-router';
import { ActionRow, type RowAction } from '@/components/ui';
import type { DraftPage } from '@/core/capture';
import { messages } from '@/i18n';
import { usePhotoQueue } from '@/store/photoQueueStore';

interface PageActionRowProps {
  page: DraftPage;
  disabled: boolean;
  onRotate: () => void;
  onRetake: () => void;
  onDelete: () => void;
}

export function PageActionRow({
  page,
  disabled,
  onRotate,
  onRetake,
  onDelete,
}: PageActionRowProps) {
  const isBeingRetaken = usePhotoQueue(page.draftId).photos.some(
    ({ replacedPageId }) => replacedPageId === page.id,
  );
  const params = { draftId: page.draftId, pageId: page.id };
  const openCrop = () => router.navigate({ pathname: '/review/crop', params });
  const openLook = () => router.navigate({ pathname: '/review/look', params });

  const labels = messages.review.actions;
  const actions: RowAction[] = [
    { label: labels.crop, icon: 'crop-outline', onPress: openCrop },
    { label: labels.rotate, icon: 'refresh-outline', onPress: onRotate },
    { label: labels.look, icon: 'color-filter-outline', onPress: openLook },
    { label: labels.retake, icon: 'camera-outline', onPress: onRetake },
    { label: messages.common.delete, icon: 'trash-outline', tone: 'danger', onPress: onDelete },
  ];
  return (
    <ActionRow
      actions={actions.map((action) => ({ ...action, disabled: disabled || isBeingRetaken }))}
    />
  );
}
