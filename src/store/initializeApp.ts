import type { AppStorage } from '@/services/storage';
import { initializeLock } from './lockStore';
import { invalidateStorageQueries } from './queryClient';
import { useServicesStore } from './servicesStore';
import { loadCachedEntitlement } from './subscriptionStore';

/** Loads what the first screen needs, and nothing else. */
export async function initializeApp(storage: AppStorage): Promise<AppStorage> {
  storage.database.addCommitListener(invalidateStorageQueries);
  useServicesStore.setState({ storage });
  await Promise.all([initializeLock(storage), loadCachedEntitlement()]);
  return storage;
}
