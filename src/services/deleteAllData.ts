import { updateLockEnabled } from '@/db/lockSettings';
import { deleteUserContentRows } from '@/db/tables';
import { commitRows, type AppStorage } from './storage';

export function deleteAllData(storage: AppStorage): Promise<void> {
  return commitRows(storage, async (tx) => {
    await deleteUserContentRows(tx);
    await updateLockEnabled(tx, false);
  });
}
