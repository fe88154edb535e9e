export interface LockSettings {
  lockEnabled: boolean;
  lockGraceSeconds: number;
}

/** A clock that moved backwards also counts as expired, so changing it cannot extend the grace. */
export function hasGraceExpired(
  backgroundedAt: number,
  now: number,
  graceSeconds: number,
): boolean {
  const elapsedMs = now - backgroundedAt;
  return elapsedMs < 0 || elapsedMs >= graceSeconds * 1000;
}
