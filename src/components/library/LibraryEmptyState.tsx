import { router } from 'expo-router';
import { EmptyState } from '@/components/ui';
import type { ScanFilter } from '@/db/library';
import { messages } from '@/i18n';

interface LibraryEmptyStateProps {
  filter: ScanFilter;
  onResetFilter: () => void;
}

export function LibraryEmptyState({ filter, onResetFilter }: LibraryEmptyStateProps) {
  if (filter.mode || filter.terms?.length) {
    const { action, ...texts } = messages.library.noMatches;
    return (
      <EmptyState
        icon="search-outline"
        {...texts}
        action={{ label: action, onPress: onResetFilter }}
      />
    );
  }
  const { action, ...texts } = messages.library.empty;
  return (
    <EmptyState
      icon="documents-outline"
      {...texts}
      action={{ label: action, onPress: () => router.navigate('/') }}
    />
  );
}
