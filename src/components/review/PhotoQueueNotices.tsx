import { Button, Notice, ProgressIndicator } from '@/components/ui';
import { messages } from '@/i18n';
import {
  cancelPhotoQueue,
  dismissRejections,
  processPhotoQueue,
  usePhotoQueue,
} from '@/store/photoQueueStore';

interface PhotoQueueNoticesProps {
  draftId: string;
}

export function PhotoQueueNotices({ draftId }: PhotoQueueNoticesProps) {
  const { photos, completedCount, rejections, isStorageFull } = usePhotoQueue(draftId);
  const progress = { completed: completedCount, total: completedCount + photos.length };
  const text = messages.review.queue;
  return (
    <>
      {isStorageFull && (
        <Notice
          tone="danger"
          message={text.storageFull(photos.length)}
          action={{ label: messages.common.retry, onPress: () => processPhotoQueue(draftId) }}
        >
          <Button
            label={text.discardWaiting(photos.length)}
            variant="neutral"
            onPress={() => cancelPhotoQueue(draftId)}
          />
        </Notice>
      )}
      {!isStorageFull && photos.length > 0 && (
        <Notice
          message={text.progress(progress)}
          action={{ label: messages.common.cancel, onPress: () => cancelPhotoQueue(draftId) }}
        >
          <ProgressIndicator label={text.progress(progress)} progress={progress} />
        </Notice>
      )}
      {rejections.length > 0 && (
        <Notice
          tone="danger"
          message={rejections.join('\n')}
          action={{ label: text.dismiss, onPress: () => dismissRejections(draftId) }}
        />
      )}
    </>
  );
}
