import AsyncStorage from '@react-native-async-storage/async-storage';
import { messages } from '@/i18n';
import type { DeviceLock } from './deviceLock.types';

const CREDENTIAL_ID_KEY = 'lockCredentialId';
const COSE_ES256 = -7;
const COSE_RS256 = -257;
// In WebAuthn authenticator data, the flags byte follows the 32-byte hash of the relying party ID.
const FLAGS_OFFSET = 32;
const USER_VERIFIED_FLAG = 0b100;

function createChallenge() {
  return crypto.getRandomValues(new Uint8Array(32));
}

async function createCredential(): Promise<boolean> {
  const { appName } = messages.common;
  const credential = (await navigator.credentials.create({
    publicKey: {
      challenge: createChallenge(),
      rp: { name: appName },
      user: { id: new TextEncoder().encode(appName), name: appName, displayName: appName },
      pubKeyCredParams: [COSE_ES256, COSE_RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        residentKey: 'preferred',
        userVerification: 'required',
      },
    },
  })) as PublicKeyCredential;
  await AsyncStorage.setItem(
    CREDENTIAL_ID_KEY,
    JSON.stringify([...new Uint8Array(credential.rawId)]),
  );
  return true;
}

async function verifyUser(): Promise<boolean> {
  const storedId = await AsyncStorage.getItem(CREDENTIAL_ID_KEY);
  const credential = (await navigator.credentials.get({
    publicKey: {
      challenge: createChallenge(),
      allowCredentials: storedId
        ? [{ type: 'public-key', id: Uint8Array.from(JSON.parse(storedId)) }]
        : [],
      userVerification: 'required',
    },
  })) as PublicKeyCredential;
  const { authenticatorData } = credential.response as AuthenticatorAssertionResponse;
  return (new Uint8Array(authenticatorData)[FLAGS_OFFSET] & USER_VERIFIED_FLAG) !== 0;
}

// WebAuthn reports a refusal or a cancellation by rejecting.
export const deviceLock: DeviceLock = {
  isAvailable: async () =>
    'PublicKeyCredential' in window &&
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),
  enroll: () => createCredential().catch(() => false),
  authenticate: () => verifyUser().catch(() => false),
};
