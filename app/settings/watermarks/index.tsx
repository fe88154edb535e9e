import { router } from 'expo-router';
import { Button, Notice, QueryView, Screen, ScreenHeader, ScrollContent } from '@/components/ui';
import { TemplateRow } from '@/components/watermarks/TemplateRow';
import { useWatermarkTemplates } from '@/hooks/useWatermarkTemplates';
import { messages } from '@/i18n';

export default function WatermarksScreen() {
  const query = useWatermarkTemplates();
  return (
    <Screen>
      <ScreenHeader title={messages.watermarks.title} />
      <ScrollContent>
        <Notice message={messages.watermarks.introduction} />
        <QueryView query={query}>
          {(templates) =>
            templates.map((template) => <TemplateRow key={template.id} template={template} />)
          }
        </QueryView>
        <Button
          label={messages.watermarks.add}
          icon="add"
          onPress={() => router.push('/settings/watermarks/new')}
        />
      </ScrollContent>
    </Screen>
  );
}
