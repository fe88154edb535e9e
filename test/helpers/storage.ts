import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { createStorage } from '@/services/storage';
import { openSqlConnection } from './sqlite';

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'inkveil-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Counts file and SQL writes, and makes a chosen one throw. */
function createFaultInjector() {
  let remainingWrites = Infinity;
  let error;
  return {
    /** Fails the write with this zero-based index, counted from now. */
    failWrite(writeIndex, injectedError = new Error('ENOSPC: no space left on device')) {
      remainingWrites = writeIndex;
      error = injectedError;
    },
    /** Stops injecting and returns whether the chosen write was reached. */
    reset() {
      const wasTriggered = remainingWrites < 0;
      remainingWrites = Infinity;
      return wasTriggered;
    },
    wrapWrite:
      (write) =>
      async (...args) => {
        if (remainingWrites-- === 0) throw error;
        return write(...args);
      },
  };
}

/** The app's storage on a real SQLite file and a real directory. Call it inside a test. */
export async function createTestStorage(existingDirectory?: string) {
  const directory = existingDirectory ?? (await createTemporaryDirectory());
  const resolveImage = (imagePath) => path.join(directory, 'scans', imagePath);
  await mkdir(resolveImage('.'), { recursive: true });
  const connection = openSqlConnection(path.join(directory, 'inkveil.db'));
  onTestFinished(connection.closeAsync);
  const faults = createFaultInjector();

  const storage = await createStorage(
    {
      ...connection,
      execAsync: faults.wrapWrite(connection.execAsync),
      runAsync: faults.wrapWrite(connection.runAsync),
    },
    {
      write: faults.wrapWrite((imagePath, bytes) => writeFile(resolveImage(imagePath), bytes)),
      remove: faults.wrapWrite((imagePath) => rm(resolveImage(imagePath), { force: true })),
      read: async (imagePath) => new Uint8Array(await readFile(resolveImage(imagePath))),
      listPaths: () => readdir(resolveImage('.')),
      // Node's fetch reads data: URIs but not file: URIs.
      getUri: async (imagePath) =>
        `data:image/jpeg;base64,${await readFile(resolveImage(imagePath), 'base64')}`,
    },
  );
  return { ...storage, directory, faults };
}
