import { useLocalSearchParams } from 'expo-router';
import { DraftReview } from '@/components/review/DraftReview';
import { DraftScreen } from '@/components/review/DraftScreen';

export default function ReviewRoute() {
  const { draftId, backSide } = useLocalSearchParams<{ draftId?: string; backSide?: 'skipped' }>();
  return (
    <DraftScreen draftId={draftId}>
      {(draft) => <DraftReview draft={draft} isBackSideSkipped={backSide === 'skipped'} />}
    </DraftScreen>
  );
}
