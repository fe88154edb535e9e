import { messages } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={messages.common.errors.title}
      message={getErrorMessage(error)}
      action={{ label: messages.common.retry, onPress: onRetry }}
    />
  );
}
