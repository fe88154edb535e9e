import { throwIfAborted } from './errors';

export interface Progress {
  completed: number;
  total: number;
}

/** Accepted by every long-running operation. */
export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

/** Yields to the event loop for `durationMs`, then throws if `signal` was aborted meanwhile. */
export async function waitFor(durationMs: number, signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, durationMs));
  throwIfAborted(signal);
}
