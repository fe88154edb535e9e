/** An expected failure whose `message` comes from the message catalogue and is shown to the user. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

// SQLite, POSIX, Foundation and the browser each report a full disk in their own words.
const STORAGE_FULL_PATTERN =
  /quota|disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}

export class AbortError extends Error {
  override name = 'AbortError';
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError('The operation was aborted');
}
