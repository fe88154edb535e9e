import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { UserFacingError } from '@/core/errors';
import type { HiddenWord } from '@/core/model';
import type { Transaction } from '@/db/database';
import { deleteHiddenWord, insertHiddenWord, listHiddenWords } from '@/db/hiddenWords';
import { messages } from '@/i18n';
import { commitRows, type AppStorage } from './storage';
import { createRequiredTextSchema } from './textSchemas';

const MAX_WORD_LENGTH = 60;

export const hiddenWordSchema = z.object({
  text: createRequiredTextSchema(MAX_WORD_LENGTH, messages.redact.hiddenWords.required).regex(
    /[\p{L}\p{N}]/u,
    messages.redact.hiddenWords.needsLetter,
  ),
  caseSensitive: z.boolean(),
});

type HiddenWordValues = z.infer<typeof hiddenWordSchema>;

/**
 * Changes whenever the list does, because an edited word gets a new id. Saved scans compare it
 * with their own key when they are next read, so a change takes no longer in a large library.
 */
export function getHiddenWordsKey(words: readonly HiddenWord[]): string {
  return words.map((word) => word.id).join();
}

function isSameWord(a: HiddenWordValues, b: HiddenWordValues): boolean {
  if (a.caseSensitive !== b.caseSensitive) return false;
  return a.caseSensitive ? a.text === b.text : a.text.toLowerCase() === b.text.toLowerCase();
}

export function canAddHiddenWord(values: HiddenWordValues, words: readonly HiddenWord[]): boolean {
  return (
    hiddenWordSchema.safeParse(values).success && !words.some((word) => isSameWord(word, values))
  );
}

async function insertUniqueWord(tx: Transaction, values: HiddenWordValues): Promise<void> {
  const word = { id: randomUUID(), ...hiddenWordSchema.parse(values) };
  if (!canAddHiddenWord(word, await listHiddenWords(tx))) {
    throw new UserFacingError(messages.redact.hiddenWords.duplicate);
  }
  await insertHiddenWord(tx, word);
}

export function addHiddenWord(storage: AppStorage, values: HiddenWordValues): Promise<void> {
  return commitRows(storage, (tx) => insertUniqueWord(tx, values));
}

export function updateHiddenWord(storage: AppStorage, word: HiddenWord): Promise<void> {
  return commitRows(storage, async (tx) => {
    await deleteHiddenWord(tx, word.id);
    await insertUniqueWord(tx, word);
  });
}

export function removeHiddenWord(storage: AppStorage, wordId: string): Promise<void> {
  return commitRows(storage, (tx) => deleteHiddenWord(tx, wordId));
}
