import { expect } from 'vitest';
import { removeOrphanedFiles } from '@/services/storage';
import { createTestStorage } from './storage';

/** Every row of every table, and the names of all image files. */
export async function dumpStorage({ database, files }) {
  const tables = {};
  for (const { name } of await database.getAll(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    tables[name] = await database.getAll(`SELECT * FROM ${name}`);
  }
  return { tables, paths: (await files.listPaths()).sort() };
}

/**
 * Fails each write of an operation in turn, on fresh storage. `arrange(storage)` seeds the storage
 * and returns the operation. A rejected operation must change nothing, and after any outcome the
 * files must be exactly those that rows refer to.
 */
export async function expectAtomicOperation(arrange) {
  for (let writeIndex = 0; ; writeIndex++) {
    const storage = await createTestStorage();
    const runOperation = await arrange(storage);
    const initialDump = await dumpStorage(storage);

    storage.faults.failWrite(writeIndex);
    const [outcome] = await Promise.allSettled([runOperation()]);
    const wasFaultTriggered = storage.faults.reset();

    if (outcome.status === 'rejected') {
      if (!wasFaultTriggered) throw outcome.reason;
      expect(await dumpStorage(storage), `after failing write ${writeIndex}`).toEqual(initialDump);
      continue;
    }
    await removeOrphanedFiles(storage);
    const finalDump = await dumpStorage(storage);
    expect(finalDump).not.toEqual(initialDump);
    expect(finalDump.paths).toEqual(finalDump.tables.files.map((file) => file.path).sort());
    if (!wasFaultTriggered) return;
  }
}
