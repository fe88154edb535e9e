import { HeaderBand, Screen } from '@/components/ui';
import { messages } from '@/i18n';

export default function LibraryScreen() {
  return (
    <Screen>
      <HeaderBand title={messages.common.tabs.library} />
    </Screen>
  );
}
