import { Platform } from 'react-native';

/** Makes a browser ask before a reload or a closed tab, until the returned function is called. */
export function enableUnloadWarning(): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  const requestWarning = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', requestWarning);
  return () => window.removeEventListener('beforeunload', requestWarning);
}
