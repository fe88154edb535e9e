import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// The part of expo-crypto that the app uses, on Node's crypto module.
export { randomUUID } from 'node:crypto';
export const getRandomBytes = (byteCount) => new Uint8Array(randomBytes(byteCount));
export const getRandomValues = (array) => crypto.getRandomValues(array);

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export const AESEncryptionKey = { import: async (bytes) => bytes };
export const AESSealedData = {
  fromCombined: (bytes) => ({ combinedSize: bytes.length, combined: async () => bytes }),
};

export async function aesEncryptAsync(plaintext, key, { additionalData }) {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
  return AESSealedData.fromCombined(
    Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
  );
}

export async function aesDecryptAsync(sealed, key, { additionalData }) {
  const bytes = await sealed.combined();
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_LENGTH))
    .setAAD(additionalData)
    .setAuthTag(bytes.subarray(-TAG_LENGTH));
  return new Uint8Array(
    Buffer.concat([decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()]),
  );
}
