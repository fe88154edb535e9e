import pTimeout from 'p-timeout';
import { UserFacingError } from '@/core/errors';
import type { Entitlement } from '@/core/model';
import { getEntitlement, updateEntitlement } from '@/db/entitlement';
import { messages } from '@/i18n';
import { commitRows, type AppStorage } from './storage';

const BILLING_TIMEOUT_MS = 8000;

/** Reports a slow, unreachable or refused billing request as one error. */
export async function awaitBilling<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await pTimeout(request, { milliseconds: BILLING_TIMEOUT_MS });
  } catch (cause) {
    throw new UserFacingError(messages.subscription.unreachable, { cause });
  }
}

/** Caches the billing service's answer. On failure the cached entitlement is unchanged. */
export async function cacheEntitlement(
  storage: AppStorage,
  request: Promise<Entitlement>,
): Promise<Entitlement> {
  const entitlement = await awaitBilling(request);
  return commitRows(storage, async (tx) => {
    await updateEntitlement(tx, entitlement);
    return getEntitlement(tx);
  });
}
