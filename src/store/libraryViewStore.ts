import type { ScanOrder } from '@/db/library';
import { createPreferenceStore } from './createPreferenceStore';

interface LibraryViewState {
  order: ScanOrder;
  layout: 'list' | 'grid';
}

export const useLibraryViewStore = createPreferenceStore<LibraryViewState>('libraryView', {
  order: 'newest',
  layout: 'list',
});
