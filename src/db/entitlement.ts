import type { Entitlement } from '@/core/model';
import type { SqlReader, Transaction } from './database';

export async function getEntitlement(reader: SqlReader): Promise<Entitlement> {
  const [entitlement] = await reader.getAll<Entitlement>('SELECT * FROM entitlement');
  return entitlement;
}

/** `installId` is created with the database and never changes. */
export async function updateEntitlement(
  tx: Transaction,
  { status, plan, expiresAt, lastCheckedAt }: Entitlement,
): Promise<void> {
  await tx.run('UPDATE entitlement SET status = ?, plan = ?, expiresAt = ?, lastCheckedAt = ?', [
    status,
    plan,
    expiresAt,
    lastCheckedAt,
  ]);
}
