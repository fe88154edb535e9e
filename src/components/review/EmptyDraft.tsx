import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState, ScrollContent } from '@/components/ui';
import { messages } from '@/i18n';
import { usePhotoQueue } from '@/store/photoQueueStore';
import { GUTTER, usePalette } from '@/theme';

interface EmptyDraftProps {
  draftId: string;
  onAddPage: () => void;
}

/** Fills the page area while the draft has no stored page. */
export function EmptyDraft({ draftId, onAddPage }: EmptyDraftProps) {
  const palette = usePalette();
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
  if (!pauseReason) {
    // Unlike Paper's, this indicator never animates on the JavaScript thread, which the import needs.
    return (
      <ActivityIndicator
        size="large"
        color={palette.onViewer}
        aria-label={messages.common.loading}
        style={styles.content}
      />
    );
  }
  const { uri, name } = photos[0].source;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={name}
      cachePolicy="none"
      contentFit="contain"
      style={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, margin: GUTTER },
});
