import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { SheetImage } from '@/components/share/SheetImage';
import { Card, LoadingState, Notice } from '@/components/ui';
import type { WatermarkTemplate } from '@/core/watermark';
import { waitFor } from '@/core/task';
import { messages } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { renderTemplatePreview, SAMPLE_CARD_SIZE } from '@/services/export/templatePreview';

interface TemplatePreviewProps {
  template: WatermarkTemplate;
}

const DEBOUNCE_MS = 150;

export function TemplatePreview({ template }: TemplatePreviewProps) {
  const { data: sheet, error } = useQuery({
    queryKey: ['templatePreview', template],
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      await waitFor(DEBOUNCE_MS, signal);
      return renderTemplatePreview(template, signal);
    },
  });
  return (
    <Card style={styles.card}>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      {!error && !sheet && <LoadingState />}
      {sheet && <SheetImage sheet={sheet} label={messages.watermarks.preview.label} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: SAMPLE_CARD_SIZE.width / SAMPLE_CARD_SIZE.height,
    alignSelf: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
