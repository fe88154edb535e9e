import { createPreferenceStore } from './createPreferenceStore';

export type Appearance = 'system' | 'light' | 'dark';

export const useAppearanceStore = createPreferenceStore<{ appearance: Appearance }>('appearance', {
  appearance: 'system',
});
