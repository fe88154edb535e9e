import { create } from 'zustand';
import type { AppServices } from '@/services/appServices';
import type { AppStorage } from '@/services/storage';

interface ServicesState {
  services: AppServices | null;
  storage: AppStorage | null;
}

export const useServicesStore = create<ServicesState>(() => ({ services: null, storage: null }));

export function getServices(): AppServices {
  const { services } = useServicesStore.getState();
  if (!services) throw new Error('getServices() was called before start()');
  return services;
}

export function getStorage(): AppStorage {
  const { storage } = useServicesStore.getState();
  if (!storage) throw new Error('getStorage() was called before the storage was opened');
  return storage;
}
