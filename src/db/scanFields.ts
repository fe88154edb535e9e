import type { CardContact, CardFields, ReceiptFields } from '@/core/model';
import type { SqlReader, Transaction } from './database';
import type { StoredRow } from './rows';

/** Each table has a column for each field, and a `userEdits` object of the values that the user typed. */
interface FieldsByTable {
  card_contacts: CardFields;
  receipts: ReceiptFields;
}
type FieldTable = keyof FieldsByTable;

async function getUserEdits(reader: SqlReader, table: FieldTable, scanId: string): Promise<object> {
  const row = await reader.getFirst<{ userEdits: string }>(
    `SELECT userEdits FROM ${table} WHERE scanId = ?`,
    [scanId],
  );
  return row ? JSON.parse(row.userEdits) : {};
}

async function upsertColumns(tx: Transaction, table: FieldTable, scanId: string, values: object) {
  const columns = Object.keys(values);
  // Selecting from `scans` skips the write when the scan has been deleted in the meantime.
  await tx.run(
    `INSERT INTO ${table} (scanId, ${columns.join(', ')})
     SELECT id, ${columns.map(() => '?').join(', ')} FROM scans WHERE id = ?
     ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    [...Object.values(values), scanId],
  );
}

/** Stores `fields`, except for those that the user has edited. */
export async function writeRecognizedFields<Table extends FieldTable>(
  tx: Transaction,
  table: Table,
  scanId: string,
  fields: FieldsByTable[Table],
): Promise<void> {
  const userEdits = await getUserEdits(tx, table, scanId);
  await upsertColumns(tx, table, scanId, { ...fields, ...userEdits });
}

export async function writeEditedFields<Table extends FieldTable>(
  tx: Transaction,
  table: Table,
  scanId: string,
  edits: Partial<FieldsByTable[Table]>,
): Promise<void> {
  const userEdits = { ...(await getUserEdits(tx, table, scanId)), ...edits };
  await upsertColumns(tx, table, scanId, { ...edits, userEdits: JSON.stringify(userEdits) });
}

export function markSavedToContacts(tx: Transaction, scanId: string): Promise<void> {
  return upsertColumns(tx, 'card_contacts', scanId, { savedToContacts: 1 });
}

/** The fields are empty until the card has been recognised or edited. */
export async function getCardContact(reader: SqlReader, scanId: string): Promise<CardContact> {
  const row = await reader.getFirst<StoredRow<CardContact>>(
    'SELECT name, title, company, phone, email, savedToContacts FROM card_contacts WHERE scanId = ?',
    [scanId],
  );
  const fields = row ?? { name: '', title: '', company: '', phone: '', email: '' };
  return { ...fields, scanId, savedToContacts: Boolean(row?.savedToContacts) };
}

/** The fields are empty until the receipt has been recognised or edited. */
export async function getReceiptFields(reader: SqlReader, scanId: string): Promise<ReceiptFields> {
  const row = await reader.getFirst<ReceiptFields>(
    'SELECT merchant, date, total FROM receipts WHERE scanId = ?',
    [scanId],
  );
  return row ?? { merchant: '', date: '', total: '' };
}
