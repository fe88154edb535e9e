import { Notice, ProgressIndicator } from '@/components/ui';
import { messages } from '@/i18n';
import { cancelPhotoQueue, usePhotoQueue } from '@/store/photoQueueStore';

interface PhotoQueueProgressProps {
  draftId: string;
}

export function PhotoQueueProgress({ draftId }: PhotoQueueProgressProps) {
  const { photos, completedCount, isStorageFull } = usePhotoQueue(draftId);
  if (photos.length === 0 || isStorageFull) return null;

  const progress = { completed: completedCount, total: completedCount + photos.length };
  const message = messages.review.queue.progress(progress);
  return (
    <Notice
      message={message}
      action={{ label: messages.common.cancel, onPress: () => cancelPhotoQueue(draftId) }}
    >
      <ProgressIndicator label={message} progress={progress} />
    </Notice>
  );
}
