import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { AbortError } from '@/core/errors';
import { BACKUP_TABLE_NAMES } from '@/db/backupTables';
import { listFolders } from '@/db/folders';
import { listHiddenWords } from '@/db/hiddenWords';
import { listPages } from '@/db/pages';
import { getScan } from '@/db/scans';
import { listUserContentTables } from '@/db/tables';
import { dumpStorage, expectAtomicOperation } from '../../../test/helpers/atomicity';
import { expectFixtureLibrary } from '../../../test/helpers/expectFixtureLibrary';
import {
  BACKUP_FIXTURE_PASSPHRASE,
  BACKUP_FIXTURE_PATH,
} from '../../../test/helpers/formatFixtures';
import { seedScan } from '../../../test/helpers/seedScan';
import { createTestStorage } from '../../../test/helpers/storage';
import { createFolder } from '../folders';
import { addHiddenWord } from '../hiddenWords';
import { renameScan } from '../scans';
import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';

const PASSPHRASE = 'café harbour lantern';
const IMAGE_BYTES = new Uint8Array(500).fill(7);
const IMAGE_FRAME_LENGTH = 4 + 12 + IMAGE_BYTES.length + 16;

async function createBackedUpStorage() {
  const storage = await createTestStorage();
  const folder = await createFolder(storage, 'Home');
  await addHiddenWord(storage, { text: 'Rivera', caseSensitive: false });
  const { scan } = await seedScan(storage, {
    title: 'Lease 租约 🏠',
    folderId: folder.id,
    pages: [{ bytes: IMAGE_BYTES }],
  });
  const chunks = [];
  await writeBackup(storage, {
    write: async (bytes) => chunks.push(bytes),
    passphrase: PASSPHRASE,
  });
  return { storage, scan, backupBytes: Buffer.concat(chunks) };
}

function restoreBytes(storage, bytes, { passphrase = PASSPHRASE, signal } = {}) {
  const source = {
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
  return restoreBackup(storage, { source, passphrase }, { signal });
}

it('restores backup format 1', async () => {
  const storage = await createTestStorage();
  const bytes = await readFile(BACKUP_FIXTURE_PATH);
  await restoreBytes(storage, bytes, { passphrase: BACKUP_FIXTURE_PASSPHRASE });
  await expectFixtureLibrary(storage);
});

it('restores a scan and its image on another device', async () => {
  const { scan, backupBytes } = await createBackedUpStorage();
  const target = await createTestStorage();
  await restoreBytes(target, backupBytes);

  const [page] = await listPages(target.database, scan.id);
  expect(await getScan(target.database, scan.id)).toEqual(scan);
  expect(await target.files.read(page.originalPath)).toEqual(IMAGE_BYTES);
});

it('includes every table except drafts and derived data', async () => {
  const tables = await listUserContentTables((await createTestStorage()).database);
  expect(tables.filter((table) => !BACKUP_TABLE_NAMES.includes(table))).toEqual([
    'drafts',
    'draft_pages',
    'draft_photos',
    'recognition_attempts',
    'search_index',
  ]);
});

it('contains no plaintext', async () => {
  const { backupBytes } = await createBackedUpStorage();
  expect(['Lease', 'Rivera', IMAGE_BYTES].filter((value) => backupBytes.includes(value))).toEqual(
    [],
  );
});

it('accepts the passphrase in another Unicode normalisation form', async () => {
  const { backupBytes } = await createBackedUpStorage();
  const result = await restoreBytes(await createTestStorage(), backupBytes, {
    passphrase: PASSPHRASE.normalize('NFD'),
  });
  expect(result.addedCount).toBe(1);
});

describe('merging', () => {
  it('leaves an existing scan and its later edits unchanged', async () => {
    const { storage, scan, backupBytes } = await createBackedUpStorage();
    await renameScan(storage, scan.id, 'Renamed');
    const expected = await dumpStorage(storage);
    expect(await restoreBytes(storage, backupBytes)).toEqual({ addedCount: 0, existingCount: 1 });
    expect(await dumpStorage(storage)).toEqual(expected);
  });

  it('reuses a folder of the same name', async () => {
    const { backupBytes } = await createBackedUpStorage();
    const target = await createTestStorage();
    const folder = await createFolder(target, 'HOME');
    await restoreBytes(target, backupBytes);
    expect(await listFolders(target.database)).toEqual([{ ...folder, scanCount: 1 }]);
  });

  it('does not duplicate a hidden word', async () => {
    const { backupBytes } = await createBackedUpStorage();
    const target = await createTestStorage();
    await addHiddenWord(target, { text: 'rivera', caseSensitive: false });
    await restoreBytes(target, backupBytes);
    expect(await listHiddenWords(target.database)).toHaveLength(1);
  });
});

describe('a failed restore changes nothing', () => {
  const flipByte = (bytes, index) => bytes.with(index, bytes.at(index) ^ 0xff);
  const swapLastFrames = (bytes) =>
    Buffer.concat([
      bytes.subarray(0, -2 * IMAGE_FRAME_LENGTH),
      bytes.subarray(-IMAGE_FRAME_LENGTH),
      bytes.subarray(-2 * IMAGE_FRAME_LENGTH, -IMAGE_FRAME_LENGTH),
    ]);

  it.each([
    { name: 'a wrong passphrase', passphrase: 'another one', expected: 'Wrong passphrase' },
    { name: 'cancellation', signal: AbortSignal.abort(), expected: AbortError },
    { name: 'an empty file', alterBytes: () => Buffer.of(), expected: 'not an Inkveil backup' },
    { name: 'another file type', alterBytes: () => IMAGE_BYTES, expected: 'not an Inkveil backup' },
    { name: 'a newer format', alterBytes: (bytes) => bytes.with(7, 2), expected: 'newer version' },
    {
      name: 'a truncated frame',
      alterBytes: (bytes) => bytes.subarray(0, -1),
      expected: 'cut off',
    },
    {
      name: 'a missing frame',
      alterBytes: (bytes) => bytes.subarray(0, -IMAGE_FRAME_LENGTH),
      expected: 'cut off',
    },
    { name: 'a changed byte', alterBytes: (bytes) => flipByte(bytes, -100), expected: 'altered' },
    { name: 'reordered frames', alterBytes: swapLastFrames, expected: 'altered' },
    {
      name: 'appended bytes',
      alterBytes: (bytes) => Buffer.concat([bytes, Buffer.of(0)]),
      expected: 'altered',
    },
  ])('with $name', async ({ alterBytes = (bytes) => bytes, expected, ...options }) => {
    const { backupBytes } = await createBackedUpStorage();
    const target = await createTestStorage();
    const initialDump = await dumpStorage(target);
    await expect(restoreBytes(target, alterBytes(backupBytes), options)).rejects.toThrow(expected);
    expect(await dumpStorage(target)).toEqual(initialDump);
  });

  it('with any failed write', async () => {
    const { backupBytes } = await createBackedUpStorage();
    await expectAtomicOperation((storage) => () => restoreBytes(storage, backupBytes));
  });
});
