import { HeaderBand, Screen } from '@/components/ui';
import { messages } from '@/i18n';

export default function SettingsScreen() {
  return (
    <Screen>
      <HeaderBand title={messages.common.tabs.settings} />
    </Screen>
  );
}
