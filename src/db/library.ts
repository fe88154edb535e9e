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

/** GLOB skips ahead to a term's first character, which makes it faster than `instr` or LIKE. */
function escapeGlob(term: string): string {
  return term.replace(/[*?[]/g, (sign) => `[${sign}]`);
}

function buildIdQuery({ terms = [], mode, folderId, order = 'newest' }: ScanFilter) {
  const conditions: [sql: string, param: SqlValue][] = [];
  if (mode) conditions.push(['mode = ?', mode]);
  if (folderId) conditions.push(['folderId = ?', folderId]);
  for (const term of terms) conditions.push(['foldedText GLOB ?', `*${escapeGlob(term)}*`]);
  return {
    sql: `SELECT id FROM scans LEFT JOIN search_index ON scanId = id
      WHERE ${conditions.map(([sql]) => sql).join(' AND ') || 'TRUE'}
      ORDER BY ${ORDER_CLAUSES[order]}`,
    params: conditions.map(([, param]) => param),
  };
}

export async function listScanIds(reader: SqlReader, filter: ScanFilter): Promise<string[]> {
  const { sql, params } = buildIdQuery(filter);
  return (await reader.getAll<{ id: string }>(sql, params)).map((row) => row.id);
}

export async function listScanSummaries(
  reader: SqlReader,
  filter: ScanFilter,
  { limit, offset = 0 }: { limit: number; offset?: number },
): Promise<ScanSummary[]> {
  const { sql, params } = buildIdQuery(filter);
  // Limiting the ids first keeps SQLite from computing the columns of every match before it sorts.
  const rows = await reader.getAll<Omit<ScanSummary, 'searchableTexts'> & { texts: string }>(
    `SELECT id, mode, title, folderId, createdAt, pageCount, ${THUMBNAIL_PATH_SQL} AS thumbnailPath,
       ${filter.terms?.length ? SEARCHABLE_TEXTS_SQL : "'[]'"} AS texts
     FROM scans LEFT JOIN search_index ON search_index.scanId = id
     WHERE id IN (${sql} LIMIT ? OFFSET ?)
     ORDER BY ${ORDER_CLAUSES[filter.order ?? 'newest']}`,
    [...params, limit, offset],
  );
  return rows.map(({ texts, ...row }) => ({ ...row, searchableTexts: JSON.parse(texts) }));
}

/** Reads the whole index into SQLite's page cache, by searching for a term that no scan contains. */
export async function warmUpSearch(reader: SqlReader): Promise<void> {
  await listScanIds(reader, { terms: ['\n'] });
}
