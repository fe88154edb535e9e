import type { Scan, ScanMode } from '@/core/model';
import type { SqlReader, SqlValue } from './database';
import { SEARCHABLE_TEXTS_SQL } from './search';

const ORDER_CLAUSES = {
  newest: 'createdAt DESC, scans.rowid DESC',
  oldest: 'createdAt, scans.rowid',
  titleAscending: 'foldedTitle, scans.rowid',
  titleDescending: 'foldedTitle DESC, scans.rowid DESC',
};
export type ScanOrder = keyof typeof ORDER_CLAUSES;
export const SCAN_ORDERS = Object.keys(ORDER_CLAUSES) as ScanOrder[];

/** An expression on a row of `scans`: the thumbnail of its first page. */
export const THUMBNAIL_PATH_SQL =
  '(SELECT thumbnailPath FROM pages WHERE scanId = scans.id ORDER BY "index")';

export interface ScanFilter {
  /** From `parseSearchTerms`. */
  terms?: readonly string[];
  mode?: ScanMode;
  folderId?: string;
  order?: ScanOrder;
}

export interface ScanSummary extends Omit<Scan, 'tags' | 'updatedAt'> {
  thumbnailPath: string;
  /** The texts to take a snippet from; empty without search terms. */
  searchableTexts: string[];
}

/** The FROM, WHERE and ORDER BY clauses. `instr` takes each term literally, unlike LIKE. */
function buildFilterClauses({ terms = [], mode, folderId, order = 'newest' }: ScanFilter) {
  const conditions: [sql: string, param: SqlValue][] = [];
  if (mode) conditions.push(['mode = ?', mode]);
  if (folderId) conditions.push(['folderId = ?', folderId]);
  for (const term of terms) conditions.push(['instr(foldedText, ?)', term]);
  return {
    sql: `FROM scans LEFT JOIN search_index ON search_index.scanId = scans.id
      WHERE ${conditions.map(([sql]) => sql).join(' AND ') || 'TRUE'}
      ORDER BY ${ORDER_CLAUSES[order]}`,
    params: conditions.map(([, param]) => param),
  };
}

export async function listScanSummaries(
  reader: SqlReader,
  filter: ScanFilter,
  { limit, offset = 0 }: { limit: number; offset?: number },
): Promise<ScanSummary[]> {
  const { sql, params } = buildFilterClauses(filter);
  const rows = await reader.getAll<Omit<ScanSummary, 'searchableTexts'> & { texts: string }>(
    `SELECT id, mode, title, folderId, createdAt, pageCount,
       ${THUMBNAIL_PATH_SQL} AS thumbnailPath,
       ${filter.terms?.length ? SEARCHABLE_TEXTS_SQL : "'[]'"} AS texts
     ${sql} LIMIT ? OFFSET ?`,
    [...params, limit, offset],
  );
  return rows.map(({ texts, ...row }) => ({ ...row, searchableTexts: JSON.parse(texts) }));
}

export async function listScanIds(reader: SqlReader, filter: ScanFilter): Promise<string[]> {
  const { sql, params } = buildFilterClauses(filter);
  const rows = await reader.getAll<{ id: string }>(`SELECT id ${sql}`, params);
  return rows.map((row) => row.id);
}
