import { Stack, useLocalSearchParams } from 'expo-router';
import { ScanDetail } from '@/components/scan/ScanDetail';
import { ScanScreen } from '@/components/scan/ScanScreen';
import { messages } from '@/i18n';

export default function ScanDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      {/* On iOS, a full-screen back gesture would compete with swiping to the previous page. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ScanScreen scanId={id} fallbackTitle={messages.scan.title}>
        {(redaction) => <ScanDetail key={id} redaction={redaction} />}
      </ScanScreen>
    </>
  );
}
