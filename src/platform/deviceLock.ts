import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { messages } from '@/i18n';
import type { DeviceLock } from './deviceLock.types';

const MAX_BLUR_INTENSITY = 1;

async function authenticate(): Promise<boolean> {
  const result = await authenticateAsync({
    promptMessage: messages.lock.prompt,
    disableDeviceFallback: false,
  });
  return result.success;
}

export const deviceLock: DeviceLock = {
  // Unlike isEnrolledAsync, the enrolled level counts a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  enroll: authenticate,
  authenticate,
  setSwitcherProtection(enabled) {
    if (Platform.OS === 'android')
      return enabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return enabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
