import { Button, Notice } from '@/components/ui';
import { messages } from '@/i18n';
import {
  cancelPhotoQueue,
  dismissRejections,
  processPhotoQueue,
  usePhotoQueue,
} from '@/store/photoQueueStore';

interface PhotoQueueErrorsProps {
  draftId: string;
}

/** Reports photos that are waiting for free storage, and files that could not be used. */
export function PhotoQueueErrors({ draftId }: PhotoQueueErrorsProps) {
  const { photos, rejections, isStorageFull } = usePhotoQueue(draftId);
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
