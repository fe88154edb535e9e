import { openStorage } from '@/services/openStorage';
import type { AppStorage } from '@/services/storage';
import { invalidateStorageQueries } from './queryClient';
import { useServicesStore } from './servicesStore';
import { loadCachedEntitlement } from './subscriptionStore';

/** Loads what the first screen needs, and nothing else. */
export async function initializeApp(): Promise<AppStorage> {
  const storage = await openStorage();
  storage.database.addCommitListener(invalidateStorageQueries);
  useServicesStore.setState({ storage });
  await loadCachedEntitlement();
  return storage;
}
