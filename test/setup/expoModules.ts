import { vi } from 'vitest';

// These packages call native code that Node does not have.
vi.mock('expo-crypto', () => import('../standIns/expoCrypto'));
vi.mock('@modules/key-derivation', () => import('@modules/key-derivation/index.web'));
vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
}));
