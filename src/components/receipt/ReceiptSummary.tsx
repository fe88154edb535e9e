import { StyleSheet, View } from 'react-native';
import { Card, QueryView, SectionLabel } from '@/components/ui';
import { getReceiptFields } from '@/db/scanFields';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { messages } from '@/i18n';
import { ReceiptFieldRow } from './ReceiptFieldRow';

interface ReceiptSummaryProps {
  scanId: string;
}

const FIELD_NAMES = ['merchant', 'date', 'total'] as const;

export function ReceiptSummary({ scanId }: ReceiptSummaryProps) {
  const fieldsQuery = useStorageQuery(['receiptFields', scanId], ({ database }) =>
    getReceiptFields(database, scanId),
  );
  return (
    <View style={styles.section}>
      <SectionLabel>{messages.receipt.section}</SectionLabel>
      <QueryView query={fieldsQuery}>
        {(fields) => (
          <Card style={styles.card}>
            {FIELD_NAMES.map((name) => (
              <ReceiptFieldRow key={name} scanId={scanId} name={name} value={fields[name]} />
            ))}
          </Card>
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  card: { paddingVertical: 4, gap: 0 },
});
