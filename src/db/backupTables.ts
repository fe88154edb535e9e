import type { SqlReader, SqlValue, Transaction } from './database';
import { insertRows } from './rows';

type Row = Record<string, SqlValue>;
type RowsByTable = Record<string, Row[]>;

/** For each table that belongs to no scan, a key that is equal for duplicate rows. */
const LIBRARY_TABLE_KEYS: Record<string, (row: Row) => string> = {
  folders: ({ name }) => String(name).toLowerCase(),
  hidden_words: ({ text, caseSensitive }) =>
    JSON.stringify([caseSensitive, caseSensitive ? text : String(text).toLowerCase()]),
  watermark_templates: ({ name, pattern }) => JSON.stringify([name, pattern]),
};

const OF_SCAN = 'scanId = ?';
const OF_SCAN_PAGES = 'pageId IN (SELECT id FROM pages WHERE scanId = ?)';

/** The condition that selects one scan's rows, with each table after the tables it refers to. */
const SCAN_TABLE_CONDITIONS = {
  scans: 'id = ?',
  pages: OF_SCAN,
  page_recognitions: OF_SCAN_PAGES,
  text_blocks: OF_SCAN_PAGES,
  detections: OF_SCAN_PAGES,
  redacted_versions: OF_SCAN,
  redacted_pages: OF_SCAN_PAGES,
  card_contacts: OF_SCAN,
  receipts: OF_SCAN,
  shares: OF_SCAN,
};

const IMAGE_PATH_COLUMNS = ['originalPath', 'processedPath', 'thumbnailPath', 'path'];

export const BACKUP_TABLE_NAMES = Object.keys({ ...LIBRARY_TABLE_KEYS, ...SCAN_TABLE_CONDITIONS });

export async function readLibraryTables(reader: SqlReader): Promise<RowsByTable> {
  const tables: RowsByTable = {};
  for (const table of Object.keys(LIBRARY_TABLE_KEYS))
    tables[table] = await reader.getAll(`SELECT * FROM ${table}`);
  return tables;
}

export async function readScanTables(reader: SqlReader, scanId: string): Promise<RowsByTable> {
  const tables: RowsByTable = {};
  for (const [table, condition] of Object.entries(SCAN_TABLE_CONDITIONS)) {
    tables[table] = await reader.getAll(
      `SELECT * FROM ${table} WHERE ${condition} ORDER BY rowid`,
      [scanId],
    );
  }
  return tables;
}

export function listImagePaths(tables: RowsByTable): string[] {
  const paths = Object.values(tables)
    .flat()
    .flatMap((row) => IMAGE_PATH_COLUMNS.map((column) => row[column]));
  return [...new Set(paths.filter((path) => typeof path === 'string'))];
}

/** Inserts the rows that have no duplicate. Returns the local id for each id in `tables`. */
export async function mergeLibraryTables(
  tx: Transaction,
  tables: RowsByTable,
): Promise<Map<SqlValue, SqlValue>> {
  const localIds = new Map<SqlValue, SqlValue>();
  const localTables = await readLibraryTables(tx);
  for (const [table, getKey] of Object.entries(LIBRARY_TABLE_KEYS)) {
    const existingIds = new Set(localTables[table].map((row) => row.id));
    const existingIdsByKey = new Map(localTables[table].map((row) => [getKey(row), row.id]));
    for (const row of tables[table]) {
      const existingId = existingIds.has(row.id) ? row.id : existingIdsByKey.get(getKey(row));
      if (existingId === undefined) await insertRows(tx, table, [row]);
      localIds.set(row.id, existingId ?? row.id);
    }
  }
  return localIds;
}

/** Inserts one scan's rows, replacing its folder id and image paths with their local values. */
export async function insertScanTables(
  tx: Transaction,
  tables: RowsByTable,
  { localIds, localPaths }: Record<'localIds' | 'localPaths', ReadonlyMap<SqlValue, SqlValue>>,
): Promise<void> {
  function localizeEntry([column, value]: [string, SqlValue]) {
    if (column === 'folderId') return [column, localIds.get(value) ?? null];
    return [column, IMAGE_PATH_COLUMNS.includes(column) ? (localPaths.get(value) ?? null) : value];
  }

  for (const table of Object.keys(SCAN_TABLE_CONDITIONS)) {
    await insertRows(
      tx,
      table,
      tables[table].map((row) => Object.fromEntries(Object.entries(row).map(localizeEntry))),
    );
  }
}
