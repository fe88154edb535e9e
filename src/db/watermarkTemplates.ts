import type { WatermarkTemplate } from '@/core/watermark';
import type { SqlReader, Transaction } from './database';
import { insertRows, updateRow } from './rows';

const TABLE = 'watermark_templates';

/** In the order of their creation. */
export function listStoredWatermarkTemplates(reader: SqlReader): Promise<WatermarkTemplate[]> {
  return reader.getAll(`SELECT * FROM ${TABLE} ORDER BY rowid`);
}

export async function upsertWatermarkTemplate(
  tx: Transaction,
  template: WatermarkTemplate,
): Promise<void> {
  const wasUpdated = await updateRow(tx, TABLE, template.id, template);
  if (!wasUpdated) await insertRows(tx, TABLE, [template]);
}

export async function deleteWatermarkTemplate(tx: Transaction, templateId: string): Promise<void> {
  await tx.run(`DELETE FROM ${TABLE} WHERE id = ?`, [templateId]);
}
