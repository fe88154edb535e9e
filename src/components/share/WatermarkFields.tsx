import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { AppText, Chip, FormTextField } from '@/components/ui';
import { hasPlaceholder, type WatermarkTemplate } from '@/core/watermark';
import { messages } from '@/i18n';
import type { ShareFormValues } from '@/services/export/shareRequest';
import { TOUCH_TARGET } from '@/theme';
import { RecipientField } from './RecipientField';
import { TemplatePickerSheet } from './TemplatePickerSheet';

interface WatermarkFieldsProps {
  templates: WatermarkTemplate[];
  template: WatermarkTemplate;
  onSelectTemplate: (template: WatermarkTemplate) => void;
}

export function WatermarkFields({ templates, template, onSelectTemplate }: WatermarkFieldsProps) {
  const { control } = useFormContext<ShareFormValues>();
  const { value: hasWatermark, onChange } = useController({ control, name: 'hasWatermark' }).field;
  const [isPickerOpen, setPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setPickerOpen(true);
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="titleSmall" aria-hidden>
          {messages.share.watermark}
        </AppText>
        <View style={styles.template}>
          {hasWatermark && (
            <Chip
              icon="water-outline"
              label={template.name}
              accessibilityLabel={messages.share.templatePicker.open(template.name)}
              onPress={openPicker}
            />
          )}
        </View>
        <Switch
          accessibilityLabel={messages.share.watermark}
          value={hasWatermark}
          onValueChange={onChange}
          style={styles.switch}
        />
      </View>
      {hasWatermark && (
        <View style={styles.fields}>
          <FormTextField
            control={control}
            name="purpose"
            {...messages.share.purpose}
            autoCapitalize="none"
            autoComplete="off"
            returnKeyType="done"
            selectTextOnFocus
          />
          {hasPlaceholder(template.pattern, 'recipient') && <RecipientField />}
        </View>
      )}
      {isPickerOpen && (
        <TemplatePickerSheet
          templates={templates}
          selectedId={template.id}
          onSelect={onSelectTemplate}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: 2 },
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  template: { flex: 1, alignItems: 'flex-end' },
  switch: { alignSelf: 'center' },
  fields: { gap: 10 },
});
