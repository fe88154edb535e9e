import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '@/components/app/AppProviders';
import { LockGate } from '@/components/lock/LockGate';
import { createStorage } from '@/services/storage';
import { initializeApp } from '@/store/initializeApp';
import { queryClient } from '@/store/queryClient';
import { useServicesStore } from '@/store/servicesStore';
import { openSqlConnection } from '../helpers/sqlite';
import { createStandInEngines } from '../standIns/recognition';

function createMemoryFileStore() {
  const contents = new Map();
  return {
    write: async (path, bytes) => void contents.set(path, bytes),
    read: async (path) => contents.get(path),
    remove: async (path) => void contents.delete(path),
    listPaths: async () => [...contents.keys()],
    getUri: async (path) => `file:///scans/${path}`,
  };
}

function AppWrapper({ children }) {
  return (
    <AppProviders>
      <LockGate>{children}</LockGate>
    </AppProviders>
  );
}

/** Renders the real routes at `url` on real SQLite, after `seed(storage)` has run. */
export async function renderApp(url, { seed, services } = {}) {
  queryClient.clear();
  const storage = await createStorage(openSqlConnection(), createMemoryFileStore());
  useServicesStore.setState({
    storage,
    services: { recognitionEngines: createStandInEngines({}), ...services },
  });
  await seed?.(storage);
  await initializeApp(storage);
  renderRouter('app', { initialUrl: url, wrapper: AppWrapper });
  return storage;
}
