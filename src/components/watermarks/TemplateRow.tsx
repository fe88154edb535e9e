import { router } from 'expo-router';
import { IconButton, ListRow } from '@/components/ui';
import type { WatermarkTemplate } from '@/core/watermark';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { messages } from '@/i18n';
import { DEFAULT_TEMPLATE, removeWatermarkTemplate } from '@/services/export/watermarkTemplates';
import { requestConfirmation } from '@/store/confirmationStore';

interface TemplateRowProps {
  template: WatermarkTemplate;
}

export function TemplateRow({ template: { id, name, pattern } }: TemplateRowProps) {
  const removal = useStorageMutation(removeWatermarkTemplate);

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: messages.watermarks.deletePrompt.title(name),
      message: messages.watermarks.deletePrompt.message,
      confirmLabel: messages.common.delete,
      destructive: true,
    });
    if (isConfirmed) removal.mutate(id);
  }

  return (
    <ListRow
      icon="water-outline"
      title={name}
      description={pattern}
      onPress={() => router.push(`/settings/watermarks/${id}`)}
      trailing={
        id !== DEFAULT_TEMPLATE.id && (
          <IconButton
            icon="trash-outline"
            variant="danger"
            label={messages.watermarks.delete(name)}
            onPress={handleDelete}
          />
        )
      }
    />
  );
}
