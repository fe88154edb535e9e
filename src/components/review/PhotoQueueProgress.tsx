import { Notice, ProgressIndicator } from '@/components/ui';
import { confirmCancelPhotoQueue } from '@/hooks/confirmCancelPhotoQueue';
import { messages } from '@/i18n';
import { usePhotoQueue } from '@/store/photoQueueStore';

interface PhotoQueueProgressProps {
  draftId: string;
}

export function PhotoQueueProgress({ draftId }: PhotoQueueProgressProps) {
  const { photos, completedCount, pauseReason } = usePhotoQueue(draftId);
  if (photos.length === 0 || pauseReason) return null;

  const progress = { completed: completedCount, total: completedCount + photos.length };
  const message = messages.review.queue.progress(progress);
  return (
    <Notice
      message={message}
      action={{ label: messages.common.cancel, onPress: () => confirmCancelPhotoQueue(draftId) }}
    >
      {progress.total > 1 && <ProgressIndicator label={message} progress={progress} />}
    </Notice>
  );
}
