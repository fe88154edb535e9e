import { useLocalSearchParams } from 'expo-router';
import { EmptyState, QueryView, Screen, ScreenHeader } from '@/components/ui';
import { TemplateForm } from '@/components/watermarks/TemplateForm';
import { useWatermarkTemplates } from '@/hooks/useWatermarkTemplates';
import { messages } from '@/i18n';

export default function EditTemplateScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWatermarkTemplates();
  return (
    <Screen>
      <ScreenHeader title={messages.watermarks.editTitle} />
      <QueryView query={query}>
        {(templates) => {
          const template = templates.find((candidate) => candidate.id === id);
          return template ? (
            <TemplateForm template={template} />
          ) : (
            <EmptyState icon="water-outline" {...messages.watermarks.missing} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
