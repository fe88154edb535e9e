import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import type { Progress } from '@/core/task';
import { messages } from '@/i18n';
import type { ShareFormValues } from '@/services/export/shareRequest';
import type { ShareSubject } from '@/services/export/shareSubjects';

interface ShareButtonProps {
  subjects: ShareSubject[];
  isSharing: boolean;
  progress: Progress | null;
  onShare: () => void;
  onCancel: () => void;
}

export function ShareButton({
  subjects,
  isSharing,
  progress,
  onShare,
  onCancel,
}: ShareButtonProps) {
  const version = useWatch<ShareFormValues, 'version'>({ name: 'version' });

  function getLabel(): string {
    if (!isSharing) return messages.share.submit;
    if (progress) return messages.share.progress(progress);
    const isWaiting =
      version === 'redacted' &&
      subjects.some((subject) => subject.hidesAutomatically && subject.pendingPageCount > 0);
    return isWaiting ? messages.share.waitingForRecognition : messages.share.preparing;
  }

  return (
    <View style={styles.row}>
      <Button
        label={getLabel()}
        icon="share-outline"
        loading={isSharing}
        progress={progress ? progress.completed / progress.total : 0}
        onPress={onShare}
        style={styles.share}
      />
      {isSharing && <Button label={messages.common.cancel} variant="neutral" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  share: { flex: 1 },
});
