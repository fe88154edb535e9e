export const FILES_SCHEMA = `
  CREATE TABLE files (
    path TEXT PRIMARY KEY,
    referenceCount INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX files_unreferenced ON files (path) WHERE referenceCount = 0;
`;

/**
 * Triggers that count the references from `pathColumns` to image files, so that a cascading
 * delete releases the files of its rows in the same transaction.
 */
export function createFileTriggers(table: string, pathColumns: string[]): string {
  return pathColumns
    .map((column) => {
      const retain = `INSERT INTO files VALUES (new.${column}, 1)
        ON CONFLICT (path) DO UPDATE SET referenceCount = referenceCount + 1;`;
      const release = `UPDATE files SET referenceCount = referenceCount - 1
        WHERE path = old.${column};`;
      return `
        CREATE TRIGGER ${table}_${column}_insert AFTER INSERT ON ${table} BEGIN ${retain} END;
        CREATE TRIGGER ${table}_${column}_delete AFTER DELETE ON ${table} BEGIN ${release} END;
        CREATE TRIGGER ${table}_${column}_update AFTER UPDATE OF ${column} ON ${table}
          BEGIN ${retain} ${release} END;`;
    })
    .join('\n');
}
