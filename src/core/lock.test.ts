import { expect, it } from 'vitest';
import { hasGraceExpired } from './lock';

it.each([
  [29_999, false],
  [30_000, true],
  [-1, true],
])('after %i ms a 30 s grace period has expired: %s', (elapsedMs, expected) => {
  expect(hasGraceExpired(1_000_000, 1_000_000 + elapsedMs, 30)).toBe(expected);
});
