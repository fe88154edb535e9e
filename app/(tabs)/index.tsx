import { HeaderBand, Screen } from '@/components/ui';
import { messages } from '@/i18n';

export default function HomeScreen() {
  return (
    <Screen>
      <HeaderBand title={messages.common.tabs.home} />
    </Screen>
  );
}
