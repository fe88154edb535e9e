import type { Page } from '@/core/model';
import { listTextBlocks } from '@/db/recognition';
import { useStorageQuery } from '@/hooks/useStorageQuery';

export function useTextBlocks({ id, processedPath }: Page) {
  return useStorageQuery(['textBlocks', id, processedPath], ({ database }) =>
    listTextBlocks(database, id),
  );
}
