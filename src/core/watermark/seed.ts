import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

// No vowels, so a reference never spells a word, and no characters that look alike.
const REFERENCE_ALPHABET = '34679CDFHJKMNPRTWX';
const REFERENCE_LENGTH = 6;

/** Returns 32 fractions in [0, 1) that depend only on `seed`. */
export function deriveFractions(seed: string): number[] {
  return Array.from(sha256(utf8ToBytes(seed)), (byte) => byte / 256);
}

/** A short code that identifies one shared copy. */
export function deriveReference(seed: string): string {
  return deriveFractions(seed)
    .slice(0, REFERENCE_LENGTH)
    .map((fraction) => REFERENCE_ALPHABET[Math.floor(fraction * REFERENCE_ALPHABET.length)])
    .join('');
}
