import { expect, it } from 'vitest';
import { isSubscriber } from './entitlement';

const EXPIRES_AT = '2027-01-10T12:00:00.000Z';

it.each([
  ['active', '2027-01-01T00:00:00Z', true],
  ['trial', '2027-01-01T00:00:00Z', true],
  ['active', '2027-01-13T12:00:00Z', true],
  ['active', '2027-01-13T12:00:01Z', false],
  ['expired', '2027-01-11T00:00:00Z', false],
  ['free', '2027-01-01T00:00:00Z', false],
])('cached status %s at %s gives isSubscriber %s', (status, now, expected) => {
  expect(isSubscriber({ status, expiresAt: EXPIRES_AT }, new Date(now))).toBe(expected);
});
