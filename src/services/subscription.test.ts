import { expect, it, onTestFinished, vi } from 'vitest';
import { getEntitlement } from '@/db/entitlement';
import { createTestStorage } from '../../test/helpers/storage';
import { createStandInBilling } from '../../test/standIns/billing';
import { awaitBilling, cacheEntitlement } from './subscription';

const requestStatus = (state) => createStandInBilling(() => state).getStatus();

it('rejects a billing request after 8 seconds', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const onRejected = vi.fn();
  awaitBilling(requestStatus({ failure: 'timeout' })).catch(onRejected);

  await vi.advanceTimersByTimeAsync(7999);
  expect(onRejected).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalled();
});

it('keeps the cached status when billing refuses', async () => {
  const storage = await createTestStorage();
  await cacheEntitlement(storage, requestStatus({ status: 'active' }));
  await expect(cacheEntitlement(storage, requestStatus({ failure: 'reject' }))).rejects.toThrow(
    'could not be reached',
  );
  expect((await getEntitlement(storage.database)).status).toBe('active');
});

it('keeps the install id when billing answers', async () => {
  const storage = await createTestStorage();
  const { installId } = await getEntitlement(storage.database);
  expect(await cacheEntitlement(storage, requestStatus({ status: 'trial' }))).toMatchObject({
    installId,
    status: 'trial',
  });
});
