import { listFolders } from '@/db/folders';
import { useStorageQuery } from './useStorageQuery';

export function useFolders() {
  return useStorageQuery(['folders'], ({ database }) => listFolders(database));
}
