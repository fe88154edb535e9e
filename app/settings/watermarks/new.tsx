import { useState } from 'react';
import { Screen, ScreenHeader } from '@/components/ui';
import { TemplateForm } from '@/components/watermarks/TemplateForm';
import { messages } from '@/i18n';
import { createBlankTemplate } from '@/services/export/watermarkTemplates';

export default function NewTemplateScreen() {
  const [template] = useState(createBlankTemplate);
  return (
    <Screen>
      <ScreenHeader title={messages.watermarks.newTitle} />
      <TemplateForm template={template} />
    </Screen>
  );
}
