import { useLocalSearchParams } from 'expo-router';
import { DraftCapture } from '@/components/capture/DraftCapture';
import { DraftScreen } from '@/components/review/DraftScreen';

type CaptureParams = { draftId?: string; replacedPageId?: string; from?: 'review' };

export default function CaptureRoute() {
  const { draftId, replacedPageId, from } = useLocalSearchParams<CaptureParams>();
  return (
    <DraftScreen draftId={draftId}>
      {(draft) => (
        <DraftCapture
          draft={draft}
          replacedPageId={replacedPageId}
          isOpenedFromReview={from === 'review'}
        />
      )}
    </DraftScreen>
  );
}
