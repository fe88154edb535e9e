import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

export function openCameraSettings(): Promise<void> {
  return openSettings();
}

/** Calls `listener` when the user comes back from the settings with access granted. */
export function addCameraGrantListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', async (state) => {
    if (state === 'active' && (await Camera.getCameraPermissionsAsync()).granted) listener();
  });
  return () => subscription.remove();
}
