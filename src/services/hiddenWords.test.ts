import { expect, it } from 'vitest';
import { UserFacingError } from '@/core/errors';
import { listHiddenWords } from '@/db/hiddenWords';
import { createTestStorage } from '../../test/helpers/storage';
import { addHiddenWord, hiddenWordSchema, updateHiddenWord } from './hiddenWords';

it.each(['', '   ', '...', 'x'.repeat(61)])('rejects %j', (text) => {
  expect(hiddenWordSchema.safeParse({ text, caseSensitive: false }).success).toBe(false);
});

it.each(["O'Neil", '100%_$&', '<script>', '../a', '(a+)+', '王 🙂'])(
  'stores %j as text',
  async (text) => {
    const storage = await createTestStorage();

    await addHiddenWord(storage, { text: ` ${text} `, caseSensitive: true });

    expect(await listHiddenWords(storage.database)).toMatchObject([{ text, caseSensitive: true }]);
  },
);

it('refuses a word that is already listed in another case', async () => {
  const storage = await createTestStorage();
  await addHiddenWord(storage, { text: 'Rivera', caseSensitive: false });

  const result = addHiddenWord(storage, { text: 'RIVERA', caseSensitive: false });

  await expect(result).rejects.toThrow(UserFacingError);
});

it('accepts an edit that leaves the word unchanged', async () => {
  const storage = await createTestStorage();
  await addHiddenWord(storage, { text: 'Rivera', caseSensitive: false });
  const [word] = await listHiddenWords(storage.database);

  await updateHiddenWord(storage, word);

  expect(await listHiddenWords(storage.database)).toMatchObject([{ text: 'Rivera' }]);
});
