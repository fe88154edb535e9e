import { waitFor } from '@/core/task';

const SLICE_DURATION_MS = 50;

/** Runs `steps` to their end, and lets the event loop run whenever a time slice is used up. */
export async function runInSlices<Result>(steps: Iterator<void, Result>): Promise<Result> {
  let sliceStart = Date.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStart >= SLICE_DURATION_MS) {
      await waitFor(0);
      sliceStart = Date.now();
    }
  }
}
