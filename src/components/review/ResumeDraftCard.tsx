import { router, useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, StoredImage } from '@/components/ui';
import { listUnsavedDrafts, type DraftSummary } from '@/db/drafts';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { getDiscardPrompt } from '@/hooks/useDraftGuard';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { messages } from '@/i18n';
import { formatDateTime } from '@/i18n/format';
import { discardDraft } from '@/services/drafts';
import { radii, usePalette } from '@/theme';

interface DraftCardProps {
  draft: DraftSummary;
}

/** Offers each draft that was open when the app was closed. Renders nothing when there is none. */
export function ResumeDraftCard() {
  // While another screen is on top, the draft that is being worked on must not be offered.
  const { data: drafts = [] } = useStorageQuery(
    ['unsavedDrafts'],
    ({ database }) => listUnsavedDrafts(database),
    { enabled: useIsFocused() },
  );
  return drafts.map((draft) => <DraftCard key={draft.id} draft={draft} />);
}

function DraftCard({ draft }: DraftCardProps) {
  const palette = usePalette();
  const discard = useStorageMutation(discardDraft);
  const { title, editTitle, summary, action } = messages.review.resume;

  async function handleDiscard() {
    if (await confirmDiscard(getDiscardPrompt(draft))) discard.mutate(draft.id);
  }

  return (
    <Card style={{ borderColor: palette.warning }}>
      <View style={styles.row}>
        <StoredImage
          path={draft.previewPath}
          contentFit="contain"
          style={[styles.thumbnail, { backgroundColor: palette.control }]}
        />
        <View style={styles.fill}>
          <AppText variant="titleSmall">{draft.scanId ? editTitle : title}</AppText>
          <AppText variant="bodySmall" color="secondaryText" numberOfLines={2}>
            {summary(draft.scanTitle ?? messages.common.modes[draft.mode], draft.pageCount)}
          </AppText>
          <AppText variant="bodySmall" color="secondaryText">
            {formatDateTime(draft.createdAt)}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          label={messages.common.discard}
          variant="neutral"
          onPress={handleDiscard}
          style={styles.fill}
        />
        <Button
          label={action}
          onPress={() => router.navigate({ pathname: '/review', params: { draftId: draft.id } })}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumbnail: { width: 48, height: 60, borderRadius: radii.thumbnail },
  fill: { flex: 1 },
});
