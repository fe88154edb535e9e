import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { deviceLock } from './deviceLock';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('with security level %s, availability is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await deviceLock.isAvailable()).toBe(expected);
});

it('allows the device passcode as a fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await deviceLock.authenticate();
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: false }),
  );
});

it("hides the app switcher's picture", async () => {
  await deviceLock.setSwitcherProtection(true);
  expect(
    Platform.select({ ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }),
  ).toHaveBeenCalled();
});
