import { router } from 'expo-router';
import { EmptyState, Screen } from '@/components/ui';
import { messages } from '@/i18n';

export default function NotFoundScreen() {
  const { title, message, goHome } = messages.common.notFound;
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={title}
        message={message}
        action={{ label: goHome, onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
