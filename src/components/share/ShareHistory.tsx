import { StyleSheet, View } from 'react-native';
import { AppText, ListRow, QueryView, SectionLabel } from '@/components/ui';
import type { ShareRecord } from '@/core/export';
import { listShares } from '@/db/shares';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { messages } from '@/i18n';
import { formatDateTime } from '@/i18n/format';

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
            shares.map((share) => (
              <ListRow
                key={share.id}
                icon={share.version === 'redacted' ? 'eye-off-outline' : 'eye-outline'}
                tone={share.version === 'redacted' ? 'success' : 'warning'}
                title={share.purpose ? history.purpose(share.purpose) : history.noWatermark}
                description={describeShare(share)}
              />
            ))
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
