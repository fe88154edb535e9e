import { useState } from 'react';

/** The selection follows its page through a reorder, and falls back to the first page. */
export function useSelectedPage<Item extends { id: string }>(
  pages: readonly Item[],
  initialPageId?: string,
) {
  const [pageId, setPageId] = useState(initialPageId);
  const pageIndex = Math.max(
    0,
    pages.findIndex(({ id }) => id === pageId),
  );
  return {
    page: pages[pageIndex],
    pageIndex,
    selectPage: (index: number) => setPageId(pages[index].id),
  };
}
