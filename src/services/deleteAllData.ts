import { deleteUserContentRows } from '@/db/tables';
import { commitRows, type AppStorage } from './storage';

export function deleteAllData(storage: AppStorage): Promise<void> {
  return commitRows(storage, deleteUserContentRows);
}
