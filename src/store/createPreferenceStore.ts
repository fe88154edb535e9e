import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const resetCallbacks: (() => void)[] = [];

/**
 * A zustand store that persists in AsyncStorage. It must hold no text that the user typed or
 * scanned: only SQLite erases deleted bytes.
 */
export function createPreferenceStore<State extends object>(name: string, defaults: State) {
  const useStore = create<State>()(
    persist(() => defaults, { name, version: 1, storage: createJSONStorage(() => AsyncStorage) }),
  );
  resetCallbacks.push(() => useStore.setState(defaults));
  return useStore;
}

export async function resetPreferences(): Promise<void> {
  resetCallbacks.forEach((reset) => reset());
  await AsyncStorage.clear();
}
