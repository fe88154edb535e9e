import { throwIfAborted } from '@/core/errors';

/** Lets the screen respond for `durationMs`, then throws if `signal` was aborted meanwhile. */
export async function waitFor(durationMs: number, signal: AbortSignal | undefined): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, durationMs));
  throwIfAborted(signal);
}
