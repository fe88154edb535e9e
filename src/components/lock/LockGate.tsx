import { useEffect, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { deviceLock } from '@/platform/deviceLock';
import {
  handleAppBackground,
  handleAppForeground,
  useLockSettingsStore,
  useLockStore,
} from '@/store/lockStore';
import { LockScreen } from './LockScreen';

/** Keeps the screens mounted but hidden while locked, so unlocking returns to the last screen. */
export function LockGate({ children }: PropsWithChildren) {
  const { lockEnabled } = useLockSettingsStore();
  const { isLocked, hasUnlocked, backgroundedAt } = useLockStore();

  // Not `inactive`: the Face ID prompt itself makes the app inactive.
  useAppStateListener('background', handleAppBackground);
  useAppStateListener('active', handleAppForeground);
  useEffect(() => {
    void deviceLock.setSwitcherProtection?.(lockEnabled);
  }, [lockEnabled]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[
          styles.content,
          backgroundedAt !== null && styles.backgrounded,
          isLocked && styles.locked,
        ]}
      >
        {hasUnlocked && children}
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // The system shows the last frame on return, before the grace period has been checked.
  backgrounded: { opacity: 0 },
  // On iOS, `display: 'none'` unmounts the native views and detaches their gesture recognizers.
  locked:
    Platform.OS === 'ios'
      ? { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' }
      : { display: 'none' },
});
