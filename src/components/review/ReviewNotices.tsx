import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '@/components/ui';
import type { QualityIssue } from '@/core/photos';
import { messages } from '@/i18n';
import { contentColumn } from '@/theme';
import { PhotoQueueErrors } from './PhotoQueueErrors';
import { PhotoQueueProgress } from './PhotoQueueProgress';

interface ReviewNoticesProps {
  draftId: string;
  qualityIssues: QualityIssue[];
  needsBackSide: boolean;
  onRetake: () => void;
  onAddBackSide: () => void;
}

export function ReviewNotices({
  draftId,
  qualityIssues,
  needsBackSide,
  onRetake,
  onAddBackSide,
}: ReviewNoticesProps) {
  const text = messages.review;
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      <PhotoQueueProgress draftId={draftId} />
      <PhotoQueueErrors draftId={draftId} />
      {qualityIssues.length > 0 && (
        <Notice
          tone="warning"
          message={qualityIssues.map((issue) => text.qualityIssues[issue]).join(' ')}
          action={{ label: text.retakePage, onPress: onRetake }}
        />
      )}
      {needsBackSide && (
        <Notice
          message={text.backMissing}
          action={{ label: text.actions.addBack, onPress: onAddBackSide }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: '55%' },
  content: { ...contentColumn, gap: 8, paddingHorizontal: 8, paddingTop: 8 },
});
