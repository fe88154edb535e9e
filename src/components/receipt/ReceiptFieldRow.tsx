import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, PromptDialog, Touchable } from '@/components/ui';
import type { ReceiptFields } from '@/core/model';
import { messages } from '@/i18n';
import { editReceiptFields, receiptFieldSchema } from '@/services/receipts';
import { getStorage } from '@/store/servicesStore';
import { TOUCH_TARGET } from '@/theme';

interface ReceiptFieldRowProps {
  scanId: string;
  name: keyof ReceiptFields;
  value: string;
}

export function ReceiptFieldRow({ scanId, name, value }: ReceiptFieldRowProps) {
  const [isEditing, setIsEditing] = useState(false);
  const label = messages.receipt.fields[name];
  const editLabel = messages.receipt.editField(label);
  return (
    <>
      <Touchable
        accessibilityHint={editLabel}
        onPress={() => setIsEditing(true)}
        style={styles.row}
      >
        <AppText color="secondaryText">{label}</AppText>
        <AppText variant="titleSmall" color={value ? 'text' : 'brandText'} style={styles.value}>
          {value || messages.receipt.emptyValue}
        </AppText>
        <Icon name="pencil" size={16} color="secondaryText" />
      </Touchable>
      {isEditing && (
        <PromptDialog
          title={editLabel}
          label={label}
          schema={receiptFieldSchema}
          initialValue={value}
          onSubmit={(newValue) => editReceiptFields(getStorage(), scanId, { [name]: newValue })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
  },
  value: { flex: 1, textAlign: 'right' },
});
