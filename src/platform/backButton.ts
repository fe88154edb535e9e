import { BackHandler } from 'react-native';

/** Intercepts Android's back button until the returned function is called. The newest listener wins. */
export function addBackButtonListener(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
