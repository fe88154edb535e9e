import { beforeEach, expect, it } from 'vitest';
import { listFolders } from '@/db/folders';
import { getScan } from '@/db/scans';
import { seedScan } from '../../test/helpers/seedScan';
import { createTestStorage } from '../../test/helpers/storage';
import { createFolder, deleteFolder, renameFolder } from './folders';

let storage;
let folder;
beforeEach(async () => {
  storage = await createTestStorage();
  folder = await createFolder(storage, 'Bills');
});

it.each([
  ['', 'Enter a name'],
  ['x'.repeat(41), '40 characters'],
  [' bills ', 'already a folder'],
])('refuses the name %j', async (name, message) => {
  await expect(createFolder(storage, name)).rejects.toThrow(message);
});

it("refuses to rename a folder to another folder's name", async () => {
  await createFolder(storage, 'Tax');
  await expect(renameFolder(storage, folder.id, 'Tax')).rejects.toThrow('already a folder');
});

it('renames a folder to its own name in another case', async () => {
  await renameFolder(storage, folder.id, 'BILLS');
  expect(await listFolders(storage.database)).toEqual([
    { id: folder.id, name: 'BILLS', scanCount: 0 },
  ]);
});

it('keeps the scans of a deleted folder', async () => {
  const { scan } = await seedScan(storage, { folderId: folder.id });
  await deleteFolder(storage, folder.id);
  expect(await getScan(storage.database, scan.id)).toEqual({ ...scan, folderId: null });
});
