import { Button, Notice } from '@/components/ui';
import { confirmCancelPhotoQueue } from '@/hooks/confirmCancelPhotoQueue';
import { messages } from '@/i18n';
import {
  discardFailedPhoto,
  dismissRejections,
  processPhotoQueue,
  usePhotoQueue,
} from '@/store/photoQueueStore';

interface PhotoQueueErrorsProps {
  draftId: string;
}

/** Reports a paused queue, and files that could not be used. */
export function PhotoQueueErrors({ draftId }: PhotoQueueErrorsProps) {
  const { photos, rejections, pauseReason } = usePhotoQueue(draftId);
  const text = messages.review.queue;
  const retryAction = { label: messages.common.retry, onPress: () => processPhotoQueue(draftId) };
  return (
    <>
      {pauseReason === 'storageFull' && (
        <Notice tone="danger" message={text.storageFull(photos.length)} action={retryAction}>
          <Button
            label={text.discardWaiting(photos.length)}
            variant="neutral"
            onPress={() => confirmCancelPhotoQueue(draftId)}
          />
        </Notice>
      )}
      {pauseReason === 'failure' && (
        <Notice tone="danger" message={text.failed(photos[0].source.name)} action={retryAction}>
          <Button
            label={text.discardWaiting(1)}
            variant="neutral"
            onPress={() => discardFailedPhoto(draftId)}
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
