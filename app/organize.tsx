import { router } from 'expo-router';
import { useEffect } from 'react';
import { SuggestionList } from '@/components/organize/SuggestionList';
import { EmptyState, Screen, ScreenHeader, ScrollContent } from '@/components/ui';
import { messages } from '@/i18n';
import { clearOrganizeRun, useOrganizeStore } from '@/store/organizeStore';

export default function OrganizeScreen() {
  const { suggestions, acceptedCount } = useOrganizeStore();
  const { title, message, action } = messages.organize.finished;
  useEffect(() => clearOrganizeRun, []);
  return (
    <Screen>
      <ScreenHeader title={messages.organize.title} />
      {suggestions.length > 0 ? (
        <SuggestionList />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={title}
            message={message(acceptedCount)}
            action={{ label: action, onPress: () => router.dismissTo('/library') }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
