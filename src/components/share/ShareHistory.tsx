import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, ListRow, QueryView, SectionLabel } from '@/components/ui';
import type { ShareRecord } from '@/core/export';
import { listShares } from '@/db/shares';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { messages } from '@/i18n';
import { formatDateTime } from '@/i18n/format';
import { removeShareRecords } from '@/services/export/shareRecords';
import { requestConfirmation } from '@/store/confirmationStore';

interface ShareHistoryProps {
  scanId: string;
}

const { history } = messages.share;

function describeShare({ sharedAt, version, method, recipient, reference }: ShareRecord): string {
  const facts = [
    messages.share.versions[version],
    messages.share.methods[method],
    reference && messages.share.reference(reference),
  ];
  const lines = [
    recipient && history.recipient(recipient),
    formatDateTime(sharedAt),
    facts.filter(Boolean).join(' · '),
  ];
  return lines.filter(Boolean).join('\n');
}

function ShareRow({ share }: { share: ShareRecord }) {
  const removal = useStorageMutation(removeShareRecords);
  const title = share.purpose ? history.purpose(share.purpose) : history.noWatermark;
  const isRedacted = share.version === 'redacted';

  async function handleRemove() {
    if (await requestConfirmation({ ...history.removePrompt, destructive: true })) {
      removal.mutate([share]);
    }
  }

  return (
    <ListRow
      icon={isRedacted ? 'eye-off-outline' : 'eye-outline'}
      tone={isRedacted ? 'success' : 'warning'}
      title={title}
      description={describeShare(share)}
      trailing={
        <IconButton
          icon="close"
          variant="subtle"
          label={history.remove(title)}
          onPress={handleRemove}
        />
      }
    />
  );
}

export function ShareHistory({ scanId }: ShareHistoryProps) {
  const query = useStorageQuery(['shares', scanId], ({ database }) => listShares(database, scanId));
  return (
    <View style={styles.section}>
      <SectionLabel>{history.title}</SectionLabel>
      <QueryView query={query}>
        {(shares) =>
          shares.length === 0 ? (
            <AppText variant="bodySmall" color="secondaryText" style={styles.emptyMessage}>
              {history.empty}
            </AppText>
          ) : (
            shares.map((share) => <ShareRow key={share.id} share={share} />)
          )
        }
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  emptyMessage: { marginHorizontal: 4 },
});
