import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

/** Haptics only accompany a visible change, so a device without a vibrator is not an error. */
export function playHaptic(kind: 'selection' | 'impact'): void {
  const playback =
    kind === 'selection' ? selectionAsync() : impactAsync(ImpactFeedbackStyle.Medium);
  playback.catch(() => undefined);
}
