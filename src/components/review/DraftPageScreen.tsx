import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import type { Draft, DraftPage } from '@/core/capture';
import { DraftScreen } from './DraftScreen';

export interface PageEditorProps {
  draft: Draft;
  page: DraftPage;
}

interface DraftPageScreenProps {
  Editor: ComponentType<PageEditorProps>;
}

/** The root of every route that edits one page of a draft. */
export function DraftPageScreen({ Editor }: DraftPageScreenProps) {
  const { draftId, pageId } = useLocalSearchParams<{ draftId?: string; pageId?: string }>();
  return (
    <DraftScreen draftId={draftId}>
      {(draft) => {
        const page = draft.pages.find(({ id }) => id === pageId);
        if (!page) return <Redirect href={{ pathname: '/review', params: { draftId } }} />;
        return <Editor draft={draft} page={page} />;
      }}
    </DraftScreen>
  );
}
