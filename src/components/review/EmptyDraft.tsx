import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { EmptyState, LoadingState, ScrollContent } from '@/components/ui';
import { messages } from '@/i18n';
import { usePhotoQueue } from '@/store/photoQueueStore';
import { GUTTER } from '@/theme';

interface EmptyDraftProps {
  draftId: string;
  onAddPage: () => void;
}

/** Fills the page area while the draft has no stored page. */
export function EmptyDraft({ draftId, onAddPage }: EmptyDraftProps) {
  const { photos, pauseReason } = usePhotoQueue(draftId);
  if (photos.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="documents-outline"
          {...messages.review.empty}
          action={{ label: messages.review.actions.addPage, onPress: onAddPage }}
        />
      </ScrollContent>
    );
  }
  if (!pauseReason) return <LoadingState />;
  const { uri, name } = photos[0].source;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={name}
      cachePolicy="none"
      contentFit="contain"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, margin: GUTTER },
});
