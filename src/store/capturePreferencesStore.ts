import { createPreferenceStore } from './createPreferenceStore';

export const useCapturePreferencesStore = createPreferenceStore('capture', {
  isAutoCaptureOn: true,
});
