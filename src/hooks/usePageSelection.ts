import { useState } from 'react';
import type { DraftPage } from '@/core/capture';

/** The selection follows a page that moves, and keeps its index when the page is retaken or deleted. */
export function usePageSelection(pages: DraftPage[]) {
  const [selection, setSelection] = useState<{ index: number; pageId?: string }>({ index: 0 });
  const selectedPage =
    pages.find(({ id }) => id === selection.pageId) ?? pages.at(selection.index) ?? pages.at(-1);

  /** `index` may be that of a page that has not been added yet. */
  function selectPage(index: number, pageId = pages.at(index)?.id) {
    setSelection({ index, pageId });
  }
  return { selectedPage, selectPage };
}
