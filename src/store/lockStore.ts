import { create } from 'zustand';
import { UserFacingError } from '@/core/errors';
import { hasGraceExpired, type LockSettings } from '@/core/lock';
import { getLockSettings, updateLockEnabled } from '@/db/lockSettings';
import { messages } from '@/i18n';
import { deviceLock } from '@/platform/deviceLock';
import { commitRows, type AppStorage } from '@/services/storage';
import { createPreferenceStore } from './createPreferenceStore';

interface LockState {
  isLocked: boolean;
  /** False until the first unlock, so that no route mounts behind the lock at launch. */
  hasUnlocked: boolean;
  /** Set while an unlocked app with the lock on is in the background. */
  backgroundedAt: number | null;
}

/** Caches the settings row. */
export const useLockSettingsStore = createPreferenceStore<LockSettings>('lock', {
  lockEnabled: false,
  lockGraceSeconds: 30,
});

export const useLockStore = create<LockState>(() => ({
  isLocked: true,
  hasUnlocked: false,
  backgroundedAt: null,
}));

export async function initializeLock({ database }: AppStorage): Promise<void> {
  // Awaited so that a late hydration cannot overwrite the database's values.
  await useLockSettingsStore.persist.rehydrate();
  const settings = await getLockSettings(database);
  useLockSettingsStore.setState(settings);
  useLockStore.setState({ isLocked: settings.lockEnabled, hasUnlocked: !settings.lockEnabled });
}

export async function unlockApp(): Promise<void> {
  if (await deviceLock.authenticate())
    useLockStore.setState({ isLocked: false, hasUnlocked: true });
}

export async function requireVerification(verification: Promise<boolean>): Promise<void> {
  if (!(await verification)) throw new UserFacingError(messages.lock.notVerified);
}

/** Verifies the user in both directions. */
export async function setLockEnabled(storage: AppStorage, lockEnabled: boolean): Promise<void> {
  await requireVerification(lockEnabled ? deviceLock.enroll() : deviceLock.authenticate());
  await commitRows(storage, (tx) => updateLockEnabled(tx, lockEnabled));
  useLockSettingsStore.setState({ lockEnabled });
}

export function handleAppBackground(): void {
  const { isLocked, backgroundedAt } = useLockStore.getState();
  if (useLockSettingsStore.getState().lockEnabled && !isLocked && backgroundedAt === null) {
    useLockStore.setState({ backgroundedAt: Date.now() });
  }
}

export function handleAppForeground(): void {
  const { backgroundedAt } = useLockStore.getState();
  if (backgroundedAt === null) return;
  const { lockGraceSeconds } = useLockSettingsStore.getState();
  useLockStore.setState({
    isLocked: hasGraceExpired(backgroundedAt, Date.now(), lockGraceSeconds),
    backgroundedAt: null,
  });
}
