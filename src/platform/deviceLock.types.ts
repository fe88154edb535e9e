export interface DeviceLock {
  /** Whether the device has biometrics or a passcode. */
  isAvailable(): Promise<boolean>;
  /** Verifies the user when the lock is turned on. Resolves false when refused or cancelled. */
  enroll(): Promise<boolean>;
  /** Resolves false when refused or cancelled. */
  authenticate(): Promise<boolean>;
  /** Hides the app's picture in the app switcher. Browsers have no such control. */
  setSwitcherProtection?(enabled: boolean): Promise<void>;
}
