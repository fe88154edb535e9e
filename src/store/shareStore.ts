import { getLocales } from 'expo-localization';
import { getRegionPaper } from '@/core/export';
import type { SharePreferences } from '@/services/export/shareRequest';
import { createPreferenceStore } from './createPreferenceStore';

/** `paper` is null until the user chooses one. */
type StoredPreferences = Omit<SharePreferences, 'paper'> & {
  paper: SharePreferences['paper'] | null;
};

const useShareStore = createPreferenceStore<StoredPreferences>('share', {
  format: 'pdf',
  templateId: null,
  paper: null,
  // Upload forms that take JPEG usually ask for each side on its own.
  isIdOnOneSheet: { pdf: true, jpeg: false },
  isSearchable: true,
  hasReference: false,
  hasPassword: false,
  maxByteCount: null,
});

export function useSharePreferences(): SharePreferences {
  const { paper, ...preferences } = useShareStore();
  return { ...preferences, paper: paper ?? getRegionPaper(getLocales()[0].regionCode) };
}

export function setSharePreferences(changes: Partial<SharePreferences>): void {
  useShareStore.setState(changes);
}
