import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, ListRow, Sheet } from '@/components/ui';
import type { WatermarkTemplate } from '@/core/watermark';
import { messages } from '@/i18n';

interface TemplatePickerSheetProps {
  templates: WatermarkTemplate[];
  selectedId: string;
  onSelect: (template: WatermarkTemplate) => void;
  onClose: () => void;
}

export function TemplatePickerSheet({
  templates,
  selectedId,
  onSelect,
  onClose,
}: TemplatePickerSheetProps) {
  const { title, manage } = messages.share.templatePicker;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={manage}
          variant="tonal"
          onPress={() => router.push('/settings/watermarks')}
        />
      }
    >
      <View role="radiogroup" aria-label={title} style={styles.list}>
        {templates.map((template) => (
          <ListRow
            key={template.id}
            title={template.name}
            description={template.pattern}
            selected={template.id === selectedId}
            onPress={() => {
              onSelect(template);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
