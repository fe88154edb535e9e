import type { LockSettings } from '@/core/lock';
import type { SqlReader, Transaction } from './database';
import type { StoredRow } from './rows';

export async function getLockSettings(reader: SqlReader): Promise<LockSettings> {
  const [row] = await reader.getAll<StoredRow<LockSettings>>(
    'SELECT lockEnabled, lockGraceSeconds FROM settings',
  );
  return { ...row, lockEnabled: Boolean(row.lockEnabled) };
}

export async function updateLockEnabled(tx: Transaction, lockEnabled: boolean): Promise<void> {
  await tx.run('UPDATE settings SET lockEnabled = ?', [Number(lockEnabled)]);
}
