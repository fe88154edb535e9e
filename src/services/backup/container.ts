import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  getRandomBytes,
} from 'expo-crypto';
import { deriveKey } from '@modules/key-derivation';
import { UserFacingError } from '@/core/errors';
import { messages } from '@/i18n';
import type { ByteSource, WriteBytes } from '@/platform/backupFile.types';

// File: MAGIC, format byte, salt, frames. Frame: big-endian uint32 length, nonce, ciphertext, tag.
const MAGIC = new TextEncoder().encode('INKVEIL');
const BACKUP_FORMAT = 1;
const SALT_LENGTH = 16;
const HEADER_LENGTH = MAGIC.length + 1 + SALT_LENGTH;
const UINT32_LENGTH = 4;
const NONCE_AND_TAG_LENGTH = 12 + 16;
const PBKDF2_ITERATION_COUNT = 600_000;
// Far above any stored image; bounds the allocation that an altered length could cause.
const MAX_FRAME_LENGTH = 256 * 1024 * 1024;

export interface FrameWriter {
  writeFrame(plaintext: Uint8Array): Promise<void>;
}

export interface FrameReader {
  readFrame(): Promise<Uint8Array>;
  assertEndOfFile(): void;
}

function encodeUint32(value: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(UINT32_LENGTH));
  view.setUint32(0, value);
  return new Uint8Array(view.buffer);
}

// Keyboards compose accents differently, so the passphrase is normalised first.
async function createKey(passphrase: string, salt: Uint8Array) {
  return AESEncryptionKey.import(
    await deriveKey(passphrase.normalize('NFKC'), salt, PBKDF2_ITERATION_COUNT),
  );
}

/** Seals each frame with AES-256-GCM. Its index is authenticated, so frames cannot be reordered. */
export async function createFrameWriter(
  write: WriteBytes,
  passphrase: string,
): Promise<FrameWriter> {
  const salt = getRandomBytes(SALT_LENGTH);
  const key = await createKey(passphrase, salt);
  await write(Uint8Array.of(...MAGIC, BACKUP_FORMAT, ...salt));
  let frameIndex = 0;

  return {
    async writeFrame(plaintext) {
      const sealed = await aesEncryptAsync(plaintext, key, {
        additionalData: encodeUint32(frameIndex++),
      });
      await write(encodeUint32(sealed.combinedSize));
      await write(await sealed.combined());
    },
  };
}

export async function createFrameReader(
  source: ByteSource,
  passphrase: string,
): Promise<FrameReader> {
  const { errors } = messages.backup;
  let offset = 0;
  let frameIndex = 0;

  function readBytes(length: number, errorMessage = errors.truncated): Promise<Uint8Array> {
    if (offset + length > source.size) throw new UserFacingError(errorMessage);
    offset += length;
    return source.read(offset - length, length);
  }

  const header = await readBytes(HEADER_LENGTH, errors.notBackup);
  if (!MAGIC.every((byte, index) => header[index] === byte))
    throw new UserFacingError(errors.notBackup);
  if (header[MAGIC.length] > BACKUP_FORMAT) throw new UserFacingError(errors.newerFormat);
  if (header[MAGIC.length] !== BACKUP_FORMAT) throw new UserFacingError(errors.altered);
  const key = await createKey(passphrase, header.slice(-SALT_LENGTH));

  return {
    async readFrame() {
      const { buffer, byteOffset } = await readBytes(UINT32_LENGTH);
      const length = new DataView(buffer, byteOffset).getUint32(0);
      if (length < NONCE_AND_TAG_LENGTH || length > MAX_FRAME_LENGTH)
        throw new UserFacingError(errors.altered);
      const sealed = AESSealedData.fromCombined(await readBytes(length));
      const plaintext = await aesDecryptAsync(sealed, key, {
        additionalData: encodeUint32(frameIndex),
      }).catch((cause) => {
        throw new UserFacingError(frameIndex === 0 ? errors.wrongPassphrase : errors.altered, {
          cause,
        });
      });
      frameIndex++;
      // Android returns the cipher's whole output buffer, which may be longer than the plaintext.
      return plaintext.slice(0, length - NONCE_AND_TAG_LENGTH);
    },
    assertEndOfFile() {
      if (offset !== source.size) throw new UserFacingError(errors.altered);
    },
  };
}
