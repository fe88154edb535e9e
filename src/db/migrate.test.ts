import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { expectFixtureLibrary } from '../../test/helpers/expectFixtureLibrary';
import { STORAGE_FIXTURE_DIRECTORY } from '../../test/helpers/formatFixtures';
import { createTemporaryDirectory, createTestStorage } from '../../test/helpers/storage';
import { NewerStorageFormatError, STORAGE_FORMAT } from './migrate';

it('opens storage format 1', async () => {
  const directory = await createTemporaryDirectory();
  await cp(STORAGE_FIXTURE_DIRECTORY, directory, { recursive: true });
  await expectFixtureLibrary(await createTestStorage(directory));
});

it('rejects a newer storage format without changing it', async () => {
  const { database, directory } = await createTestStorage();
  await database.runTransaction((tx) =>
    tx.runScript(`PRAGMA user_version = ${STORAGE_FORMAT + 1}`),
  );
  const readDatabaseFile = () => readFile(path.join(directory, 'inkveil.db'), 'base64');
  const expected = await readDatabaseFile();

  await expect(createTestStorage(directory)).rejects.toThrow(NewerStorageFormatError);
  expect(await readDatabaseFile()).toBe(expected);
});
