import { randomBytes, randomUUID } from 'node:crypto';
import { vi } from 'vitest';

// These packages call native code that Node does not have.
vi.mock('expo-crypto', () => ({
  randomUUID,
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  getRandomValues: (array) => crypto.getRandomValues(array),
}));
vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
}));
