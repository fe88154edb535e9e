import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { EmptyState, QueryView, Screen } from '@/components/ui';
import type { Draft } from '@/core/capture';
import { getDraft } from '@/db/drafts';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { messages } from '@/i18n';
import { DRAFT_QUERY_KEY } from '@/store/draftQuery';
import { restorePhotoQueue } from '@/store/photoQueueStore';
import { showErrorToast } from '@/store/toastStore';

interface DraftScreenProps {
  draftId?: string;
  children: (draft: Draft) => ReactNode;
}

/** The root of every route that works on a draft. */
export function DraftScreen({ draftId = '', children }: DraftScreenProps) {
  const query = useStorageQuery([DRAFT_QUERY_KEY, draftId], ({ database }) =>
    getDraft(database, draftId),
  );
  // Save and Discard delete the draft while its screen is still animating out.
  const [lastDraft, setLastDraft] = useState<Draft | null>(null);
  if (query.data && query.data !== lastDraft) setLastDraft(query.data);

  useEffect(() => {
    restorePhotoQueue(draftId).catch(showErrorToast);
  }, [draftId]);

  return (
    <Screen>
      <QueryView query={query}>
        {() =>
          lastDraft ? (
            children(lastDraft)
          ) : (
            <EmptyState
              icon="document-outline"
              title={messages.common.notFound.title}
              message={messages.review.unavailable}
              action={{
                label: messages.common.notFound.goHome,
                onPress: () => router.dismissTo('/'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
