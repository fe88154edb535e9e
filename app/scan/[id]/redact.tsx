import { Stack, useLocalSearchParams } from 'expo-router';
import { RedactionEditor } from '@/components/redact/RedactionEditor';
import { ScanScreen } from '@/components/scan/ScanScreen';
import { messages } from '@/i18n';

export default function RedactRoute() {
  const { id, pageId } = useLocalSearchParams<{ id: string; pageId?: string }>();
  return (
    <>
      {/* On iOS, the back gesture would compete with drawing a box from the left edge. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScanScreen scanId={id} fallbackTitle={messages.redact.title}>
        {(redaction) => <RedactionEditor key={id} redaction={redaction} initialPageId={pageId} />}
      </ScanScreen>
    </>
  );
}
