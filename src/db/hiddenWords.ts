import type { HiddenWord } from '@/core/model';
import type { SqlReader, Transaction } from './database';
import { insertRows, type StoredRow } from './rows';

export async function listHiddenWords(reader: SqlReader): Promise<HiddenWord[]> {
  const rows = await reader.getAll<StoredRow<HiddenWord>>(
    'SELECT * FROM hidden_words ORDER BY text COLLATE NOCASE, id',
  );
  return rows.map((row) => ({ ...row, caseSensitive: Boolean(row.caseSensitive) }));
}

export function insertHiddenWord(tx: Transaction, word: HiddenWord): Promise<void> {
  return insertRows(tx, 'hidden_words', [word]);
}

export async function deleteHiddenWord(tx: Transaction, wordId: string): Promise<void> {
  await tx.run('DELETE FROM hidden_words WHERE id = ?', [wordId]);
}
