import { expect, it } from 'vitest';
import { runInSlices } from './runInSlices';

it('lets a timer fire while the steps are running', async () => {
  let hasTimerFired = false;
  setTimeout(() => (hasTimerFired = true), 0);
  function* waitForTimer() {
    while (!hasTimerFired) yield;
    return 'result';
  }

  expect(await runInSlices(waitForTimer())).toBe('result');
});
