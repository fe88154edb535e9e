import { formatNumber } from '../format';

export const lock = {
  setting: 'Biometric lock',
  settingHelp: (graceSeconds: number) =>
    `Asks at launch and after ${formatNumber(graceSeconds)} seconds away`,
  unavailable: 'Set up a passcode, fingerprint or face unlock on this device to use the lock.',
  prompt: 'Unlock Inkveil',
  instructions: 'Use your face, fingerprint or device passcode to see your scans.',
  locked: 'Locked',
  passcodeRemoved: 'This device no longer has a passcode. Set one in its settings, then try again.',
  notVerified: 'We could not confirm that it is you, so nothing was changed.',
};
